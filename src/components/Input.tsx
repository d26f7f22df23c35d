import {type ComponentRef, type ReactNode, type Ref, useState} from 'react';
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import {createStyles} from '../theme/createStyles';
import {useTheme} from '../theme/ThemeProvider';
import {useIsTextLarge} from '../theme/useIsTextLarge';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const LINE_HEIGHT = 22;
const MAX_FONT_SCALE = 2;

export interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  /** Text before the value, such as a currency symbol. */
  prefix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
  /** The minimum height of a `multiline` input, in lines. */
  minLineCount?: number;
  /** Applies to the frame. */
  style?: StyleProp<ViewStyle>;
  inputStyle?: TextInputProps['style'];
}

/** A framed text input without a label. Forms use the fields in `form/`. */
export function Input({
  icon,
  prefix,
  trailing,
  isInvalid = false,
  minLineCount = 4,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const {colors, scheme, spacing} = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}>
      {icon && !isTextLarge && <Icon name={icon} color="textSecondary" />}
      {Boolean(prefix) && (
        <Text weight="semibold" color="textSecondary">
          {prefix}
        </Text>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && [
            styles.multiline,
            {
              minHeight:
                minLineCount * LINE_HEIGHT * fontScale + 2 * spacing.md,
            },
          ],
          inputStyle,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles(
  ({colors, radii, sizes, spacing, typography}) => ({
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      borderRadius: radii.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    focused: {borderColor: colors.accent},
    invalid: {borderColor: colors.warning},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.button - 2,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
      fontFamily: typography.body.fontFamily,
      fontSize: 16,
      color: colors.text,
    },
    multiline: {
      paddingVertical: spacing.md,
      textAlignVertical: 'top',
    },
  }),
);
