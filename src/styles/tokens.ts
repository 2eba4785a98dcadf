export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  page: 20,
  xl: 24,
  xxl: 32,
} as const;
export const radius = {
  field: 10,
  card: 12,
  band: 16,
  sheet: 20,
  round: 999,
} as const;

export const TOUCH_TARGET = 44;
/** On a tablet, content keeps to a readable column. */
export const COLUMN_WIDTH = 680;
export const MAX_FONT_SCALE = 2;

/** One family per weight, which is how Android finds a bundled font. */
export const fonts = {
  light: 'Geist-Light',
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
} as const;

export const typeScale = {
  figure: {
    fontSize: 40,
    lineHeight: 48,
    fontFamily: fonts.light,
    letterSpacing: -1,
  },
  title: {
    fontSize: 24,
    lineHeight: 30,
    fontFamily: fonts.regular,
    letterSpacing: -0.3,
  },
  heading: {fontSize: 18, lineHeight: 24, fontFamily: fonts.medium},
  cardTitle: {fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold},
  body: {fontSize: 16, lineHeight: 22, fontFamily: fonts.regular},
  label: {fontSize: 15, lineHeight: 20, fontFamily: fonts.regular},
  small: {fontSize: 13, lineHeight: 18, fontFamily: fonts.regular},
  caption: {fontSize: 12, lineHeight: 16, fontFamily: fonts.regular},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: fonts.medium,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const;
