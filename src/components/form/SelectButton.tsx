import {useTranslation} from 'react-i18next';
import {Keyboard, type StyleProp, View, type ViewStyle} from 'react-native';
import {createStyles} from '../../theme/createStyles';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Pressable} from '../Pressable';
import {Text} from '../Text';

interface SelectButtonProps {
  /** The field's label, for the accessible name. */
  label: string;
  text?: string;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
  /** Shows a clear button while there is `text`. */
  onClear?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text input and opens a picker or a sheet. */
export function SelectButton({
  label,
  text,
  placeholder,
  icon,
  isInvalid = false,
  onPress,
  onClear,
  style,
}: SelectButtonProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const displayText = text || placeholder;

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[styles.frame, isInvalid && styles.invalid, style]}>
      <Pressable
        aria-label={`${label}: ${displayText}`}
        onPress={handlePress}
        style={styles.button}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
          {displayText}
        </Text>
      </Pressable>
      {onClear && Boolean(text) && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('form.clearField', {label})}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: {borderColor: colors.warning},
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.button - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  text: {flexShrink: 1, fontSize: 16},
}));
