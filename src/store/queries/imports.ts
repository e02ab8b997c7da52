import { readLastImport } from '@/services/import/undoImport';

import { useRead } from '../useRead';
import { keys } from './keys';

export const useLastImport = () => useRead(keys.lastImport, readLastImport);
