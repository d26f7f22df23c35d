import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {createStyles} from '../theme/createStyles';

export function Divider({style}: {style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({colors}) => ({
  divider: {height: StyleSheet.hairlineWidth, backgroundColor: colors.border},
}));
