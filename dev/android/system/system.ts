import { createPhone } from '../../../test/phone/phone';
import { createDisk } from './disk';
import { createNotifications } from './notifications';
import { createPicker } from './picker';

export const ZONE = 'America/New_York';
const THURSDAY_MORNING = Date.parse('2027-01-07T09:00-05:00');

/**
 * All that outlives the app's process. The simulated phone replaces src/device, which runs here,
 * so what lies beneath the file and notification libraries is added to it.
 */
export async function createSystem() {
  const phone = await createPhone({ zone: ZONE, start: THURSDAY_MORNING });
  const disk = createDisk(phone.now, phone.service.files);

  return {
    phone,
    disk,
    picker: createPicker(disk),
    notifications: createNotifications(phone),
    running() {
      const app = phone.app();
      if (!app) throw new Error('The app is not running.');
      return app;
    },
  };
}

export type System = Awaited<ReturnType<typeof createSystem>>;
