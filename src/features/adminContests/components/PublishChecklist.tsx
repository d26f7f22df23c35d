import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionHeader} from '../../../components/SectionHeader';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import type {PublishRequirements} from '../publishRequirements';

const REQUIREMENT_NAMES = ['dates', 'questions', 'reward'] as const;

interface PublishChecklistProps {
  requirements: PublishRequirements;
  questionCount: number;
}

export function PublishChecklist({
  requirements,
  questionCount,
}: PublishChecklistProps) {
  const {t} = useTranslation('adminContests');
  const styles = useStyles();
  const total = REQUIREMENT_NAMES.length;
  const doneCount = REQUIREMENT_NAMES.filter(name => requirements[name]).length;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('checklist.title')}
        detail={`${doneCount}/${total}`}
      />
      <ProgressBar progress={doneCount / total} color="success" />
      {REQUIREMENT_NAMES.map(name => {
        const isDone = requirements[name];
        const label = t(`checklist.${name}`, {count: questionCount});
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={`${label}: ${t(isDone ? 'checklist.done' : 'checklist.missing')}`}
            style={styles.requirement}>
            <Icon
              name={isDone ? 'check-circle' : 'circle-outline'}
              size={22}
              color={isDone ? 'success' : 'textSecondary'}
            />
            <Text
              variant="label"
              color={isDone ? 'textSecondary' : 'text'}
              style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  requirement: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
}));
