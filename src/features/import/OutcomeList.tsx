import { useState } from 'react';

import { CheckRow } from '@/components/CheckRow';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/Switch';
import type { FileTrade } from '@/domain/import/fileTrade';
import type { Instant, Trade } from '@/domain/model';
import { formatAmount } from '@/domain/money/amount';
import { formatDay } from '@/domain/review/dateWords';
import { formatTime } from '@/domain/time/words';
import { DIRECTION_LOOKS } from '@/features/shared/tradeLooks';
import { marksOf } from '@/features/shared/tradeMarks';
import { useRegion, useSession } from '@/store/useOverview';

import { ListStep } from './ListStep';
import type { ImportOutcome } from './OutcomeRows';
import { type LineMark, TradeLine } from './TradeLine';
import type { Choices, PreviewedFile } from './useImport';
import { withMember } from './withMember';

const WORDS: Record<ImportOutcome, { title: string; explanation: string }> = {
  added: { title: 'New trades', explanation: 'Each goes on the trading day in which it closed.' },
  pairs: {
    title: 'Trades you logged',
    explanation:
      'Each takes the file’s amount and times, unless it has a broker’s. Untick a pair that is two different trades, and both are kept.',
  },
  known: {
    title: 'Already there',
    explanation:
      'These are not added again. Your edits stay, unless the broker has changed the same figure.',
  },
  deleted: {
    title: 'Trades you deleted',
    explanation:
      'You imported these before and then deleted them, so they stay out unless you say otherwise.',
  },
  waiting: {
    title: 'Left for later',
    explanation:
      'Today takes no trades until its checklist is done. Import the same file again afterwards.',
  },
  future: {
    title: 'Dated in the future',
    explanation:
      'These would close after now. The time zone or the order of day and month may be wrong, for the other trades too.',
  },
  unread: {
    title: 'Rows not read',
    explanation:
      'You can import the rest now. If you mend these and import the file again, nothing is doubled.',
  },
};

const UPDATED: LineMark = { label: 'Updated', tone: 'brand' };

const newestFirst = <Item,>(items: Item[]) => [...items].reverse();

interface Props {
  outcome: ImportOutcome;
  file: PreviewedFile;
  /** With the trader's choices, if they changed any. */
  onBack: (choices: Choices | null) => void;
}

export function OutcomeList({ outcome, file: { preview, reading }, onBack }: Props) {
  const region = useRegion();
  const today = useSession((session) => session.today.day.date);
  const [changed, setChanged] = useState<Choices | null>(null);
  const { parted, bringsBackDeleted } = changed ?? preview.request;
  const step = { ...WORDS[outcome], onBack: () => onBack(changed) };

  const describe = ({ instrument, pnl, result }: Trade | FileTrade, at: Instant) =>
    `${instrument}, ${pnl === null ? result : formatAmount(pnl, region)}, ${formatTime(at, region)}`;

  switch (outcome) {
    case 'added':
      return (
        <ListStep
          {...step}
          items={newestFirst(preview.added)}
          renderRow={(trade) => <TradeLine trade={trade} mark={marksOf(trade, today)[0]} />}
        />
      );
    case 'pairs':
      return (
        <ListStep
          {...step}
          items={newestFirst(preview.pairs)}
          renderRow={({ logged, imported }) => (
            <CheckRow
              title={`${formatDay(logged.sessionDate, today)} · ${DIRECTION_LOOKS[logged.direction].label}`}
              subtitle={`You: ${describe(logged, logged.loggedAt)}\nFile: ${describe(imported, imported.closedAt)}`}
              checked={!parted.includes(logged.id)}
              onChange={(isPair) =>
                setChanged({ bringsBackDeleted, parted: withMember(parted, logged.id, !isPair) })
              }
            />
          )}
        />
      );
    case 'unread':
      return (
        <ListStep
          {...step}
          items={reading.unread}
          renderRow={({ number, cause }) => <Row title={`Row ${number}`} subtitle={cause} />}
        />
      );
    case 'known':
    case 'deleted':
    case 'waiting':
    case 'future':
      return (
        <ListStep
          {...step}
          items={newestFirst(preview[outcome])}
          renderRow={(trade) => (
            <TradeLine trade={trade} mark={preview.updated.has(trade) ? UPDATED : null} />
          )}
        >
          {outcome === 'deleted' && (
            <RowGroup>
              <SwitchRow
                title="Bring them back"
                value={bringsBackDeleted}
                onChange={(isOn) => setChanged({ parted, bringsBackDeleted: isOn })}
              />
            </RowGroup>
          )}
        </ListStep>
      );
  }
}
