import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdminSeason, useUpdateSeason} from '../../api/adminContests';
import {Button} from '../../components/Button';
import {ChipSelectField} from '../../components/form/ChipSelectField';
import {TextField} from '../../components/form/TextField';
import {useFormExit} from '../../components/form/useFormExit';
import {useZodForm} from '../../components/form/useZodForm';
import {Screen} from '../../components/Screen';
import {OPTION_LETTERS} from '../../utils/contestSeasons';
import {SeasonBoundary} from './components/SeasonBoundary';
import {
  buildQuestionValues,
  MIN_OPTION_COUNT,
  questionSchema,
} from './questionForm';

export function QuestionEditorScreen({
  route,
}: ScreenProps<'AdminSeasonQuestion'>) {
  const {seasonId, questionNumber} = route.params;
  return (
    <SeasonBoundary seasonId={seasonId}>
      {season => (
        <QuestionForm season={season} index={Number(questionNumber) - 1} />
      )}
    </SeasonBoundary>
  );
}

function QuestionForm({season, index}: {season: AdminSeason; index: number}) {
  const {t} = useTranslation(['adminContests', 'common']);
  const updateSeason = useUpdateSeason();
  // The edit is based on the version that filled the form, not on a later refetch.
  const [baseSeason] = useState(season);
  const form = useZodForm(
    questionSchema,
    buildQuestionValues(season.questions[index]),
  );
  const {control, formState} = form;
  const exitAfterWrite = useFormExit(formState.isDirty);

  const saveQuestion = form.handleSubmit(question => {
    const questions = [...baseSeason.questions];
    questions.splice(index, 1, question);
    return exitAfterWrite(updateSeason({...baseSeason, questions}));
  });

  return (
    <Screen
      title={t('questions.numbered', {number: index + 1})}
      subtitle={season.title}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={saveQuestion}
        />
      }>
      <TextField
        control={control}
        name="text"
        label={t('questions.text')}
        multiline
      />
      {OPTION_LETTERS.map((letter, optionIndex) => (
        <TextField
          key={letter}
          control={control}
          name={`options.${optionIndex}`}
          label={t('questions.option', {letter})}
          isOptional={optionIndex >= MIN_OPTION_COUNT}
        />
      ))}
      <ChipSelectField
        control={control}
        name="correctIndex"
        label={t('questions.correct')}
        options={OPTION_LETTERS.map((label, value) => ({label, value}))}
      />
    </Screen>
  );
}
