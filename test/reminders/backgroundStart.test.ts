import * as database from '@/db/sqlite/openRepository';

import { DAY, testPhone } from '../support/testPhone';
import { addReminder, allowEverything, timesSet } from './support';

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('@/App', () => ({}));

test('index.js asks nothing of the phone as it loads, and resets the triggers when one goes off', async () => {
  const phone = await testPhone({ start: '2027-03-07T12:00-05:00' });
  allowEverything(phone);
  await addReminder(phone, { weekdays: [1] });
  phone.kill();

  const { device, databaseName } = phone.openApp();
  const { openRepository } = database;
  const tasks: Promise<void>[] = [];
  jest
    .spyOn(database, 'openRepository')
    .mockImplementation((_name, hooks) => openRepository(databaseName, hooks));
  jest.doMock('@/device/phoneDevice', () => ({ phoneDevice: device }));
  jest.doMock('@/device/notifications/phoneShade', () => ({
    listenInBackground: (task: (id: string) => Promise<void>) =>
      phone.notifications.listenInBackground((id) => tasks.push(task(id))),
  }));

  const calls = phone.faults.record();
  jest.requireActual('../../index');
  await new Promise(setImmediate);
  expect(calls).toEqual([]);
  expect(database.openRepository).not.toHaveBeenCalled();

  phone.wait(DAY);
  expect(timesSet(phone)).toEqual(['Mon 15 Mar 09:30']);
  await Promise.all(tasks);
  expect(timesSet(phone)).toEqual(['Mon 15 Mar 08:30']);
});
