import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Mail, MailSender } from '../src/auth/mail-sender';
import { createReceiptRejectedError, type PurchaseVerifier } from '../src/premium/purchase-verifier';
import type { PushMessage, PushSender } from '../src/push/push-sender';
import type { Clock } from '../src/clock';
import { DEVELOPMENT_RECEIPT } from './development-receipt';

export interface FakePushSender extends PushSender {
  /** Emits `push` after each send. */
  readonly events: EventEmitter;
  /** Returns every push sent to deviceToken, oldest first. */
  getPushes(deviceToken: string): readonly PushMessage[];
}

export interface FakeMailSender extends MailSender {
  getLastMail(email: string): Mail | undefined;
}

interface FakeClock extends Clock {
  addOffset(durationMs: number): void;
}

export function createFakePushSender(): FakePushSender {
  const messages: PushMessage[] = [];
  const events = new EventEmitter().setMaxListeners(0);
  return {
    events,
    getPushes: (deviceToken) => messages.filter((message) => message.deviceToken === deviceToken),
    supportsPlatform: () => true,
    async sendPush(message) {
      messages.push(message);
      events.emit('push');
      return { outcome: 'sent' };
    },
    close: async () => {},
  };
}

export function createFakeMailSender(printLine?: (line: string) => void): FakeMailSender {
  const lastMailByRecipient = new Map<string, Mail>();
  return {
    getLastMail: (email) => lastMailByRecipient.get(email),
    async sendMail(mail) {
      lastMailByRecipient.set(mail.to, mail);
      printLine?.(`Mail to ${mail.to}: ${mail.text.split('\n')[0]}`);
    },
  };
}

/** Accepts DEVELOPMENT_RECEIPT alone. Each activation is a separate purchase that never expires. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return {
    async identifyPurchase(receipt) {
      if (receipt !== DEVELOPMENT_RECEIPT) throw createReceiptRejectedError('it is not the development receipt');
      return { store: 'development', storePurchaseId: randomUUID() };
    },
    getPurchaseStatus: async () => ({ state: 'active', expiresAtMs: null }),
  };
}

/** Creates a clock that starts at startTimeMs and runs at the system clock's rate. */
export function createFakeClock(startTimeMs = Date.now()): FakeClock {
  let offsetMs = startTimeMs - Date.now();
  return {
    getTimeMs: () => Date.now() + offsetMs,
    addOffset(durationMs) {
      offsetMs += durationMs;
    },
  };
}
