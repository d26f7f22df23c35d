import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import {createStyles} from '../theme/createStyles';
import {type BusinessCategory, categoryVisuals} from '../theme/visuals';
import {Icon, type IconName} from './Icon';

const MAX_COLUMN_COUNT = 7;
const MIN_COLUMN_COUNT = 5;
const TILT_DEGREES = [-8, 5, -3, 9, -6, 2, 7];
const LANDING_SCALE = 1.9;

interface StampGridProps {
  stampCount: number;
  stampsNeeded: number;
  /** Selects the stamp's icon. */
  category: BusinessCategory;
  /** Animates the last stamp on mount. Stamps added later always animate. */
  isLastStampNew?: boolean;
}

export function StampGrid({
  stampCount,
  stampsNeeded,
  category,
  isLastStampNew = false,
}: StampGridProps) {
  const {t} = useTranslation('stamps');
  const styles = useStyles();
  const [settledCount] = useState(isLastStampNew ? stampCount - 1 : stampCount);
  const rowCount = Math.ceil(stampsNeeded / MAX_COLUMN_COUNT);
  const columnCount = Math.max(
    Math.ceil(stampsNeeded / rowCount),
    MIN_COLUMN_COUNT,
  );

  function renderSlot(index: number) {
    if (index < stampCount) {
      return (
        <Stamp
          icon={categoryVisuals[category].icon}
          tiltDegrees={TILT_DEGREES[index % TILT_DEGREES.length] ?? 0}
          isNew={index >= settledCount}
        />
      );
    }
    return index < stampsNeeded ? (
      <View style={[styles.circle, styles.emptySlot]}>
        {index === stampsNeeded - 1 && (
          <Icon name="gift-outline" color="textSecondary" />
        )}
      </View>
    ) : null;
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t('gridLabel', {stampCount, stampsNeeded})}
      style={styles.grid}>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {renderSlot(rowIndex * columnCount + columnIndex)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface StampProps {
  icon: IconName;
  tiltDegrees: number;
  isNew: boolean;
}

function Stamp({icon, tiltDegrees, isNew}: StampProps) {
  const styles = useStyles();
  const scale = useSharedValue(isNew ? LANDING_SCALE : 1);
  useEffect(() => {
    scale.set(withSpring(1, {duration: 550, dampingRatio: 0.5}));
  }, [scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}, {rotate: `${tiltDegrees}deg`}],
  }));

  return (
    <Animated.View style={[styles.circle, styles.stamp, animatedStyle]}>
      <Icon name={icon} size={22} color="onReward" />
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  grid: {alignSelf: 'stretch', gap: spacing.sm},
  row: {flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm},
  cell: {flex: 1, maxWidth: 52},
  circle: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  stamp: {backgroundColor: colors.rewardFill},
  emptySlot: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
