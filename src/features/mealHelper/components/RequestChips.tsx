import {useTranslation} from 'react-i18next';
import type {MealRequest} from '../../../api/mealHelper';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import type {IconName} from '../../../components/Icon';
import {
  buildNameParameters,
  getExclusionNames,
} from '../../../i18n/allergenNames';
import {useFormatters} from '../../../i18n/useFormatters';
import {choiceIcons} from '../mealForm';

interface RequestChipsProps {
  request: MealRequest;
  onPress: () => void;
}

export function RequestChips({request, onPress}: RequestChipsProps) {
  const {t} = useTranslation('mealHelper');
  const {formatPrice} = useFormatters();
  const renderChip = (icon: IconName, label: string) => (
    <Chip
      key={label}
      role="button"
      isSelected
      icon={icon}
      label={label}
      onPress={onPress}
    />
  );

  return (
    <ChipRow>
      {renderChip('wallet-outline', formatPrice(request.budget_kurus))}
      {renderChip('account-multiple', t('people', {count: request.party_size}))}
      {getExclusionNames(request.excluded_allergens).map(name =>
        renderChip(
          'peanut-off-outline',
          t('without', buildNameParameters(name)),
        ),
      )}
      {request.diets.map(diet =>
        renderChip(choiceIcons[diet], t(`diets.${diet}`)),
      )}
      {request.craving !== 'anything' &&
        renderChip(
          choiceIcons[request.craving],
          t(`cravings.${request.craving}`),
        )}
    </ChipRow>
  );
}
