import {useTranslation} from 'react-i18next';
import {useFollowedVenues, useSetFollow} from '../../../api/follows';
import {CursorList} from '../../../components/CursorList';
import {EmptyState} from '../../../components/EmptyState';
import {useDiscoverAction} from '../../../components/useDiscoverAction';
import {SavedRow} from './SavedRow';

export function FollowingList() {
  const {t} = useTranslation('favourites');
  const discoverAction = useDiscoverAction();
  const query = useFollowedVenues();
  const setFollow = useSetFollow();

  return (
    <CursorList
      query={query}
      items={query.data}
      getKey={entry => entry.venue_id}
      renderItem={entry => (
        <SavedRow
          title={entry.name}
          target={entry.venue && {type: 'venue', summary: entry.venue}}
          removeIcon="account-minus-outline"
          removeLabel={t('unfollow', {name: entry.name})}
          removedMessage={t('unfollowed', {name: entry.name})}
          onChange={isFollowed => setFollow({entry, isFollowed})}
        />
      )}
      emptyState={
        <EmptyState
          icon="storefront-outline"
          title={t('emptyFollowing.title')}
          message={t('emptyFollowing.message')}
          action={discoverAction}
        />
      }
    />
  );
}
