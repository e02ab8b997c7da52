import { listReminders, readDelivery } from '@/services/reminders';

import { useCommand } from '../useCommand';
import { useRead } from '../useRead';
import { keys } from './keys';

export const useReminders = () => useRead(keys.reminders, listReminders);

export const useDelivery = () => useRead(keys.delivery, readDelivery);

/** Asks to send notifications. It never rejects, and `useDelivery` gives the answer. */
export const useAskPermission = () =>
  useCommand(({ device }) => device.notificationAccess.ask()).run;
