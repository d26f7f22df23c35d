import {useTranslation} from 'react-i18next';
import {useFavourites, useSetFavourite} from '../../../api/favourites';
import type {TargetType} from '../../../api/targets';
import {CursorList} from '../../../components/CursorList';
import {EmptyState} from '../../../components/EmptyState';
import {useDiscoverAction} from '../../../components/useDiscoverAction';
import {SavedRow} from './SavedRow';

export function FavouriteList({type}: {type?: TargetType}) {
  const {t} = useTranslation('favourites');
  const discoverAction = useDiscoverAction();
  const query = useFavourites(type);
  const setFavourite = useSetFavourite();

  return (
    <CursorList
      query={query}
      items={query.data}
      getKey={entry => `${entry.target_type}:${entry.target_id}`}
      getType={entry => entry.target?.type ?? 'unavailable'}
      renderItem={entry => (
        <SavedRow
          title={entry.title}
          target={entry.target}
          removeIcon="heart"
          removeLabel={t('remove', {title: entry.title})}
          removedMessage={t('removed', {title: entry.title})}
          onChange={isFavourite => setFavourite({entry, isFavourite})}
        />
      )}
      emptyState={
        <EmptyState
          icon="heart-outline"
          title={t('emptyFavourites.title')}
          message={t('emptyFavourites.message')}
          action={discoverAction}
        />
      }
    />
  );
}
