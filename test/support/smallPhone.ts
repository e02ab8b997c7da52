import { act } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

/** Runs each test of a file or a `describe` on a phone 320 wide, with text at this size. */
export function onSmallPhone(fontScale: number) {
  const window = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: { ...window, width: 320, fontScale } }));
  afterEach(() => act(async () => Dimensions.set({ window })));
}
