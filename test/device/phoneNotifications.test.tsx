import {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

import { phoneNotifications } from '@/device/notifications/phoneNotifications';
import { listenInBackground } from '@/device/notifications/phoneShade';

import { HOUR, MINUTE } from '../support/testPhone';
import { MORNING } from '../reminders/support';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'America/New_York', uses24hourClock: true }],
  getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',' }],
}));

// notifee's own JavaScript runs, validators and all. Only its native module is replaced.
jest.mock('@notifee/react-native', () => {
  const { AppRegistry: registry, NativeModules: modules } = require('react-native');
  modules.NotifeeApiModule = new Proxy(
    { ANDROID_API_LEVEL: 36 },
    { get: (known, name) => (known[name] ??= jest.fn(() => Promise.resolve())) },
  );
  registry.headlessTasks = {};
  jest
    .spyOn(registry, 'registerHeadlessTask')
    .mockImplementation((name: string, task) => (registry.headlessTasks[name] = task));
  return jest.requireActual('@notifee/react-native');
});

const EVENT = 'app.notifee.notification-event';
const NOW = Date.parse('2027-01-07T09:00-05:00');
const native = NativeModules.NotifeeApiModule;
const { alerts, reminders, notificationAccess, sessionNotifier, shade } = phoneNotifications;
const morning = { ...MORNING, notificationIds: [] };

const setAccess = (authorizationStatus: AuthorizationStatus, alarm: AndroidNotificationSetting) =>
  native.getNotificationSettings.mockResolvedValue({ authorizationStatus, android: { alarm } });

beforeEach(() => {
  jest.clearAllMocks();
  jest.setSystemTime(NOW);
  setAccess(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting.ENABLED);
});

describe('the scheduler', () => {
  test('acceptance check 11: 08:30 on weekdays gives notifee a weekly trigger for each', async () => {
    const ids = await reminders.schedule(morning);

    expect(native.createChannel.mock.calls).toMatchObject([
      [{ id: 'reminders', importance: AndroidImportance.HIGH }],
    ]);
    expect(new Set(ids).size).toBe(5);
    expect(native.createTriggerNotification.mock.calls).toMatchObject(
      ['11', '12', '13', '14', '08'].map((day, index) => [
        {
          id: ids[index],
          title: 'Morning checklist',
          data: { opens: 'home' },
          android: {
            channelId: 'reminders',
            smallIcon: 'ic_notification',
            pressAction: { launchActivity: 'default' },
          },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Date.parse(`2027-01-${day}T08:30-05:00`),
          repeatFrequency: RepeatFrequency.WEEKLY,
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      ]),
    );
  });

  test.each([
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
    ['NOT_SUPPORTED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ] as const)('with the exact-alarm setting %s, it uses %s', async (setting, type) => {
    setAccess(AuthorizationStatus.AUTHORIZED, AndroidNotificationSetting[setting]);
    await reminders.schedule(morning);
    expect(native.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({
      type: AlarmType[type],
    });
  });

  test('a label is not read as HTML', async () => {
    await reminders.schedule({ ...morning, label: '<b>P&L' });
    expect(native.createTriggerNotification.mock.lastCall[0].title).toBe('&#60;b&#62;P&#38;L');
  });

  test('it cancels only the ids that it is given', async () => {
    await reminders.cancel(['one', 'two']);

    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['one', 'two']);
    expect(native.cancelAllNotifications).not.toHaveBeenCalled();
  });

  test.each([
    ['AUTHORIZED', false, 'granted'],
    ['AUTHORIZED', true, 'denied'],
    ['DENIED', false, 'denied'],
  ] as const)('%s, with the channel blocked: %s, is %s', async (status, isBlocked, expected) => {
    setAccess(AuthorizationStatus[status], AndroidNotificationSetting.ENABLED);
    native.isChannelBlocked.mockResolvedValue(isBlocked);
    expect(await reminders.permissionStatus()).toBe(expected);
  });

  test('a weekday that Android refuses is reported, and stops no other', async () => {
    native.createTriggerNotification.mockRejectedValueOnce(new Error('Maximum limit of alarms'));

    await expect(reminders.schedule(morning)).rejects.toThrow('Maximum limit');
    expect(native.createTriggerNotification).toHaveBeenCalledTimes(5);
  });

  test('what it set is listed as waiting', async () => {
    const [id] = await reminders.schedule({ ...morning, weekdays: [5] });
    const [notification, trigger] = native.createTriggerNotification.mock.lastCall;
    native.getTriggerNotifications.mockResolvedValue([{ notification, trigger }]);

    expect(await shade.waitingTriggers()).toEqual([
      { id, at: NOW + 23.5 * HOUR, title: 'Morning checklist' },
    ]);
  });
});

describe('the session notice', () => {
  const NOTICE = { title: '1 / 3 trades', body: 'Open', endsAt: NOW + HOUR };

  test('is quiet and ongoing, and times out at the reset unless it is hidden first', async () => {
    await sessionNotifier.show(NOTICE);
    await sessionNotifier.hide();

    const [notice] = native.displayNotification.mock.lastCall;
    expect(notice).toMatchObject({
      title: '1 / 3 trades',
      data: { opens: 'logTrade' },
      android: { ongoing: true, autoCancel: false, timeoutAfter: HOUR },
    });
    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: notice.android.channelId, importance: AndroidImportance.LOW },
    ]);
    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([notice.id]);
  });

  test('can be set to come later, as quietly, with a countdown to its end', async () => {
    await alerts.schedule({ ...NOTICE, kind: 'notice', at: NOW + 15 * MINUTE });

    expect(native.createChannel.mock.lastCall).toMatchObject([{ id: 'session' }]);
    expect(native.createTriggerNotification.mock.lastCall[0]).toMatchObject({
      data: { opens: 'logTrade' },
      android: {
        channelId: 'session',
        ongoing: true,
        showChronometer: true,
        chronometerDirection: 'down',
        timestamp: NOTICE.endsAt,
        timeoutAfter: 45 * MINUTE,
      },
    });
  });

  test('can be read back while it is in the shade', async () => {
    native.getDisplayedNotifications.mockResolvedValue([{ id: 'shown', notification: NOTICE }]);
    expect(await shade.readShown('shown')).toEqual({ title: '1 / 3 trades', body: 'Open' });
    expect(await shade.readShown('gone')).toBeNull();
  });

  test('rejects when Android fails to show it', async () => {
    native.displayNotification.mockRejectedValueOnce(new Error('No valid small icon'));
    await expect(sessionNotifier.show(NOTICE)).rejects.toThrow('No valid small icon');
  });
});

describe('an alert', () => {
  const ALERT = {
    kind: 'reset',
    title: 'Soon',
    body: 'P&L',
    at: NOW + 50 * MINUTE,
    endsAt: NOW + HOUR,
  };

  test('sounds once at its time, times out at its end, and can be cancelled', async () => {
    await alerts.schedule(ALERT);
    const [alert, trigger] = native.createTriggerNotification.mock.lastCall;
    await alerts.cancel([alert.id]);

    expect(alert).toMatchObject({ body: 'P&#38;L', android: { timeoutAfter: 10 * MINUTE } });
    expect(trigger).toMatchObject({ timestamp: ALERT.at, repeatFrequency: RepeatFrequency.NONE });
    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: alert.android.channelId, importance: AndroidImportance.HIGH },
    ]);
    expect(native.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual([alert.id]);
  });

  test('is still set, though not exactly, when both permissions are refused', async () => {
    setAccess(AuthorizationStatus.DENIED, AndroidNotificationSetting.DISABLED);
    await alerts.schedule(ALERT);

    expect(await notificationAccess.read()).toEqual({ notifications: false, exactAlarms: false });
    expect(native.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  test('whose time has come is refused before it reaches Android', async () => {
    await expect(alerts.schedule({ ...ALERT, at: NOW })).rejects.toThrow('future');
    expect(native.createTriggerNotification).not.toHaveBeenCalled();
  });
});

test('what is shown is listed, and can be dismissed without its trigger', async () => {
  const ONLY_DISPLAYED = 1;
  native.getDisplayedNotifications.mockResolvedValue([{ id: 'one' }, {}]);

  await shade.dismiss(await shade.shownIds());

  expect(native.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
    ['one'],
    ONLY_DISPLAYED,
    undefined,
  );
});

describe('events', () => {
  const inFront = (event: object) => DeviceEventEmitter.emit(EVENT, event);
  const behind = (event: object) => AppRegistry['headlessTasks'][EVENT]()(event);
  const press = (opens: string) => ({
    type: EventType.PRESS,
    detail: { notification: { data: { opens } } },
  });
  const about = (type: EventType, id: string) => ({ type, detail: { notification: { id } } });

  test('taps reach the screens from in front and from behind, until they stop listening', async () => {
    const listener = { onTap: jest.fn(), onReminderShown: jest.fn() };
    listenInBackground(jest.fn());
    const stop = shade.listen(listener);

    inFront(press('home'));
    inFront(about(EventType.DELIVERED, 'reminder:morning:5'));
    await behind(press('logTrade'));
    stop();
    inFront(press('home'));
    await behind(press('home'));

    expect(listener.onTap.mock.calls).toEqual([['home'], ['logTrade']]);
    expect(listener.onReminderShown.mock.calls).toEqual([['reminder:morning:5']]);
  });

  test('only a shown alarm starts work in the background, so that work cannot start itself', async () => {
    const work = jest.fn();
    listenInBackground(work);

    await behind(about(EventType.DELIVERED, 'reminder:morning:5'));
    await behind(about(EventType.TRIGGER_NOTIFICATION_CREATED, 'reminder:morning:5'));
    await behind(about(EventType.DELIVERED, 'session'));
    await behind(about(EventType.DELIVERED, 'alert:reset:1'));

    expect(work.mock.calls).toEqual([['reminder:morning:5'], ['alert:reset:1']]);
  });

  test('the tap that started the app is known', async () => {
    native.getInitialNotification
      .mockResolvedValueOnce(press('logTrade').detail)
      .mockResolvedValueOnce(null);
    expect([await shade.openingTap(), await shade.openingTap()]).toEqual(['logTrade', null]);
  });
});

test('permission is asked of Android, and its pages are the app’s own', async () => {
  native.requestPermission.mockResolvedValue({});

  await notificationAccess.ask();
  await notificationAccess.openNotificationSettings();
  await notificationAccess.openAlarmSettings();

  expect(native.requestPermission).toHaveBeenCalledTimes(1);
  expect(native.openNotificationSettings).toHaveBeenCalledWith(null);
  expect(native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
});
