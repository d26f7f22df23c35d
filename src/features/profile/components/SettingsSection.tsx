import type {ReactNode} from 'react';
import {View} from 'react-native';

import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

interface SettingsSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function SettingsSection({title, hint, children}: SettingsSectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" style={styles.text}>
        {title}
      </Text>
      {Boolean(hint) && (
        <Text variant="caption" color="textSecondary" style={styles.text}>
          {hint}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  section: {gap: spacing.sm},
  text: {paddingHorizontal: spacing.xs},
}));
