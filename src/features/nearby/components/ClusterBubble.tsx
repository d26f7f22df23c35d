import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {createStyles} from '../../../theme/createStyles';

export const SELECTED_MARKER_SIZE = 50;

interface ClusterBubbleProps {
  pinCount: number;
  /** The cluster contains the selected pin. */
  isSelected: boolean;
}

export function ClusterBubble({pinCount, isSelected}: ClusterBubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isSelected && styles.selected]}>
      <Text
        variant="label"
        weight="extrabold"
        color={isSelected ? 'onAccent' : 'text'}
        allowFontScaling={false}>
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
  selected: {
    minWidth: SELECTED_MARKER_SIZE,
    height: SELECTED_MARKER_SIZE,
    borderColor: colors.onImage,
    backgroundColor: colors.accentFill,
  },
}));
