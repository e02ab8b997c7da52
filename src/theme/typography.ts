import type { TextStyle } from 'react-native';

/** Each weight is a family of its own: given a `fontWeight` too, Android picks the system font. */
export const fonts = {
  display: 'Outfit-SemiBold',
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  figure: face(fonts.display, 48, 56, -0.5),
  display: face(fonts.display, 40, 46, -0.8),
  title: face(fonts.display, 28, 34, -0.4),
  heading: face(fonts.display, 20, 26),
  lead: face(fonts.regular, 16, 24),
  body: face(fonts.regular, 15, 22),
  bodyMedium: face(fonts.medium, 15, 21),
  bodyStrong: face(fonts.semiBold, 15, 21),
  control: face(fonts.medium, 14, 20),
  controlStrong: face(fonts.semiBold, 14, 20),
  caption: face(fonts.regular, 13, 18),
  captionMedium: face(fonts.medium, 13, 18),
  captionStrong: face(fonts.semiBold, 13, 18),
  badge: face(fonts.semiBold, 12, 16),
  micro: face(fonts.medium, 11, 14),
  microStrong: face(fonts.semiBold, 11, 14),
  eyebrow: { ...face(fonts.semiBold, 11, 16, 1), textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Type that is already large grows less with the phone's text size, so that it still fits. */
export const largestScale: Partial<Record<TextVariant, number>> = {
  figure: 1.15,
  display: 1.15,
  title: 1.3,
};

/** The letter spacing of tabular digits in the display face, whose zeros touch at its own. */
export const FIGURE_SPACING = 0.4;

export const isDisplay = (variant: TextVariant): boolean =>
  typography[variant].fontFamily === fonts.display;
