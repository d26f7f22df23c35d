import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';

import {createPushGateway, listenForNotificationPresses} from './pushGateway';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: {HIGH: 4},
  EventType: {DISMISSED: 0, PRESS: 1},
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    getInitialNotification: jest.fn(),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));

const gateway = createPushGateway({});
const message = {title: 'Saç & <b>Fön', body: 'Yeni', path: '/passport'};

async function showNotification(id) {
  await gateway.showNotification({...message, id});
  return notifee.displayNotification.mock.lastCall[0];
}

async function listOpenedMessages(sendEvents) {
  await sendEvents();
  const listener = jest.fn();
  gateway.subscribeToOpenedNotifications(listener)();
  return listener.mock.calls.flat();
}

afterEach(() => jest.restoreAllMocks());

test('markup stays text on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  expect((await showNotification('markup')).title).toBe('Saç &amp; &lt;b>Fön');
});

test('the notification that launched the app is opened once it subscribes', async () => {
  const notification = await showNotification('cold');
  notifee.getInitialNotification.mockResolvedValueOnce({notification});

  expect(await listOpenedMessages(listenForNotificationPresses)).toEqual([
    {...message, id: 'cold'},
  ]);
});

test.each([
  ['PRESS', 1],
  ['DISMISSED', 0],
])(
  'a background %s event opens %i messages',
  async (eventName, expectedCount) => {
    const notification = await showNotification(eventName);
    await listenForNotificationPresses();
    const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;

    const openedMessages = await listOpenedMessages(() =>
      handleEvent({type: EventType[eventName], detail: {notification}}),
    );

    expect(openedMessages).toHaveLength(expectedCount);
  },
);
