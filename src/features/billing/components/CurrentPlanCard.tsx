import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {PlanStatus} from '../../../api/billing';
import {useTimeZone} from '../../../api/useCityClock';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useLanguage} from '../../../i18n/useLanguage';
import {createStyles} from '../../../theme/createStyles';
import {formatDate} from '../../../utils/cityTime';

const ENDING_SOON_DAYS = 3;
const LIMIT_NAMES = ['campaigns', 'stamp_programs'] as const;

export function CurrentPlanCard({status}: {status: PlanStatus}) {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const language = useLanguage();
  const timeZone = useTimeZone();
  const {plan, days_left: daysLeft} = status;
  const endDate = plan === 'paid' ? status.paid_until : status.trial_ends_at;
  const date = endDate
    ? formatDate(endDate, 'dateLong', language, timeZone)
    : '';

  return (
    <Card variant={plan === 'free' ? 'default' : 'reward'} style={styles.card}>
      <View style={styles.stack}>
        <Text variant="overline">{t('current')}</Text>
        <View style={styles.row}>
          <Text role="heading" variant="detailTitle">
            {t(`plans.${plan}`)}
          </Text>
          {daysLeft !== null && (
            <Badge
              label={t('daysLeft', {count: daysLeft})}
              icon="timer-sand"
              tone={daysLeft <= ENDING_SOON_DAYS ? 'warning' : 'reward'}
              style={styles.badge}
            />
          )}
        </View>
        <Text color="textSecondary">{t(`summaries.${plan}`, {date})}</Text>
      </View>
      <Divider />
      {LIMIT_NAMES.map(name => (
        <UsageRow key={name} label={t(`usage.${name}`)} usage={status[name]} />
      ))}
    </Card>
  );
}

function UsageRow({
  label,
  usage,
}: {
  label: string;
  usage: PlanStatus['campaigns'];
}) {
  const {t} = useTranslation('billing');
  const styles = useStyles();
  const {used_count: used, limit} = usage;

  return (
    <View style={styles.stack}>
      <View accessible style={styles.row}>
        <Text>{label}</Text>
        <Text weight="bold">
          {limit === null
            ? t('usage.unlimited', {used})
            : t('usage.limited', {used, limit})}
        </Text>
      </View>
      {limit !== null && (
        <ProgressBar
          progress={Math.min(used / limit, 1)}
          color={used >= limit ? 'warning' : 'accent'}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  badge: {alignSelf: 'center'},
  stack: {gap: spacing.xs},
}));
