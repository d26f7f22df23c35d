import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {VenueDetail} from '../../../api/venues';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';

export const menuIcons = {
  product: 'book-open-variant',
  service: 'star-four-points-outline',
  catalog: 'tag-outline',
} as const;

/** Links to what the action bar does not open: further lists and the meal helper. */
export function MenuLinks({venue}: {venue: VenueDetail}) {
  const {t} = useTranslation(['venue', 'menu']);
  const navigation = useNavigation();
  const [mainMenu, ...otherMenus] = venue.menus;
  const hasMealHelper = venue.meal_helper_on && mainMenu?.kind === 'product';
  if (otherMenus.length === 0 && !hasMealHelper) {
    return null;
  }

  return (
    <ListGroup>
      {hasMealHelper && (
        <ListRow
          icon="creation"
          tone="accent"
          title={t('mealHelper.title')}
          subtitle={t('mealHelper.subtitle')}
          onPress={() => navigation.navigate('MealHelper', {venueId: venue.id})}
        />
      )}
      {otherMenus.map(({kind, item_count: count}) => (
        <ListRow
          key={kind}
          icon={menuIcons[kind]}
          tone="accent"
          title={t(`menu:kinds.${kind}`)}
          subtitle={t('itemCount', {count})}
          onPress={() => navigation.navigate('Menu', {venueId: venue.id, kind})}
        />
      ))}
    </ListGroup>
  );
}
