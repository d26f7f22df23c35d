import notifee, {
  AndroidImportance,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

import {i18n} from '../../i18n/i18n';
import type {PushGateway, PushMessage, PushTransport} from '../types';

let openListener: ((message: PushMessage) => void) | null = null;
/** A press that arrived before the app was ready to open it. */
let pendingMessage: PushMessage | null = null;
let lastPressedId: string | undefined;

function reportPress(notification: Notification | undefined): void {
  // Android reports a cold start's press as an event and as the initial notification.
  if (!notification?.data || notification.id === lastPressedId) {
    return;
  }
  lastPressedId = notification.id;
  const message: PushMessage = JSON.parse(String(notification.data.message));
  if (openListener) {
    openListener(message);
  } else {
    pendingMessage = message;
  }
}

/** Call it before the app is registered: notifee delivers background events there. */
export async function listenForNotificationPresses(): Promise<void> {
  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  reportPress((await notifee.getInitialNotification())?.notification);
}

/** Android renders a notification's title and body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

/** With no push vendor, messages arrive over the app's own socket. */
export function createPushGateway(transport: PushTransport): PushGateway {
  return {
    registerToken: () => transport.connect(),
    subscribeToMessages: listener => transport.subscribeToMessages(listener),
    async showNotification(message) {
      const channelId = await notifee.createChannel({
        id: 'inbox',
        name: i18n.t('common:notificationChannel'),
        importance: AndroidImportance.HIGH,
      });
      await notifee.displayNotification({
        id: message.id,
        title: escapeText(message.title),
        body: escapeText(message.body),
        data: {message: JSON.stringify(message)},
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
      });
    },
    subscribeToOpenedNotifications(listener) {
      openListener = listener;
      if (pendingMessage) {
        listener(pendingMessage);
        pendingMessage = null;
      }
      return () => {
        openListener = null;
      };
    },
  };
}
