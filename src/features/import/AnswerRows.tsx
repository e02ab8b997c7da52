import { Row } from '@/components/Row';
import type { RowContentProps } from '@/components/RowContent';
import { RowGroup } from '@/components/RowGroup';
import type { Question } from '@/domain/import/questions';
import { fileZoneName, timeInFileZone } from '@/domain/import/words';
import type { Region } from '@/domain/model';
import { formatTime } from '@/domain/time/words';
import { useRegion } from '@/store/useOverview';

import type { ImportFlow, ReadFile } from './useImport';

function describeAnswer(question: Question, region: Region): RowContentProps {
  switch (question.about) {
    case 'columns':
      return {
        icon: 'table-column',
        title: `${Object.keys(question.likely).length} columns matched`,
      };
    case 'dayFirst':
      return {
        icon: 'calendar-outline',
        title: `Dates have the ${question.likely ? 'day' : 'month'} first`,
      };
    case 'yearFirst':
      return {
        icon: 'calendar-outline',
        title: `Dates have the ${question.likely ? 'year' : 'day'} first`,
      };
    case 'decimalMark':
      return {
        icon: 'decimal',
        title: `Decimals follow a ${question.likely === '.' ? 'point' : 'comma'}`,
      };
    case 'zone': {
      const zone = question.likely;
      const at = question.sample(zone)?.closedAt ?? 0;
      const [there, here] = [timeInFileZone(at, zone, region), formatTime(at, region)];
      return {
        icon: 'earth',
        title: `Times are in ${fileZoneName(zone)}`,
        subtitle: there === here ? `Last close: ${here}` : `Last close: ${there} (${here} here)`,
      };
    }
  }
}

/** How the file was read. A remembered answer may no longer be right, so each can be changed. */
export function AnswerRows({ read, open }: { read: ReadFile; open: ImportFlow['open'] }) {
  const region = useRegion();
  const { chosen, reading, accounts } = read;
  const hasAccounts = reading.accounts.length > 1;
  if (reading.answered.length === 0 && !hasAccounts) return null;

  return (
    <RowGroup>
      {reading.answered.map((question) => (
        <Row
          key={question.about}
          {...describeAnswer(question, region)}
          onPress={() => open({ at: 'question', chosen, question, accounts })}
        />
      ))}
      {hasAccounts && (
        <Row
          icon="account-multiple-outline"
          title={`${accounts.length} of ${reading.accounts.length} accounts`}
          onPress={() => open({ ...read, at: 'accounts' })}
        />
      )}
    </RowGroup>
  );
}
