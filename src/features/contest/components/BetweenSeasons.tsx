import {useTranslation} from 'react-i18next';
import {useAccount} from '../../../api/account';
import type {Contest, EndedSeason} from '../../../api/contest';
import {useCityDates} from '../../../api/useCityDates';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {SwitchRow} from '../../../components/SwitchRow';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';
import {SeasonHero} from './SeasonHero';

interface BetweenSeasonsProps {
  contest: Contest;
  onNotifyChange: (isEnabled: boolean) => void;
}

export function BetweenSeasons({contest, onNotifyChange}: BetweenSeasonsProps) {
  const account = useAccount().data;
  const {t} = useTranslation('contest');
  const {formatDateTime} = useCityDates();
  const {next_season: nextSeason, previous_season: previousSeason} = contest;
  const message = nextSeason
    ? t('idle.nextSeason', {
        title: nextSeason.title,
        time: formatDateTime(nextSeason.starts_at),
      })
    : t('idle.message');

  return (
    <>
      <SeasonHero
        icon="calendar-star"
        title={t('idle.title')}
        message={message}
      />
      <Card padding="none">
        <SwitchRow
          icon="bell-ring-outline"
          title={t('idle.notify')}
          subtitle={t('idle.notifyHint')}
          value={account?.contest_notify ?? false}
          onValueChange={onNotifyChange}
        />
      </Card>
      {previousSeason && <PreviousAnswers season={previousSeason} />}
    </>
  );
}

function PreviousAnswers({season}: {season: EndedSeason}) {
  const {t} = useTranslation('contest');
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('idle.previousTitle')} />
      {season.questions.map(
        ({text, options, correct_index: correctIndex}, index) => {
          const answerIndex = season.result?.answers[index];
          return (
            <Card key={index} style={styles.question}>
              <Text color="textSecondary">{text}</Text>
              <Text variant="cardTitle">{options[correctIndex]}</Text>
              {answerIndex === correctIndex && (
                <Badge
                  tone="success"
                  icon="check"
                  label={t('idle.correctAnswer')}
                />
              )}
              {answerIndex !== undefined && answerIndex !== correctIndex && (
                <Badge
                  tone="warning"
                  icon="close"
                  label={t('idle.yourAnswer', {answer: options[answerIndex]})}
                />
              )}
            </Card>
          );
        },
      )}
    </>
  );
}

const useStyles = createStyles(({spacing}) => ({question: {gap: spacing.xs}}));
