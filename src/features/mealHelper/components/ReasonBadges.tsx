import {useTranslation} from 'react-i18next';
import type {MealReason} from '../../../api/mealHelper';
import {Badge} from '../../../components/Badge';
import {
  buildNameParameters,
  getExclusionNames,
} from '../../../i18n/allergenNames';
import {useFormatters} from '../../../i18n/useFormatters';

/** One badge for `reason`, or one per allergen that it names. */
export function ReasonBadges({reason}: {reason: MealReason}) {
  const {t} = useTranslation(['mealHelper', 'common']);
  const {formatPrice} = useFormatters();
  const {code, allergens = [], diet, interest} = reason;
  const amount = formatPrice(reason.amount_kurus ?? 0);

  switch (code) {
    case 'under_budget':
    case 'on_budget':
      return (
        <Badge
          tone="success"
          icon="check"
          label={t(`reasons.${code}`, {amount})}
        />
      );
    case 'combo_savings':
      return (
        <Badge
          tone="reward"
          icon="tag"
          label={t(`reasons.${code}`, {amount})}
        />
      );
    case 'avoids_allergens':
      return getExclusionNames(allergens).map(name => (
        <Badge
          key={name}
          tone="success"
          icon="check"
          label={t(`reasons.${code}`, buildNameParameters(name))}
        />
      ));
    case 'matches_diet':
      return (
        diet && <Badge tone="success" icon="check" label={t(`diets.${diet}`)} />
      );
    case 'matches_interest':
      return (
        interest && (
          <Badge
            tone="accent"
            icon="heart"
            label={t(
              `reasons.${code}`,
              buildNameParameters(t(`common:interests.${interest}`)),
            )}
          />
        )
      );
    case 'shareable':
      return (
        <Badge
          tone="accent"
          icon="account-multiple"
          label={t(`reasons.${code}`)}
        />
      );
  }
}
