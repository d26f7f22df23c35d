import {useTranslation} from 'react-i18next';
import {buildNameParameters} from '../i18n/allergenNames';
import {useAppSelector} from '../store/hooks';
import type {Allergen} from '../utils/allergens';
import {Badge} from './Badge';

interface AllergenBadgesProps {
  /** `null` means undeclared. */
  allergens: readonly Allergen[] | null;
  /** The known part of a combo whose `allergens` is `null`. */
  declaredAllergens?: readonly Allergen[];
}

/** Marks the allergens that this phone excludes. Render it inside a wrapping row. */
export function AllergenBadges({
  allergens,
  declaredAllergens = [],
}: AllergenBadgesProps) {
  const {t} = useTranslation('allergens');
  const exclusions = useAppSelector(
    state => state.preferences.allergenExclusions,
  );

  return (
    <>
      {(allergens ?? declaredAllergens).map(allergen => {
        const name = t(`names.${allergen}`);
        return exclusions.includes(allergen) ? (
          <Badge
            key={allergen}
            tone="warning"
            icon="alert"
            label={t('contains', buildNameParameters(name))}
          />
        ) : (
          <Badge key={allergen} label={name} />
        );
      })}
      {allergens === null && (
        <Badge
          tone={exclusions.length > 0 ? 'warning' : 'neutral'}
          icon="help-circle-outline"
          label={t(
            declaredAllergens.length > 0 ? 'partlyDeclared' : 'undeclared',
          )}
        />
      )}
    </>
  );
}
