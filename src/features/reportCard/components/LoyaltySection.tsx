import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ReportCard} from '../../../api/reportCard';
import {StatTile} from '../../../components/StatTile';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';
import {useChangeBadge} from '../useChangeBadge';

const TILES = [
  {name: 'stamps', icon: 'stamper'},
  {name: 'collected_rewards', icon: 'gift-outline'},
  {name: 'new_followers', icon: 'account-plus-outline'},
] as const;

export function LoyaltySection({report}: {report: ReportCard}) {
  const {t} = useTranslation('reportCard');
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const getChangeBadge = useChangeBadge();

  return (
    <View style={styles.tiles}>
      {TILES.map(({name, icon}) => (
        <StatTile
          key={name}
          icon={icon}
          label={t(`loyalty.${name}`)}
          value={formatNumber(report[name].total)}
          badge={getChangeBadge(report[name])}
        />
      ))}
      <StatTile
        icon="account-heart-outline"
        label={t('loyalty.followers')}
        value={formatNumber(report.follower_count)}
      />
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
}));
