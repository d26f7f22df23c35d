import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {type LiveSeason, useSubmitContestEntry} from '../../../api/contest';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {FieldError} from '../../../components/form/Field';
import {useDiscardGuard} from '../../../components/form/useDiscardGuard';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {OfflineBanner} from '../../../components/OfflineBanner';
import {Screen} from '../../../components/Screen';
import {SteppedScreen} from '../../../components/SteppedScreen';
import {usePlatform} from '../../../platform/PlatformContext';
import {ApiError} from '../../../services/ApiError';
import {useIsOnline} from '../../../services/connectivity';
import {useApiErrors} from '../../../services/useApiErrors';
import {useMemberAction} from '../../../services/useMemberAction';
import {createStyles} from '../../../theme/createStyles';
import {createId} from '../../../utils/ids';
import {AnswerOption} from './AnswerOption';

/** Refusals that sending the same answers again cannot overcome. */
const FINAL_ERROR_CODES = [
  'season_ended',
  'already_entered',
  'editor_cannot_enter',
  'questions_changed',
  'not_found',
];

interface QuizProps {
  season: LiveSeason;
  onExit: () => void;
}

export function Quiz({season, onExit}: QuizProps) {
  const {t} = useTranslation('contest');
  const styles = useStyles();
  const {haptics} = usePlatform();
  const {getErrorMessage} = useApiErrors();
  const isOnline = useIsOnline();
  const {mutate: submitEntry, error, isPending} = useSubmitContestEntry();
  const [idempotencyKey] = useState(createId);
  const [answers, setAnswers] = useState<number[]>([]);
  const [stepIndex, setStepIndex] = useState(0);
  const [isAnswerMissing, setIsAnswerMissing] = useState(false);
  const isRefused =
    error instanceof ApiError && FINAL_ERROR_CODES.includes(error.code);
  const {allowLeave} = useDiscardGuard(answers.length > 0 && !isRefused);
  const {questions} = season;
  const question = questions[stepIndex];

  const submitAnswers = useMemberAction(() => {
    const body = {
      season_id: season.id,
      questions_version: season.questions_version,
      answers,
    };
    submitEntry(
      {body, idempotencyKey},
      {
        onSuccess: result => {
          haptics.trigger(result.is_all_correct ? 'success' : 'impact');
          allowLeave();
          onExit();
        },
      },
    );
  });

  function openStep(index: number) {
    setIsAnswerMissing(false);
    setStepIndex(index);
  }

  function selectAnswer(optionIndex: number) {
    const nextAnswers = [...answers];
    nextAnswers[stepIndex] = optionIndex;
    setAnswers(nextAnswers);
    setIsAnswerMissing(false);
    haptics.trigger('selection');
  }

  function handleNext() {
    if (!question) {
      submitAnswers();
    } else if (answers[stepIndex] === undefined) {
      setIsAnswerMissing(true);
    } else {
      // Once every question has an answer, a changed one leads straight back to the review.
      openStep(
        answers.length === questions.length ? questions.length : stepIndex + 1,
      );
    }
  }

  if (isRefused) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="flag-checkered"
          tone="warning"
          title={t('quiz.closedTitle')}
          message={getErrorMessage(error)}
          action={{label: t('quiz.backToContest'), onPress: onExit}}
        />
      </Screen>
    );
  }
  return (
    <SteppedScreen
      title={t('title')}
      stepIndex={stepIndex}
      stepCount={questions.length + 1}
      progressLabel={
        question
          ? t('quiz.questionProgress', {
              number: stepIndex + 1,
              count: questions.length,
            })
          : t('quiz.lastStep')
      }
      stepTitle={question?.text ?? t('quiz.reviewTitle')}
      stepDescription={question ? undefined : t('quiz.reviewDescription')}
      submitLabel={t('quiz.submit')}
      isSubmitting={isPending}
      onNext={handleNext}
      onPrevious={() => openStep(stepIndex - 1)}>
      {question ? (
        <View
          role="radiogroup"
          aria-label={question.text}
          style={styles.options}>
          {question.options.map((text, index) => (
            <AnswerOption
              key={text}
              index={index}
              text={text}
              isSelected={answers[stepIndex] === index}
              onPress={() => selectAnswer(index)}
            />
          ))}
          {isAnswerMissing && <FieldError message={t('quiz.chooseAnswer')} />}
        </View>
      ) : (
        <>
          <OfflineBanner message={t('offline')} />
          {error && isOnline && (
            <Banner tone="warning" message={getErrorMessage(error)} />
          )}
          <ListGroup>
            {questions.map(({text, options}, index) => (
              <ListRow
                key={index}
                title={options[answers[index] ?? 0] ?? ''}
                subtitle={text}
                disabled={isPending}
                onPress={() => openStep(index)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </SteppedScreen>
  );
}

const useStyles = createStyles(({spacing}) => ({options: {gap: spacing.sm}}));
