import {View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import type {Tone} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';

export interface OutcomeHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function OutcomeHeading({
  icon,
  tone,
  title,
  message,
}: OutcomeHeadingProps) {
  const styles = useStyles();
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Text role="heading" variant="figure" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {alignItems: 'center', gap: spacing.xs},
  title: {marginTop: spacing.sm},
}));
