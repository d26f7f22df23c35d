import type {InboxEntry} from '../../api/notifications';
import type {PushMessage, PushTransport} from '../../platform/types';
import {
  isSocketConnected,
  subscribeToSocketMessages,
} from '../../services/socketClient';

export function buildPushMessage(entry: InboxEntry): PushMessage {
  return {id: entry.id, title: entry.title, body: entry.body, path: entry.link};
}

/** The socket client connects by itself at sign-in, so `connect` only waits for it. */
export const pushTransport: PushTransport = {
  async connect() {
    if (!isSocketConnected()) {
      await new Promise<void>(resolve => {
        const unsubscribe = subscribeToSocketMessages('ready', () => {
          unsubscribe();
          resolve();
        });
      });
    }
  },
  subscribeToMessages: listener =>
    subscribeToSocketMessages<InboxEntry>('notification', entry =>
      listener(buildPushMessage(entry)),
    ),
};
