import {StyleSheet, View} from 'react-native';
import {type Tone, toneColorNames} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on its tone's tint. */
export function IconTile({
  icon,
  tone = 'accent',
  size = 36,
  isRound = false,
}: IconTileProps) {
  const {tones} = useTheme();
  const borderRadius = size * (isRound ? 0.5 : 0.3);
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius,
          backgroundColor: tones[tone].background,
        },
      ]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.54)}
        color={toneColorNames[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
