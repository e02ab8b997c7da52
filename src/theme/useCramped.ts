import { useWindowDimensions } from 'react-native';

const NARROWEST_FOR_ROWS = 280;

/** True when the text is so large for the screen that what sits beside it should stack. */
export function useCramped() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROWEST_FOR_ROWS;
}
