import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlaces} from '../../api/places';
import {FavouriteButton} from '../../components/FavouriteButton';
import {FilteredListScreen} from '../../components/FilteredListScreen';
import {PlaceRow} from '../../components/PlaceRow';
import {
  PLACE_KINDS,
  type PlaceKind,
  placeKindVisuals,
} from '../../theme/visuals';

export function PlaceListScreen() {
  const {t} = useTranslation('places');
  const [kind, setKind] = useState<PlaceKind>();
  const query = usePlaces(kind);

  return (
    <FilteredListScreen
      title={t('title')}
      filter={{
        value: kind,
        onChange: setKind,
        options: PLACE_KINDS.map(value => ({
          value,
          label: t(`kinds.${value}`),
          icon: placeKindVisuals[value].icon,
        })),
      }}
      query={query}
      renderItem={place => (
        <PlaceRow
          place={place}
          action={<FavouriteButton target={{type: 'place', summary: place}} />}
        />
      )}
      emptyState={{
        icon: 'bank-outline',
        title: t('empty.title'),
        message: t('empty.message'),
      }}
    />
  );
}
