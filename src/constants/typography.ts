import type { TextStyle } from 'react-native';

/** Each weight is its own family: `fontWeight` on a loaded family selects the system font on Android. */
export const FONT_FAMILY = {
  serif: 'Fraunces_600SemiBold',
  medium: 'Outfit_500Medium',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  weekday: { fontFamily: FONT_FAMILY.serif, fontSize: 44, lineHeight: 54 },
  screenTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 34, lineHeight: 40 },
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 28, lineHeight: 34 },
  sectionTitle: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 26 },
  prominent: { fontFamily: FONT_FAMILY.semibold, fontSize: 20, lineHeight: 26 },
  action: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  control: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  controlStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  compact: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  caption: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  prose: { fontSize: 16, lineHeight: 24 },
  detail: { fontSize: 14, lineHeight: 20 },
  footnote: { fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** Display sizes scale less, so that one word still fits a 320-point screen. */
export const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  weekday: 1.1,
  screenTitle: 1.4,
  figure: 1.6,
  prominent: 1.6,
};
