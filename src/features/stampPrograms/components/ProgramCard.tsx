import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {StampProgram} from '../../../api/stampPrograms';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {FigureRow} from '../../../components/FigureRow';
import {Icon} from '../../../components/Icon';
import {StampGrid} from '../../../components/StampGrid';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import type {BusinessCategory} from '../../../theme/visuals';

interface ProgramCardProps {
  program: StampProgram;
  category: BusinessCategory;
  onPress: () => void;
}

export function ProgramCard({program, category, onPress}: ProgramCardProps) {
  const {t} = useTranslation(['stampPrograms', 'stamps']);
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const {
    name,
    reward,
    status,
    stamps_needed: stampsNeeded,
    open_card_count: customerCount,
    redeemed_card_count: rewardCount,
  } = program;
  const isActive = status === 'active';

  return (
    <Card
      variant={isActive ? 'reward' : 'default'}
      onPress={onPress}
      style={styles.card}>
      <View style={styles.header}>
        <View style={styles.badges}>
          <Badge
            tone={isActive ? 'success' : 'warning'}
            icon={isActive ? 'check' : 'pause'}
            label={t(`stamps:status.${status}`)}
          />
          {program.is_primary && (
            <Badge tone="accent" icon="star" label={t('primary')} />
          )}
        </View>
        <Icon name="dots-horizontal" size={24} color="textSecondary" />
      </View>
      <View>
        <Text variant="section">{name}</Text>
        <Text color="textSecondary">
          {t('summary', {count: stampsNeeded, reward})}
        </Text>
      </View>
      <View aria-hidden>
        <StampGrid
          stampCount={isActive ? stampsNeeded - 1 : 0}
          stampsNeeded={stampsNeeded}
          category={category}
        />
      </View>
      <Divider />
      <FigureRow
        figures={[
          {
            value: formatNumber(customerCount),
            label: t('openCards', {count: customerCount}),
          },
          {
            value: formatNumber(rewardCount),
            label: t('redeemedCards', {count: rewardCount}),
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  header: {flexDirection: 'row', gap: spacing.md},
  badges: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
}));
