import { testLock } from '@/services/lockTest';
import { useCommand } from '@/store/useCommand';

/** `LockTestVerdict` ends the test and tells its result. */
export const useLockTest = () => useCommand(testLock, { ifFailed: 'The test did not start.' });
