import {View} from 'react-native';
import {createStyles} from '../theme/createStyles';
import type {Visual} from '../theme/visuals';
import {Icon} from './Icon';
import {Text} from './Text';

interface MapPinProps {
  visual: Visual;
  /** Drawn in place of the icon, such as the number of a stop. */
  label?: string;
  size?: number;
}

export function MapPin({visual, label, size = 34}: MapPinProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.pin,
        {width: size, height: size, backgroundColor: visual.color},
      ]}>
      {label ? (
        <Text
          variant="label"
          weight="extrabold"
          color="onImage"
          allowFontScaling={false}>
          {label}
        </Text>
      ) : (
        <Icon name={visual.icon} size={size / 2} color="onImage" />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onImage,
  },
}));
