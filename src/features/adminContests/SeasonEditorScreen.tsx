import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  type AdminSeason,
  useAdminSeasons,
  useCreateSeason,
  useUpdateSeason,
} from '../../api/adminContests';
import {useCityClock} from '../../api/useCityClock';
import {Button} from '../../components/Button';
import {DateTimeField} from '../../components/form/DateTimeField';
import {FormError} from '../../components/form/FormError';
import {TextField} from '../../components/form/TextField';
import {useDiscardGuard} from '../../components/form/useDiscardGuard';
import {useZodForm} from '../../components/form/useZodForm';
import {Screen} from '../../components/Screen';
import {i18n} from '../../i18n/i18n';
import {getServerNow} from '../../services/serverClock';
import {useApiErrors} from '../../services/useApiErrors';
import {addCalendarDays, getCityDate, toInstant} from '../../utils/cityTime';
import {createId} from '../../utils/ids';
import {SeasonBoundary} from './components/SeasonBoundary';
import {findOverlappingSeason, getNextFreeStart} from './publishRequirements';

const DEFAULT_DURATION_DAYS = 14;
const DESCRIPTION_MAX_LENGTH = 500;

const seasonSchema = z
  .object({
    title: z.string().trim().min(1).max(80),
    description: z.string().trim().max(DESCRIPTION_MAX_LENGTH),
    rules: z.string().trim().max(4000),
    starts_at: z.string(),
    ends_at: z.string().refine(endsAt => new Date(endsAt) > getServerNow(), {
      error: () => i18n.t('adminContests:errors.season_end_in_past'),
    }),
  })
  .refine(season => Date.parse(season.ends_at) > Date.parse(season.starts_at), {
    path: ['ends_at'],
    error: () => i18n.t('adminContests:form.endBeforeStart'),
  });

export function SeasonEditorScreen({route}: ScreenProps<'AdminSeasonEditor'>) {
  const seasonId = route.params?.seasonId;
  return seasonId ? (
    <SeasonBoundary seasonId={seasonId}>
      {season => <SeasonForm season={season} />}
    </SeasonBoundary>
  ) : (
    <SeasonForm />
  );
}

function SeasonForm({season}: {season?: AdminSeason}) {
  const {t} = useTranslation(['adminContests', 'common']);
  const navigation = useNavigation();
  const {setFormErrors} = useApiErrors();
  const {timeZone, date} = useCityClock();
  const seasons = useAdminSeasons().data ?? [];
  const createSeason = useCreateSeason();
  const updateSeason = useUpdateSeason();
  // The edit is based on the version that filled the form, not on a later refetch.
  const [baseSeason] = useState(season);
  const defaultStart = getNextFreeStart(seasons, getServerNow());
  const form = useZodForm(seasonSchema, {
    title: season?.title ?? '',
    description: season?.description ?? '',
    rules: season?.rules ?? '',
    starts_at: season?.starts_at ?? defaultStart.toISOString(),
    ends_at:
      season?.ends_at ??
      toInstant(
        addCalendarDays(
          getCityDate(defaultStart, timeZone),
          DEFAULT_DURATION_DAYS,
        ),
        '23:59',
        timeZone,
      ),
  });
  const {control, formState} = form;
  const {allowLeave} = useDiscardGuard(formState.isDirty);

  async function saveChanges(changedSeason: AdminSeason) {
    const overlappingSeason =
      changedSeason.phase !== 'draft' &&
      findOverlappingSeason(changedSeason, seasons);
    if (overlappingSeason) {
      form.setError('ends_at', {
        message: t('errors.season_overlaps', {title: overlappingSeason.title}),
      });
      return;
    }
    await updateSeason(changedSeason);
    allowLeave();
    navigation.goBack();
  }

  async function saveDraft(details: z.output<typeof seasonSchema>) {
    const seasonId = createId();
    await createSeason({...details, id: seasonId, questions: []});
    allowLeave();
    navigation.dispatch(StackActions.replace('AdminSeason', {seasonId}));
  }

  const saveSeason = form.handleSubmit(details =>
    (baseSeason
      ? saveChanges({...baseSeason, ...details})
      : saveDraft(details)
    ).catch(error => setFormErrors(error, form)),
  );

  return (
    <Screen
      title={t(season ? 'season.editDetails' : 'create')}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={saveSeason}
        />
      }>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
      />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        characterLimit={DESCRIPTION_MAX_LENGTH}
        isOptional
        multiline
      />
      {!season?.entry_count && (
        <DateTimeField
          control={control}
          name="starts_at"
          label={t('form.startsAt')}
          timeZone={timeZone}
        />
      )}
      <DateTimeField
        control={control}
        name="ends_at"
        label={t('form.endsAt')}
        timeZone={timeZone}
        minimumDate={date}
      />
      <TextField
        control={control}
        name="rules"
        label={t('form.rules')}
        hint={t('form.rulesHint')}
        isOptional
        multiline
      />
      <FormError control={control} />
    </Screen>
  );
}
