import {View} from 'react-native';

import type {IconName} from '../../../components/Icon';
import {IconFan} from '../../../components/IconFan';
import {Text} from '../../../components/Text';
import type {Tone} from '../../../theme/colors';
import {createStyles} from '../../../theme/createStyles';
import {useIsLayoutCompact} from '../../../theme/useIsLayoutCompact';

interface StepHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  intro: string;
}

export function StepHeading({icon, tone, title, intro}: StepHeadingProps) {
  const styles = useStyles();
  const hasIllustration = !useIsLayoutCompact();
  return (
    <View style={styles.heading}>
      {hasIllustration && <IconFan icon={icon} tone={tone} />}
      <Text
        role="heading"
        variant="detailTitle"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center">
        {intro}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  heading: {alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm},
  title: {marginTop: spacing.sm},
}));
