import { createPreferencesStore } from '@/store/preferences';

import { testPhone } from '../support/testPhone';

test('a preference that cannot be stored holds for this run, and rejects nothing', async () => {
  const phone = await testPhone();
  const preferences = createPreferencesStore(phone.openApp().device.flags);
  void phone.faults.inject({ kind: 'flags', effect: 'fail' });

  await preferences.setState({ appearance: 'dark' });

  expect(preferences.getState().appearance).toBe('dark');
});
