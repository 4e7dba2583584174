import { createTransport } from 'nodemailer';
import { ApiError, ProviderError } from '../errors';

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface MailSender {
  sendMail(mail: Mail): Promise<void>;
}

interface SmtpOptions {
  readonly host: string;
  readonly port: number;
  readonly from: string;
  readonly auth?: { readonly user: string; readonly pass: string };
  readonly timeoutMs: number;
  /** Replaces the trusted root certificates. */
  readonly ca?: string;
}

interface SmtpError extends Error {
  readonly code?: string;
  readonly command?: string;
  readonly responseCode?: number;
}

const IMPLICIT_TLS_PORT = 465;

export const unavailableMailSender: MailSender = {
  sendMail: () => Promise.reject(new ApiError('unavailable', 'SMTP is not configured')),
};

export function createSmtpMailSender({ host, port, from, auth, timeoutMs, ca }: SmtpOptions): MailSender {
  const transport = createTransport({
    host,
    port,
    auth,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { ca },
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, subject, text }) {
      // The object form of `to` is one recipient; nodemailer splits a string at commas.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text }).catch((error: SmtpError) => {
        const { code, command, responseCode = 0 } = error;
        if (command === 'RCPT TO' && responseCode >= 500) {
          throw new ApiError('invalid_request', 'email was refused by the mail server', { field: 'email' });
        }
        throw new ProviderError(`SMTP delivery failed: code=${code}, responseCode=${responseCode}`);
      });
    },
  };
}
