import {StyleSheet, View} from 'react-native';
import {avatarColors} from '../theme/visuals';
import {getInitials} from '../utils/text';
import {Icon} from './Icon';
import {Text} from './Text';

function getAvatarColor(name: string): string | undefined {
  const checksum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return avatarColors[checksum % avatarColors.length];
}

/** A member's initials on a colour derived from the name. Decorative. */
export function Avatar({name, size = 40}: {name: string; size?: number}) {
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: getAvatarColor(name),
        },
      ]}>
      {initials ? (
        <Text
          weight="bold"
          color="onImage"
          allowFontScaling={false}
          style={{fontSize: size * 0.38, lineHeight: size * 0.5}}>
          {initials}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="onImage" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {alignItems: 'center', justifyContent: 'center'},
});
