import AsyncStorage from '@react-native-async-storage/async-storage';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { phoneBlocker } from './blocker/phoneBlocker';
import type { Device } from './device';
import { phoneDocuments } from './documents/phoneDocuments';
import { phoneNotifications } from './notifications/phoneNotifications';
import { phoneClock } from './phoneClock';
import { phonePictures } from './pictures/phonePictures';
import { phoneSystem } from './system/phoneSystem';
import { phoneStorage } from './storage/phoneStorage';

export const phoneDevice: Device = {
  ...phonePictures,
  ...phoneNotifications,
  clock: phoneClock,
  blocker: phoneBlocker,
  documents: phoneDocuments,
  flags: AsyncStorage,
  system: phoneSystem,
  storage: phoneStorage,
  haptics: {
    light: () => void impactAsync(ImpactFeedbackStyle.Light),
    firm: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  },
};
