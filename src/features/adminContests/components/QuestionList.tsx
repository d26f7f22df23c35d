import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  type AdminSeason,
  type Question,
  useAnswerCounts,
} from '../../../api/adminContests';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {QUESTION_COUNT} from '../../../utils/contestSeasons';

const QUESTION_ICONS = [
  'numeric-1-circle',
  'numeric-2-circle',
  'numeric-3-circle',
  'numeric-4-circle',
  'numeric-5-circle',
] as const;

/** Editable questions until the first entry, and the distribution of answers after it. */
export function QuestionList({season}: {season: AdminSeason}) {
  const {t} = useTranslation('adminContests');
  const navigation = useNavigation();
  const answerCounts = useAnswerCounts(season);
  const {questions} = season;
  const isLocked = season.entry_count > 0 || season.phase === 'ended';

  function openQuestion(index: number) {
    navigation.navigate('AdminSeasonQuestion', {
      seasonId: season.id,
      questionNumber: String(index + 1),
    });
  }

  return (
    <ListGroup title={t('questions.title')} footnote={t('questions.locked')}>
      {questions.map((question, index) =>
        isLocked ? (
          <QuestionResults
            key={index}
            question={question}
            answerCounts={answerCounts?.[index] ?? []}
          />
        ) : (
          <ListRow
            key={index}
            icon={QUESTION_ICONS[index]}
            title={question.text}
            subtitle={question.options[question.correct_index]}
            onPress={() => openQuestion(index)}
          />
        ),
      )}
      {questions.length < QUESTION_COUNT && (
        <ListRow
          icon="plus"
          title={t('questions.add')}
          onPress={() => openQuestion(questions.length)}
        />
      )}
    </ListGroup>
  );
}

function QuestionResults({
  question,
  answerCounts,
}: {
  question: Question;
  answerCounts: number[];
}) {
  const {t} = useTranslation('adminContests');
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const entryCount = answerCounts.reduce((sum, count) => sum + count, 0);

  return (
    <View style={styles.results}>
      <Text weight="semibold">{question.text}</Text>
      {question.options.map((option, index) => {
        const isCorrect = index === question.correct_index;
        const answerCount = answerCounts[index] ?? 0;
        return (
          <View key={option} style={styles.option}>
            <View style={styles.optionLabel}>
              {isCorrect && (
                <Icon name="check-circle" size={16} color="success" />
              )}
              <Text
                variant="label"
                color={isCorrect ? 'success' : 'textSecondary'}
                accessibilityHint={
                  isCorrect ? t('questions.correct') : undefined
                }
                style={styles.optionText}>
                {option}
              </Text>
              <Text variant="label">{formatNumber(answerCount)}</Text>
            </View>
            <ProgressBar
              progress={answerCount / entryCount}
              color={isCorrect ? 'success' : 'borderStrong'}
              height={4}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  results: {gap: spacing.sm, padding: spacing.lg},
  option: {gap: spacing.xs},
  optionLabel: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  optionText: {flex: 1},
}));
