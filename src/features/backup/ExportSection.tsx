import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { showToast } from '@/components/Toast';
import { countedInFull, describeFilter } from '@/domain/backup/words';
import { type JournalFilter, NO_FILTER } from '@/domain/review/journalFilter';
import { exportCsv } from '@/services/backup/exportCsv';
import { useAppStore } from '@/store/appStore';
import { useJournalFilter } from '@/store/useJournalFilter';
import { useRegion, useSession } from '@/store/useOverview';

import { JobDialog } from './JobDialog';
import { EXPORTING } from './jobWords';
import { useJob } from './useJob';

export function ExportSection({ isEmpty }: { isEmpty: boolean }) {
  const { runner } = useAppStore();
  const region = useRegion();
  const [journalFilter] = useJournalFilter();
  const filterWords = useSession(({ today }) => describeFilter(journalFilter, today.day.date));
  const job = useJob(EXPORTING);
  const canExportFilter = !isEmpty && filterWords !== '';

  async function start(filter: JournalFilter) {
    const saved = await job.run((monitor) => exportCsv(runner, monitor, filter));
    if (saved !== null) showToast({ title: `${countedInFull(saved, 'trade', region)} exported` });
  }

  return (
    <Section label="Export as CSV">
      <RowGroup>
        <Row
          icon="table-large"
          iconTone={isEmpty ? 'neutral' : 'brand'}
          title="All trades"
          subtitle={isEmpty ? 'No trades logged yet' : 'For Excel and other spreadsheets'}
          chevron={!isEmpty}
          disabled={isEmpty || job.busy}
          onPress={() => void start(NO_FILTER)}
        />
        <Row
          icon="filter-variant"
          iconTone={canExportFilter ? 'brand' : 'neutral'}
          title="Filtered trades"
          subtitle={filterWords || 'Search or filter the Journal first'}
          chevron={canExportFilter}
          disabled={!canExportFilter || job.busy}
          onPress={() => void start(journalFilter)}
        />
      </RowGroup>
      <JobDialog job={job} />
    </Section>
  );
}
