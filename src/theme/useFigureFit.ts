import { type TextProps, useWindowDimensions } from 'react-native';

import { fonts, largestScale, type TextVariant, typography } from './typography';

// `beside` is the gutters and a card's padding, and in a row its thumbnail. `ems` is a character's
// width, averaged over tabular digits and the marks between them.
const HEADLINE = { beside: 92, ems: 0.55 };
const IN_A_ROW = { beside: 140, ems: 0.6 };

/** Text props that shrink a figure just enough to keep it on one line. Most need none. */
export function useFigureFit(figure: string, variant: TextVariant): TextProps {
  const { width, fontScale } = useWindowDimensions();
  const face = typography[variant];
  const { beside, ems } = face.fontFamily === fonts.display ? HEADLINE : IN_A_ROW;
  const wanted = face.fontSize * Math.min(fontScale, largestScale[variant] ?? Infinity);
  const fontSize = Math.floor((width - beside) / (figure.length * ems));
  return fontSize < wanted
    ? { allowFontScaling: false, style: { fontSize, letterSpacing: 0 } }
    : {};
}
