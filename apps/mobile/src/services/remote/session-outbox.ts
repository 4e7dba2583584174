import { SECOND_MS } from '@skipper/geo';
import * as v from 'valibot';
import { hasServerErrorCode } from '../../platform/server-error';
import type { CoreServices } from '../create-core-services';
import { createRepeatingTask } from '../runtime/repeating-task';

const RETRY_DELAY_MS = 10 * SECOND_MS;

const requestSchema = v.object({ name: v.picklist(['endSession', 'leaveSession']), code: v.string() });

type OutboxRequest = v.InferOutput<typeof requestSchema>;

/** Requests that must reach the server however long this phone is offline. */
export interface SessionOutbox {
  enqueueRequest(request: OutboxRequest): void;
  hasRequest(code: string): boolean;
  sendRequests(): Promise<void>;
}

export function isSessionClosedError(error: unknown): boolean {
  return hasServerErrorCode(error, 'session_not_found', 'session_ended', 'not_owner');
}

export function createSessionOutbox(
  dependencies: Pick<CoreServices, 'lifecycle' | 'platform' | 'settings'>,
): SessionOutbox {
  const { lifecycle, platform, settings } = dependencies;
  const requests = settings.defineSetting({
    key: 'sessionOutbox',
    scope: 'device',
    schema: v.array(requestSchema),
    defaultValue: [],
    description: 'remote anchor state',
  });

  const sendRequests = createRepeatingTask(lifecycle, 'sendRequests', async () => {
    for (const { name, code } of requests.getState()) {
      const isDone = await platform.remoteSessionClient
        .callEndpoint(name, { params: { code } })
        .then(() => true, isSessionClosedError);
      if (!isDone) return RETRY_DELAY_MS;
      requests.updateValue((queue) => queue.filter((request) => request.code !== code));
    }
    return null;
  });

  void settings.loaded.then(sendRequests);
  return {
    sendRequests,
    hasRequest: (code) => requests.getState().some((request) => request.code === code),
    enqueueRequest(request) {
      requests.updateValue((queue) => [...queue, request]);
      void sendRequests();
    },
  };
}
