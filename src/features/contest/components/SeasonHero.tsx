import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {HeroCard} from '../../../components/HeroCard';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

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
  return (
    <HeroCard gradient="feature" watermark="city-variant">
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
    </HeroCard>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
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
