import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  type MealRequest,
  type MealSuggestion,
  type MealSuggestions,
  useMealSuggestions,
} from '../../../api/mealHelper';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {QueryBoundary} from '../../../components/QueryBoundary';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {SuggestionCard} from './SuggestionCard';

const outcomeIcons = {
  budget_too_low: 'wallet-outline',
  everything_excluded: 'peanut-off-outline',
  menu_empty: 'silverware-clean',
} as const;

interface MealResultsProps {
  venueId: string;
  request: MealRequest;
  onAdd: (suggestion: MealSuggestion) => void;
  onEditRequest: () => void;
  onRaiseBudget: (budgetKurus: number) => void;
}

export function MealResults(props: MealResultsProps) {
  const query = useMealSuggestions(props.venueId, props.request);
  return (
    <QueryBoundary query={query} skeleton={<SkeletonList rowCount={3} />}>
      {result => <MealOutcome {...props} result={result} />}
    </QueryBoundary>
  );
}

function MealOutcome({
  request,
  result,
  onAdd,
  onEditRequest,
  onRaiseBudget,
}: MealResultsProps & {result: MealSuggestions}) {
  const {t} = useTranslation(['mealHelper', 'allergens']);
  const {formatPrice} = useFormatters();
  const {outcome, lowest_food_budget_kurus: foodBudgetKurus} = result;
  const editAction = {label: t('changeChoices'), onPress: onEditRequest};
  const buildBudgetAction = (budgetKurus: number) => ({
    label: t('raiseBudget', {amount: formatPrice(budgetKurus)}),
    onPress: () => onRaiseBudget(budgetKurus),
  });

  if (outcome !== 'suggested' && outcome !== 'drinks_only') {
    const lowestKurus = result.lowest_budget_kurus;
    return (
      <EmptyState
        icon={outcomeIcons[outcome]}
        title={t(`outcomes.${outcome}.title`)}
        message={t(`outcomes.${outcome}.message`, {
          amount: formatPrice(lowestKurus ?? 0),
        })}
        action={lowestKurus ? buildBudgetAction(lowestKurus) : editAction}
        secondaryAction={lowestKurus ? editAction : undefined}
      />
    );
  }

  return (
    <View style={styles.results}>
      {outcome === 'drinks_only' &&
        (foodBudgetKurus ? (
          <Banner
            message={t('drinksOnly', {amount: formatPrice(foodBudgetKurus)})}
            action={buildBudgetAction(foodBudgetKurus)}
          />
        ) : (
          <Banner message={t('drinksOnlyMenu')} />
        ))}
      {result.suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={index}
          suggestion={suggestion}
          partySize={request.party_size}
          onAdd={() => onAdd(suggestion)}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t('allergens:disclaimer')}
      </Text>
      <Button variant="plain" icon="tune-variant" {...editAction} />
    </View>
  );
}

const styles = StyleSheet.create({results: {gap: 12}});
