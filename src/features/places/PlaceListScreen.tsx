import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlaces} from '../../api/places';
import {CursorList} from '../../components/CursorList';
import {EmptyState} from '../../components/EmptyState';
import {FavouriteButton} from '../../components/FavouriteButton';
import {FilterChips} from '../../components/FilterChips';
import {PlaceRow} from '../../components/PlaceRow';
import {Screen} from '../../components/Screen';
import {useDiscoverAction} from '../../components/useDiscoverAction';
import {
  PLACE_KINDS,
  type PlaceKind,
  placeKindVisuals,
} from '../../theme/visuals';

export function PlaceListScreen() {
  const {t} = useTranslation(['places', 'content']);
  const discoverAction = useDiscoverAction();
  const [kind, setKind] = useState<PlaceKind>();
  const query = usePlaces(kind);
  const showAllAction = {
    label: t('content:showAll'),
    onPress: () => setKind(undefined),
  };

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      toolbar={
        <FilterChips
          value={kind}
          onChange={setKind}
          options={PLACE_KINDS.map(value => ({
            value,
            label: t(`kinds.${value}`),
            icon: placeKindVisuals[value].icon,
          }))}
        />
      }>
      <CursorList
        key={kind}
        query={query}
        items={query.data}
        getKey={place => place.id}
        renderItem={place => (
          <PlaceRow
            place={place}
            action={
              <FavouriteButton target={{type: 'place', summary: place}} />
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="bank-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={kind ? showAllAction : discoverAction}
          />
        }
      />
    </Screen>
  );
}
