import {useTranslation} from 'react-i18next';
import {useCity} from '../api/city';
import {usePlatform} from '../platform/PlatformContext';
import {IconButton} from './IconButton';

interface ShareButtonProps {
  title: string;
  /** The link path, such as `/events/ID`. */
  path: string;
}

/** A detail screen's floating button that shares its public link. */
export function ShareButton({title, path}: ShareButtonProps) {
  const {t} = useTranslation();
  const {sharing, configuration} = usePlatform();
  const origin = useCity().data?.public_base_url ?? configuration.appLinkOrigin;
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('actions.share')}
      onPress={() => sharing.shareText(`${title}\n${origin}${path}`)}
    />
  );
}
