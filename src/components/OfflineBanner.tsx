import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';

import {useIsOnline} from '../services/connectivity';
import {useAppSelector} from '../store/hooks';
import {countWrites} from '../store/writeQueueSlice';
import {Banner} from './Banner';
import {useAnnouncement} from './useAnnouncement';

interface OfflineBannerProps {
  /** Replaces the default text, to say what needs a connection on this screen. */
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({message, style}: OfflineBannerProps) {
  const {t} = useTranslation('app');
  const isOnline = useIsOnline();
  const count = useAppSelector(state => countWrites(state, 'pending'));
  useAnnouncement(isOnline ? undefined : t('offline.message'));
  if (isOnline) {
    return null;
  }
  const defaultMessage =
    count > 0 ? t('offline.pendingWrites', {count}) : t('offline.message');
  return (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={message ?? defaultMessage}
      style={style}
    />
  );
}
