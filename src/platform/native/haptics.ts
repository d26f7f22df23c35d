import HapticFeedback from 'react-native-haptic-feedback';

import type {Haptics} from '../types';

const LIBRARY_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  trigger: feedback => HapticFeedback.trigger(LIBRARY_TYPES[feedback]),
};
