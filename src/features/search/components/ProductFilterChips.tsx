import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AllergenExclusionSheet} from '../../../components/AllergenExclusionSheet';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import type {ProductFilters} from '../useProductFilters';

export function ProductFilterChips({filters}: {filters: ProductFilters}) {
  const {t} = useTranslation(['search', 'nearby']);
  const [isChoosingAllergens, setIsChoosingAllergens] = useState(false);
  const isExcluding = filters.excludedAllergens.length > 0;

  function toggleExclusions() {
    filters.setAppliesExclusions(!isExcluding);
    if (!isExcluding) {
      Keyboard.dismiss();
      setIsChoosingAllergens(true);
    }
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="sort-ascending"
          label={t('filters.price')}
          isSelected={filters.order === 'price'}
          onPress={() => filters.toggleOrder('price')}
        />
        <Chip
          icon="near-me"
          label={t('filters.distance')}
          isSelected={filters.order === 'distance'}
          onPress={() => filters.toggleOrder('distance')}
        />
        <Chip
          icon="clock-outline"
          label={t('nearby:openNow')}
          isSelected={filters.isOpenNow}
          onPress={() => filters.setIsOpenNow(!filters.isOpenNow)}
        />
        <Chip
          icon="peanut-off-outline"
          label={t('filters.allergens')}
          isSelected={isExcluding}
          onPress={toggleExclusions}
        />
      </ChipRow>
      <AllergenExclusionSheet
        isVisible={isChoosingAllergens}
        explanation={t('filters.allergenExplanation')}
        onClose={() => setIsChoosingAllergens(false)}
      />
    </>
  );
}
