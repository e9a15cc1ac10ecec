import type { TextStyle } from 'react-native';

const ALWAYS = {
  fieldBorder: '#8791A3',
  onNavy: '#FFFFFF',
  onNavyMuted: '#B4C0D6',
  navyLine: '#35486E',
  brass: '#D9B56C',
  onBrass: '#0E1B33',
  badge: '#B42318',
  onBadge: '#FFFFFF',
  // A signature is stored as drawn, so its paper stays white at night.
  paper: '#FFFFFF',
  paperInk: '#111827',
  paperMuted: '#566072',
  paperLine: '#E1E5EB',
  paperLink: '#0B5FD9',
  black: '#000000',
  white: '#FFFFFF',
};

export const DAY = {
  ...ALWAYS,
  ground: '#F4F6F9',
  card: '#FFFFFF',
  ink: '#111827',
  muted: '#566072',
  line: '#E1E5EB',
  primary: '#0B5FD9',
  onPrimary: '#FFFFFF',
  primaryTint: '#E7F0FE',
  navy: '#0E1B33',
  good: '#146C3A',
  goodTint: '#E2F5E9',
  caution: '#8A4B00',
  cautionTint: '#FFF1DB',
  bad: '#B42318',
  badTint: '#FDE9E7',
};

export type Palette = typeof DAY;
export type ColorName = keyof Palette;

export const NIGHT: Palette = {
  ...ALWAYS,
  ground: '#0A101C',
  card: '#151E2F',
  ink: '#F3F5F9',
  muted: '#A3AEC2',
  line: '#263248',
  primary: '#7DB1FF',
  onPrimary: '#06142B',
  primaryTint: '#182C4D',
  navy: '#1A2B4D',
  good: '#6FD69A',
  goodTint: '#12301F',
  caution: '#F5BE6B',
  cautionTint: '#38280E',
  bad: '#FF9A90',
  badTint: '#3D1714',
};

export const TONES = {
  info: { text: 'primary', fill: 'primaryTint' },
  good: { text: 'good', fill: 'goodTint' },
  caution: { text: 'caution', fill: 'cautionTint' },
  bad: { text: 'bad', fill: 'badTint' },
  brass: { text: 'onBrass', fill: 'brass' },
  slate: { text: 'onNavy', fill: 'navyLine' },
  neutral: { text: 'ink', fill: 'line' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;
export type Tone = keyof typeof TONES;

export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
) => ({ fontFamily, fontSize, lineHeight, letterSpacing }) satisfies TextStyle;

export const TYPE = {
  display: face(FONTS.bold, 40, 46, -1),
  title: face(FONTS.bold, 30, 36, -0.6),
  heading: face(FONTS.bold, 22, 28, -0.3),
  lead: face(FONTS.semiBold, 18, 24),
  strong: face(FONTS.semiBold, 16, 22),
  body: face(FONTS.regular, 16, 22),
  caption: face(FONTS.medium, 14, 20),
  secondary: face(FONTS.regular, 14, 20),
  label: face(FONTS.semiBold, 13, 18),
  count: face(FONTS.bold, 12, 16),
};
export type TypeName = keyof typeof TYPE;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = {
  field: 12,
  button: 14,
  card: 16,
  sheet: 24,
  round: 999,
};

export const SIZE = { touch: 48, mainButton: 56 };
