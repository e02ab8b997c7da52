import { listReminders, readDelivery } from '@/services/reminders';
import type { Runner } from '@/services/runner';
import { useCommand } from '@/store/useCommand';
import { useRead } from '@/store/useRead';

export const useReminders = () => useRead(['reminders'], listReminders);

export const useDelivery = () => useRead(['delivery'], readDelivery);

const askPermission = ({ device }: Runner) => device.notificationAccess.ask();

/** Settles whatever the answer, which `useDelivery` then gives. */
export const useAskPermission = () => useCommand(askPermission).run;
