import { Row } from '@/components/Row';
import type { RowContentProps } from '@/components/RowContent';
import { RowGroup } from '@/components/RowGroup';
import { countPaired } from '@/domain/import/plan/planImport';
import { formatCount } from '@/domain/money/amount';
import { useRegion } from '@/store/useOverview';

import type { PreviewedFile } from './useImport';

export type ImportOutcome =
  'added' | 'pairs' | 'known' | 'deleted' | 'waiting' | 'future' | 'unread';

/** What becomes of the file's trades. Each row opens its list. */
export function OutcomeRows({
  file,
  onOpen,
}: {
  file: PreviewedFile;
  onOpen: (outcome: ImportOutcome) => void;
}) {
  const region = useRegion();
  const { preview, reading } = file;
  const lists = { ...preview, unread: reading.unread };
  const count = (outcome: ImportOutcome) => formatCount(lists[outcome].length, region);
  const paired = countPaired(preview);
  const parted = preview.pairs.length - paired;
  const updated = preview.updated.size;

  const rows: ({ outcome: ImportOutcome } & RowContentProps)[] = [
    { outcome: 'added', icon: 'plus', title: `${count('added')} new` },
    {
      outcome: 'pairs',
      icon: 'link-variant',
      title: `${formatCount(paired, region)} that you logged`,
      subtitle: parted
        ? `And ${formatCount(parted, region)} that you parted`
        : 'Your notes and pictures are kept',
    },
    {
      outcome: 'known',
      icon: 'check-all',
      title: `${count('known')} already in your journal`,
      subtitle: updated ? `This file updates ${formatCount(updated, region)}` : undefined,
    },
    {
      outcome: 'deleted',
      icon: 'delete-outline',
      iconTone: 'neutral',
      title: `${count('deleted')} that you deleted`,
      subtitle: preview.request.bringsBackDeleted ? 'Brought back, and counted above' : 'Left out',
    },
    {
      outcome: 'waiting',
      icon: 'clock-outline',
      iconTone: 'neutral',
      title: `${count('waiting')} from today, left for later`,
      subtitle: 'Import again after your checklist',
    },
    {
      outcome: 'future',
      icon: 'calendar-alert',
      iconTone: 'caution',
      title: `${count('future')} dated in the future`,
      subtitle: 'Left out. Check how the times are read.',
    },
    {
      outcome: 'unread',
      icon: 'alert-outline',
      iconTone: 'caution',
      title: `${count('unread')} ${lists.unread.length === 1 ? 'row' : 'rows'} could not be read`,
      subtitle: 'Left out',
    },
  ];
  const shown = rows.filter(({ outcome }) => lists[outcome].length > 0);

  return (
    <RowGroup>
      {shown.map(({ outcome, ...content }) => (
        <Row key={outcome} {...content} onPress={() => onOpen(outcome)} />
      ))}
    </RowGroup>
  );
}
