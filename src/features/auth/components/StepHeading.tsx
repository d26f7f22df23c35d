import {View} from 'react-native';

import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';

interface StepHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  intro: string;
}

export function StepHeading({icon, tone, title, intro}: StepHeadingProps) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={64} isRound />
      <Text role="heading" variant="detailTitle" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{intro}</Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {gap: spacing.sm, paddingVertical: spacing.sm},
  title: {marginTop: spacing.sm},
}));
