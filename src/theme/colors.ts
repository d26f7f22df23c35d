export type ColorScheme = 'light' | 'dark';

/** The meaning of a badge, banner or status text. */
export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'reward';

const sharedColors = {
  onAccent: '#FFFFFF',
  rewardFill: '#E3BC4A',
  onReward: '#1A1400',
  destructiveFill: '#B93A26',
  /** Text and icons over a photo, a gradient or the camera. */
  onImage: '#FFFFFF',
  /** The ground of a control that floats over a photo or the camera. */
  imageScrim: '#0B0E1499',
  /** The ground of a panel inside a gradient card. */
  heroInset: '#0B0E1440',
  backdrop: '#000000A3',
  qrBackground: '#FFFFFF',
  qrForeground: '#000000',
};

const darkColors = {
  ...sharedColors,
  background: '#0B0E14',
  surface: '#171B24',
  surfaceRaised: '#21252E',
  /** Skeletons, progress tracks and pressed rows. */
  surfaceMuted: '#FFFFFF14',
  border: '#FFFFFF1F',
  borderStrong: '#6B7280',
  text: '#F0F2F5',
  textSecondary: '#9CA3AF',
  accent: '#7BA1F5',
  accentFill: '#3A69DB',
  success: '#5CC27A',
  warning: '#F08A68',
  reward: '#E3BC4A',
  star: '#E3BC4A',
  inverseSurface: '#F0F2F5',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...sharedColors,
  background: '#F3F4F7',
  surface: '#FFFFFF',
  surfaceRaised: '#FFFFFF',
  surfaceMuted: '#11182714',
  border: '#0000001A',
  borderStrong: '#838A97',
  text: '#111827',
  textSecondary: '#596170',
  accent: '#2F5FCC',
  accentFill: '#2F5FCC',
  success: '#256B2A',
  warning: '#A84020',
  reward: '#7D5C00',
  star: '#B58500',
  inverseSurface: '#171B24',
};

export const colorsByScheme: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: lightColors,
};

export const toneColorNames = {
  neutral: 'textSecondary',
  accent: 'accent',
  success: 'success',
  warning: 'warning',
  reward: 'reward',
} as const satisfies Record<Tone, ColorName>;

/** Returns `hexColor` (`#RRGGBB`) with `opacity` (0–1) as its alpha channel. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
