import type { TextProps } from 'react-native';

import {
  FIGURE_SPACING,
  isDisplay,
  largestScale,
  type TextVariant,
  typography,
} from './typography';
import { useWindow } from './useWindow';

// `beside` is the gutters and a card's padding, and in a row its thumbnail. `ems` is a character's
// width, averaged over tabular digits and the marks between them.
const HEADLINE = { beside: 92, ems: 0.55, spacing: FIGURE_SPACING };
const IN_A_ROW = { beside: 140, ems: 0.6, spacing: 0 };

/** Text props that shrink a figure just enough to keep it on one line. Most need none. */
export function useFigureFit(figure: string, variant: TextVariant): TextProps {
  const { width, fontScale } = useWindow();
  const face = typography[variant];
  const { beside, ems, spacing } = isDisplay(variant) ? HEADLINE : IN_A_ROW;
  const wanted = face.fontSize * Math.min(fontScale, largestScale[variant] ?? Infinity);
  const fontSize = Math.floor(((width - beside) / figure.length - spacing) / ems);
  return fontSize < wanted ? { allowFontScaling: false, style: { fontSize } } : {};
}
