import type { TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { control: 12, card: 16, summary: 20, sheet: 24, pill: 999 } as const;
export const SIZES = { touchTarget: 44, input: 50, button: 52, row: 60, floatingButton: 58 } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** Text follows the phone's font size up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const TEXT_STYLES = {
  summary: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, fontVariant: ['tabular-nums'] },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  metric: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 25, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  amount: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21, fontVariant: ['tabular-nums'] },
  control: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
