import {useTranslation} from 'react-i18next';
import {
  buildFavouriteEntry,
  useIsFavourite,
  useSetFavourite,
} from '../api/favourites';
import type {Target} from '../api/targets';
import {usePlatform} from '../platform/PlatformContext';
import {useMemberAction} from '../services/useMemberAction';
import {IconButton} from './IconButton';

interface FavouriteButtonProps {
  target: Target;
  variant?: 'plain' | 'surface';
}

export function FavouriteButton({
  target,
  variant = 'plain',
}: FavouriteButtonProps) {
  const {t} = useTranslation('favourites');
  const {haptics} = usePlatform();
  const entry = buildFavouriteEntry(target);
  const isFavourite = useIsFavourite(entry);
  const setFavourite = useMemberAction(useSetFavourite());

  function toggleFavourite() {
    haptics.trigger('selection');
    setFavourite({entry, isFavourite: !isFavourite});
  }

  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      label={t(isFavourite ? 'remove' : 'add', {title: entry.title})}
      variant={variant}
      color={isFavourite ? 'warning' : undefined}
      onPress={toggleFavourite}
    />
  );
}
