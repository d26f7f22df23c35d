import {Children, type ReactNode, type Ref} from 'react';
import {
  type HostInstance,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useLanguage} from '../i18n/useLanguage';
import type {ColorName} from '../theme/colors';
import {useTheme} from '../theme/ThemeProvider';
import {
  fontFamilies,
  type FontWeight,
  type TextVariant,
  typography,
} from '../theme/typography';
import {convertToUpperCase} from '../utils/text';

/** Headings grow less than body text, as they do in the systems' own type scales. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= typography.figure.fontSize) {
    return 1.4;
  }
  return fontSize >= typography.section.fontSize ? 1.7 : 2;
}

interface TextProps extends NativeTextProps {
  ref?: Ref<HostInstance>;
  variant?: TextVariant;
  color?: ColorName;
  /** Selects a font file. Never set `fontWeight`: Android would substitute the system font. */
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = variant === 'overline' ? 'textSecondary' : 'text',
  weight,
  align,
  style,
  children,
  ...textProps
}: TextProps) {
  const {colors} = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      {...textProps}
      style={[
        variantStyle,
        {color: colors[color], textAlign: align},
        weight && {fontFamily: fontFamilies[weight]},
        style,
      ]}>
      {variant === 'overline' ? <UpperCase>{children}</UpperCase> : children}
    </NativeText>
  );
}

/** Replaces `textTransform`, which follows the phone's locale instead of the app's language. */
function UpperCase({children}: {children: ReactNode}) {
  const language = useLanguage();
  return Children.map(children, child =>
    typeof child === 'string' ? convertToUpperCase(child, language) : child,
  );
}
