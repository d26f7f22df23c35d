import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {NearbyFilters} from '../../../api/nearby';
import {BottomSheet} from '../../../components/BottomSheet';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {PIN_CATEGORIES, pinVisuals, RADIUS_OPTIONS_KM} from '../filters';

/** Each mode is also the name of its icon. */
const travelModes = {1: 'walk', 3: 'tram', 10: 'car'} as const;

interface FilterBarProps {
  filters: NearbyFilters;
  onChange: (changes: Partial<NearbyFilters>) => void;
}

/** The entry to Search, then the radius, "Open now" and category chips. */
export function FilterBar({filters, onChange}: FilterBarProps) {
  const {t} = useTranslation(['nearby', 'search']);
  const styles = useStyles();
  const navigation = useNavigation();
  const [isChoosingRadius, setIsChoosingRadius] = useState(false);
  // The row mounts scrolled to its start, where an active category must be visible.
  const [categories] = useState(() =>
    filters.category
      ? [...new Set([filters.category, ...PIN_CATEGORIES])]
      : PIN_CATEGORIES,
  );

  return (
    <>
      <Pressable
        onPress={() => navigation.navigate('Search')}
        style={styles.search}>
        <Icon name="magnify" size={22} color="textSecondary" />
        <Text
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.searchText}>
          {t('search:placeholder')}
        </Text>
      </Pressable>
      <ChipRow>
        <Chip
          role="button"
          icon="map-marker-radius"
          label={t('radius.value', {radiusKm: filters.radiusKm})}
          isSelected
          onPress={() => setIsChoosingRadius(true)}
        />
        <Chip
          icon="clock-outline"
          label={t('openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => onChange({isOpenNow: !filters.isOpenNow})}
        />
        {categories.map(category => (
          <Chip
            key={category}
            icon={pinVisuals[category].icon}
            label={t(`categories.${category}`)}
            isSelected={category === filters.category}
            onPress={() =>
              onChange({
                category: category === filters.category ? undefined : category,
              })
            }
          />
        ))}
      </ChipRow>
      <BottomSheet
        isVisible={isChoosingRadius}
        onClose={() => setIsChoosingRadius(false)}
        title={t('radius.title')}>
        <ListGroup>
          {RADIUS_OPTIONS_KM.map(radiusKm => (
            <ListRow
              key={radiusKm}
              icon={travelModes[radiusKm]}
              title={t('radius.value', {radiusKm})}
              subtitle={t(`radius.hints.${travelModes[radiusKm]}`)}
              isSelected={radiusKm === filters.radiusKm}
              onPress={() => {
                onChange({radiusKm});
                setIsChoosingRadius(false);
              }}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    </>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  search: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  searchText: {flex: 1},
}));
