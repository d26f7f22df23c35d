import {Children, type ReactNode} from 'react';
import {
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
} from '../theme/typography';
import {convertToUpperCase} from '../utils/text';

const LARGE_FONT_SIZE = 24;

interface TextProps extends NativeTextProps {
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
  const {colors, typography} = useTheme();
  const variantStyle = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? 1.4 : 2}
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
