import { createStore } from 'zustand/vanilla';
import { getToolId } from '../alarms/notification-service';
import type { CoreServices } from '../create-core-services';
import type { ReadonlyStore } from '../runtime/store';

export type IncomingLink = { readonly toolId: string } | { readonly fileUri: string };

/** Holds the last link, "Open with" file or notification tap until the navigator exists to open it. */
export interface LinkService {
  readonly store: ReadonlyStore<IncomingLink | null>;
  takeLink(): IncomingLink | null;
}

export function createLinkService(
  dependencies: Pick<CoreServices, 'lifecycle' | 'notifications' | 'platform'>,
  shouldReadInitialUrl: boolean,
): LinkService {
  const { lifecycle, notifications, platform } = dependencies;
  const store = createStore<IncomingLink | null>(() => null);

  function handleUrl(url: string | null): void {
    const toolId = url && /^skipper:\/*([\w-]+)/i.exec(url)?.[1];
    if (toolId) store.setState({ toolId: toolId.toLowerCase() }, true);
    else if (url && !/^skipper:/i.test(url)) store.setState({ fileUri: url }, true);
  }

  lifecycle.addCleanup(platform.device.subscribeToUrls(handleUrl));
  if (shouldReadInitialUrl) lifecycle.runTask('getInitialUrl', () => platform.device.getInitialUrl().then(handleUrl));
  notifications.subscribeToResponses(({ id, action }) => {
    if (action === 'open') store.setState({ toolId: getToolId(id) }, true);
  });
  return {
    store,
    takeLink() {
      const link = store.getState();
      store.setState(null, true);
      return link;
    },
  };
}
