import {useTranslation} from 'react-i18next';

import {usePlatform} from '../platform/PlatformContext';
import {useToast} from './Toast';

/** Returns a function that opens `url` in another app, and says so if none handles it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const {t} = useTranslation('app');
  const {links} = usePlatform();
  const showToast = useToast();
  return url =>
    links
      .openUrl(url)
      .catch(() => showToast({tone: 'warning', message: t('noAppForLink')}));
}
