export const brandColors = { gold: '#FFD700', navy: '#1A1A2E', white: '#FFFFFF' };

export const lightColors = {
  background: '#FFFDF7',
  card: '#FFFFFF',
  fill: '#F4F2EA',
  border: '#E8E5DA',
  text: '#14141F',
  textSecondary: '#5F5F6B',
  primary: brandColors.gold,
  onPrimary: '#14141F',
  selected: brandColors.navy,
  onSelected: '#FFFFFF',
  selectedIcon: brandColors.gold,
  feature: brandColors.navy,
  featureFill: '#353547',
  onFeature: '#FFFFFF',
  onFeatureSecondary: '#C4C4D4',
  onFeatureSuccess: '#7BD88F',
  onFeatureError: '#FF8A80',
  accent: '#8A5A00',
  accentTint: '#FFF6C7',
  success: '#1E7B34',
  successTint: '#E5F5E8',
  error: '#C62828',
  errorTint: '#FDEAEA',
  info: '#1565C0',
  infoTint: '#E5F0FC',
  flagged: '#6A3FC8',
  flaggedTint: '#EFE9FC',
  /** Text on a solid success, error, info or flagged fill. */
  onTone: '#FFFFFF',
  alert: '#C62828',
  onAlert: '#FFFFFF',
  scrim: '#14141F8C',
  gradientStart: '#FFF176',
  gradientMiddle: '#FFF9C4',
  transparent: '#00000000',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121212',
  card: '#1E1E1E',
  fill: '#2A2A2A',
  border: '#333333',
  text: '#FFFFFF',
  textSecondary: '#B0B0B0',
  selected: brandColors.gold,
  onSelected: '#14141F',
  selectedIcon: '#14141F',
  feature: '#24243D',
  featureFill: '#3A3A52',
  accent: brandColors.gold,
  accentTint: '#38310C',
  success: '#7BD88F',
  successTint: '#17301D',
  error: '#FF8A80',
  errorTint: '#3A1A1A',
  info: '#8AB9F5',
  infoTint: '#16273D',
  flagged: '#C3ABFA',
  flaggedTint: '#2A2144',
  onTone: '#14141F',
  scrim: '#000000B3',
};

export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'fill' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
  flagged: { foreground: 'flagged', background: 'flaggedTint' },
  alert: { foreground: 'onAlert', background: 'alert' },
  primary: { foreground: 'onPrimary', background: 'primary' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof toneColors;
