import HapticFeedback from 'react-native-haptic-feedback';

import {haptics} from './haptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

test('success plays the notification pattern', () => {
  haptics.trigger('success');

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess');
});
