import { memo } from 'react';

import { CheckCard } from '@/components/CheckRow';

interface Props {
  itemKey: string;
  title: string;
  checked: boolean;
  onTick: (key: string, checked: boolean) => unknown;
}

/** Memoised, so that a tick draws one card however many rules there are. */
export const ChecklistCard = memo(function ChecklistCard({ itemKey, onTick, ...card }: Props) {
  return <CheckCard {...card} onChange={(checked) => onTick(itemKey, checked)} />;
});
