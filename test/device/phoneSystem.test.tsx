import { Platform, Share } from 'react-native';

import { phoneSystem } from '@/device/system/phoneSystem';

test('the build names the make and the Android version, and not the serial number', () => {
  const constants = {
    Manufacturer: 'Google',
    Model: 'Pixel 8',
    Release: '15',
    Version: 35,
    Serial: 'A1',
  };
  const read = jest.spyOn(Platform, 'constants', 'get').mockReturnValue(constants as never);
  expect(phoneSystem.readBuild()).toEqual({ make: 'Google Pixel 8', android: '15 (API 35)' });
  read.mockRestore();
});

test('sharing hands the text to the system, and rejects if that fails', async () => {
  const share = jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));
  await expect(phoneSystem.share('Report')).rejects.toThrow('No activity');
  expect(share).toHaveBeenCalledWith({ message: 'Report' });
});
