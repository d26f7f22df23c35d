import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../platform/PlatformContext';
import {createStyles} from '../../../theme/createStyles';
import {useTheme} from '../../../theme/ThemeProvider';

interface SeasonHeroProps {
  title: string;
  message: string;
  icon?: IconName;
  facts?: string[];
}

export function SeasonHero({
  title,
  message,
  icon = 'trophy',
  facts,
}: SeasonHeroProps) {
  const styles = useStyles();
  const {gradients} = useTheme();
  const {Gradient} = usePlatform();
  return (
    <View style={styles.hero}>
      <Gradient
        colors={gradients.feature}
        start={{x: 0, y: 0}}
        end={{x: 1, y: 1}}
        style={StyleSheet.absoluteFill}
      />
      <Icon
        name="city-variant"
        size={190}
        color="onImage"
        style={styles.watermark}
      />
      <View style={styles.medal}>
        <Icon name={icon} size={30} color="onReward" />
      </View>
      <Text role="heading" variant="detailTitle" color="onImage">
        {title}
      </Text>
      {Boolean(message) && <Text color="onImage">{message}</Text>}
      {facts && (
        <View style={styles.facts}>
          {facts.map(fact => (
            <Badge key={fact} tone="image" label={fact} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  hero: {
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.hero,
    backgroundColor: colors.accentFill,
  },
  watermark: {position: 'absolute', top: -16, right: -28, opacity: 0.08},
  medal: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.rewardFill,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
}));
