import { useWindow } from './useWindow';

const USUAL_PHONE = 370;
const NARROWEST_FOR_ROWS = 280;
const ROW_WITHOUT_FIGURE = 235;
const DIGIT = 9;
const FEW_LINES = 480;

/** The screen's width, as it would be if its text were of the usual size. */
function useRoom() {
  const { width, fontScale } = useWindow();
  return width / fontScale;
}

/** True on a small phone, or with enlarged text. */
export const useNarrow = () => useRoom() < USUAL_PHONE;

/**
 * True when what sits side by side should stack: the text is large for the screen, or the `figure`
 * at the end of the row is long.
 */
export const useCramped = (figure = '') =>
  useRoom() < Math.max(NARROWEST_FOR_ROWS, ROW_WITHOUT_FIGURE + figure.length * DIGIT);

/** True when few lines fit: large text on a small phone, or the largest on any. */
export function useShort(neededHeight = FEW_LINES) {
  const { height, fontScale } = useWindow();
  return height / fontScale < neededHeight;
}
