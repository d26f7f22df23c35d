import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ConsoleSummary} from '../../../api/businesses';
import {SectionHeader} from '../../../components/SectionHeader';
import {StatTile} from '../../../components/StatTile';
import {useFormatters} from '../../../i18n/useFormatters';
import {createStyles} from '../../../theme/createStyles';

interface TodayFiguresProps {
  figures: ConsoleSummary['today'];
  onOpenReportCard: () => void;
}

export function TodayFigures({figures, onOpenReportCard}: TodayFiguresProps) {
  const {t} = useTranslation('businessConsole');
  const styles = useStyles();
  const {formatNumber} = useFormatters();

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('today.title')}
        action={{label: t('links.ReportCard'), onPress: onOpenReportCard}}
      />
      <View style={styles.tiles}>
        <StatTile
          icon="eye-outline"
          label={t('today.profileViews')}
          value={formatNumber(figures.tap_counts.profile_view ?? 0)}
        />
        <StatTile
          icon="stamper"
          label={t('today.stamps')}
          value={formatNumber(figures.stamp_count)}
        />
        <StatTile
          icon="gift-outline"
          label={t('today.rewards')}
          value={formatNumber(figures.collected_reward_count)}
        />
        <StatTile
          icon="account-heart-outline"
          label={t('today.followers')}
          value={formatNumber(figures.new_follower_count)}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.sm},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
}));
