import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

export function ClusterBubble({pinCount}: {pinCount: number}) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text variant="label" weight="extrabold" allowFontScaling={false}>
        {pinCount}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({colors, radii, spacing}) => ({
  bubble: {
    minWidth: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surfaceRaised,
  },
}));
