import { clear, createStore, getMany } from 'idb-keyval';

import type { Phone } from '../../test/phone/phone';

const SAVE_DELAY_MS = 100;

const store = createStore('dawnlatch-preview', 'phone');

export async function loadSaved() {
  const [stored, database, savedAt] = await getMany(['stored', 'database', 'savedAt'], store);
  return stored && { stored, database, savedAt: savedAt as number };
}

/** Saves the phone shortly after each change. Returns a function that stops, and erases it. */
export function keepSaving(phone: Phone) {
  let timer: number | undefined;
  let savedWrites: number | undefined;

  function cancel() {
    clearTimeout(timer);
    timer = undefined;
  }

  function save() {
    if (timer === undefined) return;
    cancel();
    // The transaction's end is a change too.
    if (phone.database.inTransaction()) return;
    const entries: [string, unknown][] = [
      ['stored', phone.stored],
      ['savedAt', Date.now()],
    ];
    if (savedWrites !== phone.database.writeCount()) {
      savedWrites = phone.database.writeCount();
      entries.push(['database', phone.database.export()]);
    }
    store('readwrite', (records) => {
      for (const [key, value] of entries) records.put(value, key);
      // Left to commit by itself, it is lost if the page unloads first.
      records.transaction.commit();
    });
  }

  const schedule = () => void (timer ??= window.setTimeout(save, SAVE_DELAY_MS));
  phone.events.on('change', schedule);
  addEventListener('beforeunload', save);

  return () => {
    phone.events.off('change', schedule);
    cancel();
    return clear(store);
  };
}
