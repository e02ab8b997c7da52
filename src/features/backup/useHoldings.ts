import { readHoldings } from '@/services/backup/holdings';
import { useRead } from '@/store/useRead';

/** Undefined until it has been read. Nothing waits for it. */
export const useHoldings = () => useRead(['holdings'], readHoldings).data;
