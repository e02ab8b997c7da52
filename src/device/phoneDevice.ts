import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { phoneBlocker } from './blocker/phoneBlocker';
import type { Device } from './device';
import { phoneClock } from './phoneClock';

export const phoneDevice: Device = {
  clock: phoneClock,
  blocker: phoneBlocker,
  flags: AsyncStorage,
  haptics: {
    light: () => void impactAsync(ImpactFeedbackStyle.Light),
    firm: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  },
};
