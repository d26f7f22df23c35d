import type {TextStyle} from 'react-native';

/** PostScript names, which equal the file names in `assets/fonts`. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extrabold: 'Inter-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

function createTextStyle(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) {
  return {
    fontFamily: fontFamilies[weight],
    fontSize,
    lineHeight,
    letterSpacing,
  } satisfies TextStyle;
}

export const typography = {
  screenTitle: createTextStyle('extrabold', 34, 41, -0.9),
  detailTitle: createTextStyle('extrabold', 28, 34, -0.7),
  figure: createTextStyle('extrabold', 24, 30, -0.5),
  section: createTextStyle('extrabold', 19, 24, -0.3),
  cardTitle: createTextStyle('bold', 16, 21, -0.1),
  button: createTextStyle('bold', 15, 20),
  body: createTextStyle('regular', 15, 22),
  label: createTextStyle('semibold', 14, 19),
  caption: createTextStyle('regular', 13, 18),
  badge: createTextStyle('bold', 12, 16),
  overline: createTextStyle('extrabold', 11, 16, 1.1),
};

export type TextVariant = keyof typeof typography;
