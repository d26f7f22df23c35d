import {useTranslation} from 'react-i18next';

import {useAppDispatch, useAppSelector} from '../store/hooks';
import {updatePreferences} from '../store/preferencesSlice';
import {ALLERGENS, NUTS, type Allergen} from '../utils/allergens';
import {Chip} from './Chip';
import {ChipRow} from './ChipRow';

/** Edits the allergen exclusions that are stored on this phone. */
export function AllergenExclusionPicker() {
  const {t} = useTranslation('allergens');
  const dispatch = useAppDispatch();
  const exclusions = useAppSelector(
    state => state.preferences.allergenExclusions,
  );
  const choices = [
    {label: t('nuts'), allergens: NUTS},
    ...ALLERGENS.map(allergen => ({
      label: t(`names.${allergen}`),
      allergens: [allergen],
    })),
  ];

  function setExcluded(allergens: Allergen[], isExcluded: boolean) {
    const allergenExclusions = ALLERGENS.filter(allergen =>
      allergens.includes(allergen) ? isExcluded : exclusions.includes(allergen),
    );
    dispatch(updatePreferences({allergenExclusions}));
  }

  return (
    <ChipRow isWrapping>
      {choices.map(({label, allergens}) => {
        const isSelected = allergens.every(allergen =>
          exclusions.includes(allergen),
        );
        return (
          <Chip
            key={label}
            label={label}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => setExcluded(allergens, !isSelected)}
          />
        );
      })}
    </ChipRow>
  );
}
