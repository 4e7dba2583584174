import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailSender } from '../src/auth/mail-sender';
import { createLoopbackCertificate } from './support/certificates';

const { key, cert } = createLoopbackCertificate();
const MAIL = { to: 'skipper@example.org', subject: 'Code', text: 'Your sign-in code is 123456.' };

async function startSmtpMock(serverOptions, timeoutMs = 10_000) {
  const mails = [];
  const server = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth: ({ username }, _session, callback) => callback(null, { user: username }),
    async onData(stream, { envelope, secure, user }, callback) {
      mails.push({ recipients: envelope.rcptTo.map(({ address }) => address), secure, user, text: await text(stream) });
      callback();
    },
    ...serverOptions,
  }).on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  const { port } = server.server.address();
  const auth = { user: 'server', pass: 'password' };
  return {
    mails,
    ...createSmtpMailSender({ host: '127.0.0.1', port, from: 'app@example.org', auth, timeoutMs, ca: cert }),
  };
}

const createRefusal = (responseCode) => (_input, _session, callback) =>
  callback(Object.assign(new Error(`refused ${MAIL.to}`), { responseCode }));

test('sends to one recipient over TLS, with the login', async () => {
  const { mails, sendMail } = await startSmtpMock();
  await sendMail(MAIL);
  expect(mails).toEqual([
    { recipients: [MAIL.to], secure: true, user: 'server', text: expect.stringContaining(MAIL.text) },
  ]);
});

test('a permanently refused recipient is an invalid email field', async () => {
  const { sendMail } = await startSmtpMock({ onRcptTo: createRefusal(550) });
  await expect(sendMail(MAIL)).rejects.toMatchObject({ code: 'invalid_request', details: { field: 'email' } });
});

test.each([
  ['a temporarily refused recipient', { onRcptTo: createRefusal(451) }, 'EENVELOPE'],
  ['a refused sender', { onMailFrom: createRefusal(550) }, 'EENVELOPE'],
  ['a refused login', { onAuth: createRefusal(535) }, 'EAUTH'],
  ['a server without STARTTLS', { disabledCommands: ['STARTTLS'] }, 'ETLS'],
  ['a server that never greets', { onConnect: () => {} }, 'ETIMEDOUT'],
])('%s is a provider error that omits the address', async (_name, serverOptions, expectedCode) => {
  const { mails, sendMail } = await startSmtpMock(serverOptions, expectedCode === 'ETIMEDOUT' ? 300 : undefined);
  await expect(sendMail(MAIL)).rejects.toThrow(
    new RegExp(`^SMTP delivery failed: code=${expectedCode}, responseCode=\\d+$`),
  );
  expect(mails).toEqual([]);
});
