import {
  applyOpacity,
  colorsByScheme,
  type ColorScheme,
  type Colors,
  type Tone,
  toneColorNames,
} from './colors';
import {typography} from './typography';

const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

const radii = {
  badge: 8,
  thumbnail: 12,
  button: 14,
  card: 16,
  hero: 24,
  pill: 999,
};

const sizes = {chip: 38, touchTarget: 44, button: 48};

const gradients = {
  passport: ['#3A69DB', '#1C2F6E'],
  feature: ['#2F5FCC', '#6F52CC'],
  storyRing: ['#E3BC4A', '#F08A68', '#7BA1F5'],
  /** Top to bottom, over a photo that carries white text. */
  imageOverlay: ['#00000000', '#000000D9'],
};

interface ToneColors {
  foreground: string;
  background: string;
  border: string;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  /** The text, tint and border colours of each tone. */
  tones: Record<Tone, ToneColors>;
  gradients: typeof gradients;
  spacing: typeof spacing;
  radii: typeof radii;
  sizes: typeof sizes;
  typography: typeof typography;
}

function buildTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  const tintOpacity = scheme === 'dark' ? 0.15 : 0.08;

  function buildToneColors(tone: Tone): ToneColors {
    const foreground = colors[toneColorNames[tone]];
    return {
      foreground,
      background: applyOpacity(foreground, tintOpacity),
      border: applyOpacity(foreground, 0.32),
    };
  }

  return {
    scheme,
    colors,
    tones: {
      neutral: buildToneColors('neutral'),
      accent: buildToneColors('accent'),
      success: buildToneColors('success'),
      warning: buildToneColors('warning'),
      reward: buildToneColors('reward'),
    },
    gradients,
    spacing,
    radii,
    sizes,
    typography,
  };
}

export const themes: Record<ColorScheme, Theme> = {
  dark: buildTheme('dark'),
  light: buildTheme('light'),
};
