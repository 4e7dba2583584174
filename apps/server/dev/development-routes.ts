import { once } from 'node:events';
import { emailSchema } from '@skipper/api';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from '../src/errors';
import { parseRequestPart } from '../src/http/router';
import type { FakeMailSender, FakePushSender } from './fakes';

const LONG_POLL_TIMEOUT_MS = 20_000;

const countTextSchema = v.pipe(v.string(), v.regex(/^\d{1,9}$/), v.transform(Number));
const pushQuerySchema = v.object({
  deviceToken: v.string(),
  cursor: v.optional(v.string(), ''),
  timeoutMs: v.optional(countTextSchema, String(LONG_POLL_TIMEOUT_MS)),
});
const advanceTimeSchema = v.object({ durationMs: v.pipe(v.number(), v.minValue(0), v.maxValue(1e12)) });

interface DevelopmentControls {
  readonly pushSender: FakePushSender;
  readonly mailSender: FakeMailSender;
  advanceTime(durationMs: number): Promise<void>;
}

export function registerDevelopmentRoutes(app: FastifyInstance, controls: DevelopmentControls): void {
  const { pushSender, mailSender } = controls;
  // A cursor names its process, so one that a phone saved before a server restart reads from the start.
  const cursorPrefix = `${Date.now()}-`;
  const pendingPolls = new Set<AbortController>();
  app.addHook('preClose', async () => pendingPolls.forEach((poll) => poll.abort()));

  app.get('/dev/pushes', async (request, reply) => {
    const { deviceToken, cursor, timeoutMs } = parseRequestPart('query', pushQuerySchema, request.query);
    const startIndex = cursor.startsWith(cursorPrefix) ? Number(cursor.slice(cursorPrefix.length)) : 0;
    const poll = new AbortController();
    const timer = setTimeout(() => poll.abort(), app.server.listening ? timeoutMs : 0);
    pendingPolls.add(poll);
    while (!poll.signal.aborted && pushSender.getPushes(deviceToken).length <= startIndex) {
      // once() rejects when the poll is aborted, which the loop condition handles.
      await once(pushSender.events, 'push', { signal: poll.signal }).catch(() => {});
    }
    clearTimeout(timer);
    pendingPolls.delete(poll);
    const messages = pushSender.getPushes(deviceToken);
    return reply.header('cache-control', 'no-store').send({
      cursor: cursorPrefix + messages.length,
      pushes: messages.slice(startIndex).map(({ title, body, data }) => ({ title, body, data })),
    });
  });

  app.get('/dev/mail', async (request) => {
    const { email } = parseRequestPart('query', v.object({ email: emailSchema }), request.query);
    const mail = mailSender.getLastMail(email);
    if (!mail) throw new ApiError('not_found', `no mail was sent to email=${email}`);
    return { ...mail, code: /\d{6}/.exec(mail.text)?.[0] };
  });

  app.post('/dev/advance-time', async (request, reply) => {
    await controls.advanceTime(parseRequestPart('body', advanceTimeSchema, request.body).durationMs);
    return reply.code(204).send();
  });
}
