import { readJournalSize } from '@/services/backup/journalSize';
import { useRead } from '@/store/useRead';

/** Undefined until it has been read. Nothing waits for it. */
export const useJournalSize = () => useRead(['journalSize'], readJournalSize).data;
