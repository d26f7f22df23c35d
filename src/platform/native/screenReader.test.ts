import {AccessibilityInfo} from 'react-native';

import {screenReader} from './screenReader';

test('a subscriber receives the current status', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  const isEnabled = await new Promise(screenReader.subscribeToStatus);

  expect(isEnabled).toBe(true);
});

test('a subscriber receives a change of the status', () => {
  const listener = jest.fn();
  screenReader.subscribeToStatus(listener);

  const [eventName, emitChange] =
    AccessibilityInfo.addEventListener.mock.lastCall;
  emitChange(true);

  expect(eventName).toBe('screenReaderChanged');
  expect(listener).toHaveBeenCalledWith(true);
});
