import { afterAlarm } from '@/services/afterAlarm';
import { createRunner } from '@/services/runner';

import { DAWNLATCH } from '../../test/phone/apps';
import type { Phone } from '../../test/phone/phone';

/**
 * Does what index.js does on a phone: an alarm starts the app if it must, with no screens until it
 * is opened. Gives a function that says whether the running app has screens.
 */
export function wakeOnAlarms(phone: Phone): () => boolean {
  let unopened: ReturnType<Phone['app']>;

  phone.notifications.listenInBackground((id) => {
    const { host } = phone.app() ?? (unopened = phone.startApp());
    void afterAlarm(createRunner(host), id);
  });
  phone.events.on('change', () => {
    if (phone.showing(DAWNLATCH)) unopened = undefined;
  });
  // Screens that start after the process miss the event, and ask the activity for its link.
  phone.events.on('link', (link) => void (phone.startApp().link = link));

  return () => phone.app() !== unopened;
}
