import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type AdminSeason, useUpdateSeason} from '../../api/adminContests';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {useFormExit} from '../../components/form/useFormExit';
import {useZodForm} from '../../components/form/useZodForm';
import {Screen} from '../../components/Screen';
import {QUESTION_COUNT} from '../../utils/contestSeasons';
import {OptionFields} from './components/OptionFields';
import {SeasonBoundary} from './components/SeasonBoundary';
import {buildQuestionValues, questionSchema} from './questionForm';

/** A link can carry any text. One that names no saved or next question opens the first. */
function parseQuestionIndex(
  questionNumber: string,
  season: AdminSeason,
): number {
  const index = Number(questionNumber) - 1;
  const maxIndex = Math.min(season.questions.length, QUESTION_COUNT - 1);
  return Number.isInteger(index) && index >= 0 && index <= maxIndex ? index : 0;
}

export function QuestionEditorScreen({
  route,
}: ScreenProps<'AdminSeasonQuestion'>) {
  const {seasonId, questionNumber} = route.params;
  return (
    <SeasonBoundary seasonId={seasonId}>
      {season => (
        <QuestionForm
          season={season}
          index={parseQuestionIndex(questionNumber, season)}
        />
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
        minLineCount={2}
      />
      <OptionFields control={control} />
    </Screen>
  );
}
