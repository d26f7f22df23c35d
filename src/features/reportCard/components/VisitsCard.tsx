import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../../api/client';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {type Figure, FigureRow} from '../../../components/FigureRow';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';

interface VisitsCardProps {
  businessId: string;
  visits: Schemas['CustomerVisits'];
}

export function VisitsCard({businessId, visits}: VisitsCardProps) {
  const {t} = useTranslation('reportCard');
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const {
    new_customer_count: newCount,
    returning_customer_count: returningCount,
    average_days_between_visits: intervalDays,
  } = visits;
  const customerCount = newCount + returningCount;
  const figures: Figure[] = [
    {value: formatNumber(newCount), label: t('visits.new')},
    {value: formatNumber(returningCount), label: t('visits.returning')},
  ];
  if (intervalDays !== null) {
    figures.push({
      value: formatNumber(intervalDays, 1),
      label: t('visits.interval'),
    });
  }

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="cardTitle">
        {t('visits.title')}
      </Text>
      {customerCount === 0 ? (
        <>
          <Text color="textSecondary">{t('visits.empty')}</Text>
          <Button
            variant="tinted"
            icon="stamper"
            label={t('visits.openPrograms')}
            onPress={() => navigation.navigate('StampPrograms', {businessId})}
          />
        </>
      ) : (
        <>
          {visits.frequencies.map(frequency => (
            <FrequencyRow
              key={frequency.min_visits}
              frequency={frequency}
              customerCount={customerCount}
            />
          ))}
          <Divider />
          <FigureRow figures={figures} />
        </>
      )}
    </Card>
  );
}

interface FrequencyRowProps {
  frequency: Schemas['VisitFrequency'];
  customerCount: number;
}

function FrequencyRow({frequency, customerCount}: FrequencyRowProps) {
  const {t} = useTranslation('reportCard');
  const styles = useStyles();
  const {min_visits: min, max_visits: max, customer_count: count} = frequency;

  function getLabel(): string {
    if (max === null) {
      return t('visits.atLeast', {min});
    }
    return max === 1 ? t('visits.once') : t('visits.range', {min, max});
  }

  return (
    <View accessible style={styles.frequency}>
      <View style={styles.frequencyTexts}>
        <Text variant="label" color="textSecondary">
          {getLabel()}
        </Text>
        <Text variant="label">{t('visits.people', {count})}</Text>
      </View>
      <ProgressBar
        progress={count / customerCount}
        color="rewardFill"
        height={10}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  frequency: {gap: spacing.xs},
  frequencyTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
