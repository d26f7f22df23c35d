import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {MealSuggestion} from '../../api/mealHelper';
import {menuKeys, useMenu} from '../../api/menus';
import {Button} from '../../components/Button';
import {useZodForm} from '../../components/form/useZodForm';
import {QueryStateScreen} from '../../components/QueryStateScreen';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {isUnavailableError} from '../../services/ApiError';
import {useMemberAction} from '../../services/useMemberAction';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {changeOrderQuantities} from '../../store/orderListSlice';
import {useIsMember} from '../../store/sessionSlice';
import {formatSizeName} from '../../utils/menuEntries';
import {MealForm} from './components/MealForm';
import {MealResults} from './components/MealResults';
import {RequestChips} from './components/RequestChips';
import {mealFormSchema, type MealFormValues} from './mealForm';

const MENU_ROUTE_NAMES = ['Menu', 'TableMenu', 'MenuPreview'];

export function MealHelperScreen({
  route,
  navigation,
}: ScreenProps<'MealHelper'>) {
  const {venueId} = route.params;
  const {t} = useTranslation('mealHelper');
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const isMember = useIsMember();
  const menuQuery = useMenu({venueId});
  const menu = menuQuery.data;
  const exclusions = useAppSelector(
    state => state.preferences.allergenExclusions,
  );
  const form = useZodForm(mealFormSchema, {
    party_size: 1,
    craving: 'anything',
    diets: [],
  });
  // Null while the form is shown.
  const [submittedValues, setSubmittedValues] = useState<MealFormValues | null>(
    null,
  );
  const showResults = useMemberAction((values: MealFormValues) =>
    setSubmittedValues(values),
  );
  const submitForm = form.handleSubmit(values => showResults(values));
  const showForm = () => setSubmittedValues(null);

  function retryWithBudget(budgetKurus: number) {
    form.setValue('budget_kurus', budgetKurus);
    submitForm();
  }

  function addToOrderList(suggestion: MealSuggestion) {
    const lines = suggestion.lines.map(line => ({
      id: line.id,
      name: formatSizeName(line.name, line.size_label),
      quantity: line.quantity,
      seenPriceKurus: line.price_kurus,
    }));
    dispatch(changeOrderQuantities({venueId, lines}));
    // The suggestion can be newer than the menu below this screen.
    queryClient.invalidateQueries({queryKey: menuKeys.public});
    showToast({tone: 'success', message: t('added')});

    const previousRoute = navigation.getState().routes.at(-2);
    if (previousRoute && MENU_ROUTE_NAMES.includes(previousRoute.name)) {
      navigation.goBack();
    } else {
      navigation.replace('Menu', {venueId});
    }
  }

  if (isUnavailableError(menuQuery.error)) {
    return <QueryStateScreen title={t('title')} query={menuQuery} />;
  }
  if (!submittedValues) {
    return (
      <Screen
        title={t('title')}
        subtitle={menu?.venue.name}
        scrollKey="form"
        footer={
          <Button
            icon="creation"
            label={t(isMember ? 'form.submit' : 'form.signInAndSubmit')}
            onPress={submitForm}
          />
        }>
        <MealForm form={form} />
      </Screen>
    );
  }

  const request = {...submittedValues, excluded_allergens: exclusions};
  return (
    <Screen
      title={t('title')}
      subtitle={menu?.venue.name}
      scrollKey="results"
      toolbar={<RequestChips request={request} onPress={showForm} />}>
      <MealResults
        venueId={venueId}
        request={request}
        onAdd={addToOrderList}
        onEditRequest={showForm}
        onRaiseBudget={retryWithBudget}
      />
    </Screen>
  );
}
