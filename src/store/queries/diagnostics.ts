import { readDiagnostics } from '@/services/diagnostics';

import { useAppStore } from '../appStore';
import { useRead } from '../useRead';
import { keys } from './keys';

export function useDiagnostics() {
  const { overviewStore } = useAppStore();
  return useRead(keys.diagnostics, (runner) =>
    readDiagnostics(runner, overviewStore.getState().overview?.session?.ledger.apps ?? []),
  );
}
