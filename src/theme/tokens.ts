export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { control: 12, card: 16, feature: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 70,
  maxContentWidth: 640,
} as const;

export const shadows = {
  card: '0px 1px 3px rgba(20, 20, 31, 0.05)',
  floating: '0px 6px 20px rgba(20, 20, 31, 0.14)',
} as const;

export const MOTION_DURATION_MS = 200;

// Android selects a weight by family name and ignores fontWeight for these fonts.
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

export const typography = {
  display: { fontSize: 32, lineHeight: 42, fontFamily: fontFamilies.bold },
  title: { fontSize: 24, lineHeight: 32, fontFamily: fontFamilies.bold },
  heading: { fontSize: 18, lineHeight: 26, fontFamily: fontFamilies.bold },
  question: { fontSize: 18, lineHeight: 28, fontFamily: fontFamilies.medium },
  subheading: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  bodySmall: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
} as const;
export type TextVariant = keyof typeof typography;
