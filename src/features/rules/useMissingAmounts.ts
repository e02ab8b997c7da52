import { useState } from 'react';

import { readPnl } from '@/domain/forms/tradeForm';
import { needsAmounts } from '@/domain/lock/limits';
import { tradesLackingAmounts } from '@/domain/lock/missingAmounts';
import type { Amount, Limits, Trade } from '@/domain/model';
import { useRegion, useSession } from '@/store/useOverview';

export interface MissingAmount {
  trade: Trade;
  typed: string;
  amount: Amount | null;
  error: string | undefined;
  onChange: (typed: string) => void;
}

/** A field for each of today's trades whose P&L these limits need, and that was logged without. */
export function useMissingAmounts(limits: Limits): MissingAmount[] {
  const ledger = useSession((session) => session.ledger);
  const region = useRegion();
  const [texts, setTexts] = useState<Record<string, string>>({});
  if (!needsAmounts(limits)) return [];

  return tradesLackingAmounts(ledger).map((trade) => {
    const typed = texts[trade.id] ?? '';
    const read = { amount: null, error: 'Enter its P&L.', ...readPnl(typed, trade.result, region) };
    return {
      trade,
      typed,
      amount: read.amount,
      error: read.amount === null ? read.error : undefined,
      onChange: (text) => setTexts((others) => ({ ...others, [trade.id]: text })),
    };
  });
}
