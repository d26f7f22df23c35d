import jsxRuntime from 'react/jsx-runtime';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

function scaleTextProps(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const multiplier = Math.min(
    fontScale,
    props.maxFontSizeMultiplier || fontScale,
  );
  const {fontSize, lineHeight} = StyleSheet.flatten(props.style) ?? {};
  return {
    ...props,
    style: [
      props.style,
      fontSize !== undefined && {fontSize: fontSize * multiplier},
      lineHeight !== undefined && {lineHeight: lineHeight * multiplier},
    ],
  };
}

/**
 * Applies a phone's text size setting, which react-native-web lacks, honouring
 * `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function simulateFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});

  for (const factoryName of ['jsx', 'jsxs'] as const) {
    const createElement = jsxRuntime[factoryName];
    jsxRuntime[factoryName] = (type, props, key) =>
      createElement(
        type,
        type === Text || type === TextInput
          ? scaleTextProps(props as TextProps, fontScale)
          : props,
        key,
      );
  }
}
