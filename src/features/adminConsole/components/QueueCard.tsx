import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {AdminSummary} from '../../../api/adminConsole';
import {Icon, InlineIcon} from '../../../components/Icon';
import {Pressable} from '../../../components/Pressable';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

/** The window width at which three tiles fit their labels at the default font scale. */
const MIN_TILED_WIDTH = 368;

const QUEUES = [
  {
    route: 'AdminBusinesses',
    icon: 'storefront-outline',
    countName: 'pending_business_count',
  },
  {
    route: 'AdminUpgrades',
    icon: 'crown-outline',
    countName: 'pending_upgrade_count',
  },
  {
    route: 'AdminModeration',
    icon: 'flag-outline',
    countName: 'pending_report_count',
  },
] as const;

/** The total that waits for a decision, above a tile or, in a compact layout, a row for each queue. */
export function QueueCard({summary}: {summary: AdminSummary}) {
  const {t} = useTranslation('adminConsole');
  const styles = useStyles();
  const navigation = useNavigation();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  const {width, fontScale} = useWindowDimensions();
  const isCompact = width < MIN_TILED_WIDTH * fontScale;
  const totalCount = QUEUES.reduce(
    (total, {countName}) => total + summary[countName],
    0,
  );

  return (
    <View style={styles.card}>
      <Gradient
        colors={gradients.passport}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.heading}>
        <Text role="heading" variant="figure" color="onImage">
          {totalCount > 0 ? t('waiting', {count: totalCount}) : t('clearTitle')}
        </Text>
        <Text variant="caption" color="onImage">
          {t(totalCount > 0 ? 'waitingMessage' : 'clearMessage')}
        </Text>
      </View>
      <View style={isCompact ? styles.rows : styles.tiles}>
        {QUEUES.map(({route, icon, countName}) => (
          <Pressable
            key={route}
            aria-label={`${t(`links.${route}`)}, ${t('pendingCount', {count: summary[countName]})}`}
            onPress={() => navigation.navigate(route)}
            style={[styles.queue, isCompact ? styles.row : styles.tile]}>
            {isCompact ? (
              <>
                <InlineIcon name={icon} color="onImage" />
                <Text variant="label" color="onImage" style={styles.rowLabel}>
                  {t(`links.${route}`)}
                </Text>
                <Text variant="figure" color="onImage">
                  {summary[countName]}
                </Text>
              </>
            ) : (
              <>
                <View style={styles.countRow}>
                  <Text variant="detailTitle" color="onImage">
                    {summary[countName]}
                  </Text>
                  <Icon name={icon} color="onImage" />
                </View>
                <Text variant="badge" color="onImage">
                  {t(`links.${route}`)}
                </Text>
              </>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  card: {
    gap: spacing.lg,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  heading: {gap: 2, paddingTop: spacing.xs},
  tiles: {flexDirection: 'row', gap: spacing.sm},
  rows: {gap: spacing.sm},
  queue: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.imageScrim,
  },
  tile: {flex: 1, gap: 2},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  rowLabel: {flex: 1},
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
