import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Schemas} from '../api/client';
import {usePlatform} from '../platform/PlatformContext';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {Badge} from './Badge';
import {Icon} from './Icon';
import {Pressable} from './Pressable';
import {Text} from './Text';
import {useSeasonTimeLeft} from './useSeasonTimeLeft';

/** Announces the live season and opens it. */
export function ContestBanner({contest}: {contest: Schemas['ContestSummary']}) {
  const {t} = useTranslation('contest');
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const timeLeft = useSeasonTimeLeft(contest.ends_at);
  if (!timeLeft) {
    return null;
  }

  return (
    <Pressable
      onPress={() => navigation.navigate('Contest')}
      style={styles.banner}>
      <Gradient
        colors={gradients.feature}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      {!isTextLarge && (
        <View style={styles.medal}>
          <Icon name="trophy" size={26} color="onReward" />
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="overline" color="onImage">
          {t('title')}
        </Text>
        <Text variant="cardTitle" color="onImage">
          {contest.title}
        </Text>
        <Text variant="caption" color="onImage">
          {t(contest.has_entered ? 'banner.entered' : 'banner.invite')}
        </Text>
        <Badge
          tone="image"
          icon="timer-sand"
          label={timeLeft}
          style={styles.timeLeft}
        />
      </View>
      <View>
        <Icon name="chevron-right" color="onImage" />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  medal: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.rewardFill,
  },
  texts: {flex: 1},
  timeLeft: {marginTop: spacing.sm},
}));
