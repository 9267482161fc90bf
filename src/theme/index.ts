import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0D614E',
  primaryTint5: '#F1F6F3',
  primaryTint10: '#E7EFED',
  primaryTint14: '#DDE9E6',
  primaryTint20: '#CFDFDC',
  mint: '#9CD3BF',
  iconTile: '#E8F3F1',

  page: '#FDFDFB',
  card: '#FFFFFF',
  cardBorder: '#E6ECEF',
  controlBorder: '#E2E8F0',
  controlOutline: '#7C8BA1',
  field: '#F1F5F9',
  track: '#E9EEF2',
  scrim: 'rgba(15, 23, 42, 0.45)',
  transparent: 'transparent',

  text: '#0F172A',
  body: '#334155',
  secondary: '#475569',
  /** Reaches 4.5:1 on white only. */
  hint: '#64748B',

  white: '#FFFFFF',
  onGreen: '#DDF3EB',
  /** A translucent surface on a green panel. */
  glass: 'rgba(255, 255, 255, 0.12)',
  glassStrong: 'rgba(255, 255, 255, 0.22)',

  gold: '#D4A84B',
  onGold: '#1A2E28',
  goldOnGreen: '#F6D365',

  night: '#04201A',
  nightGlow: '#1F7259',
  parchment: '#F7F1E6',
  parchmentBorder: '#DDD0BA',
  /** The background of the illustrations. */
  cream: '#FDF6EA',

  danger: '#B91C1C',
} as const;

export const gradients = {
  button: [colors.primary, '#117A64'],
  hero: ['#0B7358', colors.primary, '#0A4F40'],
  parchment: [colors.parchment, '#EFE6D8'],
  mint: ['#E6F8F2', colors.page],
} as const;

/** A colour family: `text` on `fill` reaches 4.5:1, and `mark` is for graphics. */
export interface Tone {
  mark: string;
  fill: string;
  border: string;
  text: string;
}

export const tones = {
  primary: {
    mark: colors.primary,
    fill: colors.iconTile,
    border: colors.primaryTint20,
    text: colors.primary,
  },
  neutral: {
    mark: colors.hint,
    fill: colors.field,
    border: colors.controlBorder,
    text: colors.secondary,
  },
  onGreen: {
    mark: colors.white,
    fill: colors.glass,
    border: colors.glassStrong,
    text: colors.white,
  },
  danger: {
    mark: colors.danger,
    fill: '#FEF2F2',
    border: '#F9CFCF',
    text: colors.danger,
  },
  warning: {
    mark: '#D98A0B',
    fill: '#FFF6E0',
    border: '#F3DCA4',
    text: '#92400E',
  },
  coins: {
    mark: colors.gold,
    fill: '#FFF1CC',
    border: '#F3DCA4',
    text: '#7A4A00',
  },
  streak: {
    mark: '#E06A2B',
    fill: '#FFEADF',
    border: '#F8CDB6',
    text: '#A33508',
  },

  usual: {
    mark: '#15803D',
    fill: '#E9F8EF',
    border: '#BFE5CD',
    text: '#166534',
  },
  slightlyOff: {
    mark: '#D98A0B',
    fill: '#FFF6E0',
    border: '#F3DCA4',
    text: '#92400E',
  },
  quiteOff: {
    mark: '#D1483B',
    fill: '#FDEEEC',
    border: '#F6CBC6',
    text: '#B91C1C',
  },

  menstruation: {
    mark: '#BE185D',
    fill: '#FCE7F3',
    border: '#F5C2DC',
    text: '#9D174D',
  },
  follicular: {
    mark: '#3D8B6E',
    fill: '#E7F4EE',
    border: '#BFDFD0',
    text: '#2F6B4F',
  },
  ovulation: {
    mark: '#E89A3C',
    fill: '#FFE8C7',
    border: '#F5CF98',
    text: '#8A4B0C',
  },
  luteal: {
    mark: '#6D7FCC',
    fill: '#E9ECFA',
    border: '#CCD3F0',
    text: '#3F4C94',
  },

  vata: {
    mark: '#3D8B6E',
    fill: '#E7F4EE',
    border: '#BFDFD0',
    text: '#2F6B4F',
  },
  pitta: {
    mark: '#E89A3C',
    fill: '#FFF3E5',
    border: '#F5CF98',
    text: '#9A5410',
  },
  kapha: {
    mark: '#4A7DB5',
    fill: '#E8F0F8',
    border: '#C3D7EB',
    text: '#35618F',
  },
} as const satisfies Record<string, Tone>;

export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
} as const;

/** Line heights stay near 1.5, or Hindi vowel signs are clipped. */
export const typography = {
  caption: {
    fontFamily: fonts.regular,
    fontSize: 12,
    lineHeight: 18,
    color: colors.secondary,
  },
  small: {
    fontFamily: fonts.regular,
    fontSize: 13,
    lineHeight: 20,
    color: colors.secondary,
  },
  body: {
    fontFamily: fonts.regular,
    fontSize: 14,
    lineHeight: 22,
    color: colors.body,
  },
  cardTitle: {
    fontFamily: fonts.semiBold,
    fontSize: 15,
    lineHeight: 23,
    color: colors.text,
  },
  section: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 26,
    color: colors.text,
  },
  title: {
    fontFamily: fonts.semiBold,
    fontSize: 20,
    lineHeight: 30,
    color: colors.text,
  },
  page: {
    fontFamily: fonts.semiBold,
    fontSize: 22,
    lineHeight: 33,
    color: colors.text,
  },
  hero: {
    fontFamily: fonts.semiBold,
    fontSize: 30,
    lineHeight: 43,
    color: colors.text,
  },
} as const satisfies Record<string, TextStyle>;

export const radii = {
  tile: 12,
  button: 14,
  card: 18,
  hero: 22,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  /** A narrower phone gets a tighter layout. */
  minRegularWidth: 360,
  cardGap: 12,
  cardPadding: 16,
  button: 52,
  touchTarget: 44,
  /** The tab bar, its margin and the raised part of its centre disc. */
  tabBarClearance: 108,
  tabDisc: 60,
} as const;

export const shadows = {
  card: '0 8px 24px rgba(13, 97, 78, 0.10)',
  floating: '0 6px 20px rgba(13, 97, 78, 0.18)',
  marker: '0 1px 4px rgba(15, 23, 42, 0.25)',
} as const;

export const motion = {
  fillMs: 700,
  rowDelayMs: 45,
  pressedScale: 0.97,
} as const;
