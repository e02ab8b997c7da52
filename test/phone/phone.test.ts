import { sampleSnapshot } from '../support/sampleSnapshot';
import { HOUR, MINUTE, testPhone } from '../support/testPhone';
import { DAWNLATCH, MESSAGES, METATRADER } from './apps';

async function phoneWith(state: 'open' | 'closed') {
  const phone = await testPhone();
  const { blocker, flags } = phone.openApp().device;
  await blocker.publish(sampleSnapshot(state, phone.clocks()));
  const covered = () => phone.covers().map((cover) => cover.packageId);
  const logged = () => phone.service.readLog().map((entry) => entry.kind);
  return { phone, blocker, flags, covered, logged };
}

afterEach(() => jest.useRealTimers());

test('waiting moves both clocks, and setting the clock moves one', async () => {
  const phone = await testPhone();
  const { wall, elapsed, boot } = phone.clocks();
  phone.wait(HOUR);
  expect(phone.clocks()).toEqual({ wall: wall + HOUR, elapsed: elapsed + HOUR, boot });
  phone.setClock(wall);
  expect(phone.clocks()).toEqual({ wall, elapsed: elapsed + HOUR, boot });
});

test.each([
  ['en-US', { uses24Hour: false, decimalMark: '.', groupMark: ',' }],
  ['de-DE', { uses24Hour: true, decimalMark: ',', groupMark: '.' }],
])('the region follows the locale %s', async (locale, conventions) => {
  const phone = await testPhone({ locale });
  phone.setZone('Asia/Tokyo');
  expect(phone.openApp().device.clock.region()).toMatchObject({
    zone: 'Asia/Tokyo',
    ...conventions,
  });
});

test("the service's timer fires while time passes", async () => {
  const { phone, covered } = await phoneWith('open');
  phone.launch(METATRADER);
  phone.wait(HOUR - 1);
  expect(covered()).toEqual([]);
  phone.wait(1);
  expect(covered()).toEqual([METATRADER]);
});

test('split screen keeps the window, so it is one attempt under a compact cover', async () => {
  const { phone, logged } = await phoneWith('closed');
  phone.launch(METATRADER);
  phone.splitScreen(METATRADER, MESSAGES);
  expect(phone.covers()).toMatchObject([{ packageId: METATRADER, form: 'compact' }]);
  expect(logged()).toEqual(['started', 'attempt']);
});

test('a stalled service covers nothing and logs nothing until it is revived', async () => {
  const { phone, blocker, covered, logged } = await phoneWith('closed');
  phone.stallService();
  phone.launch(METATRADER);
  expect([await blocker.health(), covered()]).toEqual(['stalled', []]);
  phone.reviveService();
  expect([await blocker.health(), covered()]).toEqual(['running', [METATRADER]]);
  phone.switchService(false);
  expect([await blocker.health(), covered()]).toEqual(['off', []]);
  expect(logged()).toEqual(['started', 'stopped', 'started', 'switched_off']);
});

test('a reboot ends the app and restarts the service, which is no switch-off', async () => {
  const { phone, logged } = await phoneWith('closed');
  const { wall, boot } = phone.clocks();
  phone.reboot({ offFor: HOUR });
  expect(phone.clocks()).toEqual({ wall: wall + HOUR, elapsed: 0, boot: boot + 1 });
  expect(phone.app()).toBeUndefined();
  expect(logged()).toEqual(['started', 'started']);
});

test.each([
  ['a reboot', (phone) => phone.reboot()],
  ['its switch', (phone) => phone.switchService(true)],
])('a stalled service that %s starts again logs when it stopped', async (_way, start) => {
  const { phone } = await phoneWith('closed');
  phone.wait(10 * MINUTE);
  const stalledAt = phone.clocks();
  phone.stallService();
  phone.wait(HOUR);
  start(phone);
  expect(phone.service.readLog(1)).toMatchObject([
    { kind: 'stopped', ...stalledAt },
    { kind: 'started' },
  ]);
});

test('a call and a dark screen hand a locked app back with no second attempt', async () => {
  const { phone, covered, logged } = await phoneWith('closed');
  phone.launch(METATRADER);
  phone.switchScreen(false);
  expect(covered()).toEqual([]);
  phone.install('com.example.calls');
  phone.interrupt('com.example.calls');
  phone.endInterruption();
  expect([covered(), logged()]).toEqual([[METATRADER], ['started', 'attempt']]);
});

test('the log prompt names the first visit, and its answer uncovers the app', async () => {
  const { phone, blocker, covered } = await phoneWith('open');
  const words = { title: 'Anything to log?', reason: '{app} at {time}', figure: '', caption: '' };
  const prompt = { after: MINUTE, startedAt: null, startedIn: '', ...words };
  await blocker.publish({ ...sampleSnapshot('open', phone.clocks()), prompt });
  phone.launch(METATRADER);
  phone.goHome();
  phone.wait(MINUTE);
  phone.launch(METATRADER);
  expect(phone.covers()).toMatchObject([
    { isPrompt: true, reason: expect.stringMatching(/^MetaTrader 5 at 9:00\sAM$/) },
  ]);
  phone.answerPrompt();
  expect(covered()).toEqual([]);
});

test('a full disk refuses a publish, and stops no cover', async () => {
  const { phone, blocker, covered, logged } = await phoneWith('closed');
  phone.disk.fillUp();
  await expect(blocker.publish(sampleSnapshot('open', phone.clocks()))).rejects.toThrow('ENOSPC');
  phone.launch(METATRADER);
  expect([covered(), logged()]).toEqual([[METATRADER], ['started']]);
});

test('Back from a settings page returns to the app that opened it', async () => {
  const { phone, blocker } = await phoneWith('open');
  await blocker.openAccessibilitySettings();
  expect([phone.showing(DAWNLATCH), phone.settingsPage()]).toEqual([false, 'accessibility']);
  phone.leave();
  expect(phone.showing(DAWNLATCH)).toBe(true);
});

test("a killed process's calls change nothing, and not even a timeout answers them", async () => {
  const { phone, blocker, flags } = await phoneWith('closed');
  jest.useFakeTimers();
  const answered = jest.fn();
  phone.faults.inject({ name: 'publish', effect: 'kill' });
  blocker.publish(sampleSnapshot('open', phone.clocks())).then(answered, answered);
  flags.setItem('late', 'yes').then(answered, answered);
  await jest.runAllTimersAsync();
  expect(answered).not.toHaveBeenCalled();
  expect(phone.service.lastPublished()?.periods).toMatchObject([{ words: 0 }]);
  expect(await phone.openApp().device.flags.getItem('late')).toBeNull();
});

test('a fault strikes only the nth call of its kind, and the record lists them all', async () => {
  const { phone, blocker, flags } = await phoneWith('open');
  const calls = phone.faults.record();
  phone.faults.inject({ kind: 'bridge', nth: 2, effect: 'fail' });
  await blocker.health();
  await flags.getItem('any');
  await expect(blocker.readClocks()).rejects.toThrow('Simulated failure');
  await blocker.readLog();
  expect(calls.map(({ name }) => name)).toEqual(['health', 'getItem', 'readClocks', 'readLog']);
});

test('a hung call times out, and can still land late', async () => {
  const { phone, blocker } = await phoneWith('closed');
  jest.useFakeTimers();
  phone.faults.inject({ name: 'publish', effect: 'hang' });
  const outcome = blocker.publish(sampleSnapshot('open', phone.clocks())).catch(String);
  await jest.runAllTimersAsync();
  expect(await outcome).toMatch('did not answer');
  expect(phone.service.lastPublished()?.periods).toMatchObject([{ words: 0 }]);
  phone.faults.release();
  await jest.runAllTimersAsync();
  expect(phone.service.lastPublished()?.periods).toMatchObject([{ words: null }]);
});

test('a saved phone carries on with its clock, flags and lock', async () => {
  const { phone, flags } = await phoneWith('closed');
  await flags.setItem('appearance', 'dark');
  phone.wait(HOUR / 2);
  const saved = { stored: structuredClone(phone.stored), database: phone.database.export() };
  const later = await testPhone({ saved });
  expect(later.clocks()).toEqual(phone.clocks());
  expect(await later.openApp().device.flags.getItem('appearance')).toBe('dark');
  later.launch(METATRADER);
  expect(later.covers()).toHaveLength(1);
});
