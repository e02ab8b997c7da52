import { Platform, type PlatformAndroidStatic, Share } from 'react-native';

import type { PhoneSystem } from './systemDevice';

export const phoneSystem: PhoneSystem = {
  readBuild() {
    const { Manufacturer, Model, Release, Version } = (Platform as PlatformAndroidStatic).constants;
    return { make: `${Manufacturer} ${Model}`, android: `${Release} (API ${Version})` };
  },

  share: async (message) => void (await Share.share({ message })),
};
