import type { DailyLimits } from '@/domain/insights/trial';
import type { DayDate } from '@/domain/model';
import type { DateRange, JournalFilter } from '@/domain/review/journalFilter';
import type { PeriodUnit } from '@/domain/review/periods';

export const keys = {
  journal: (filter: JournalFilter) => ['journal', filter],
  journalTotals: (filter: JournalFilter, today: DayDate) => ['journalTotals', filter, today],
  tags: ['tags'],
  tradesOn: (dates: DayDate[]) => ['tradesOn', dates],
  unfinishedTrades: ['unfinishedTrades'],
  draftToResume: (tradeId: string | null) => ['draftToResume', tradeId],
  trade: (tradeId: string) => ['trade', tradeId],
  habits: ['habits'],
  lastImport: ['lastImport'],
  journalSize: ['journalSize'],
  backupDue: (since: number | null) => ['backupDue', since],
  remains: ['remains'],
  aside: ['aside'],

  periods: (unit: PeriodUnit) => ['periods', unit],
  dayDetails: (date: DayDate) => ['dayDetails', date],
  month: (month: DayDate) => ['month', month],
  averageDays: (range: DateRange) => ['averageDays', range],
  dayToWrapUp: (date: DayDate) => ['dayToWrapUp', date],
  sessionBeforeChecklist: (today: DayDate) => ['sessionBeforeChecklist', today],
  lastSession: (upTo: DayDate) => ['lastSession', upTo],

  insights: (range: DateRange, zone: string) => ['insights', range, zone],
  rulesKept: (range: DateRange) => ['rulesKept', range],
  trial: (range: DateRange, limits: DailyLimits) => ['trial', range, limits],

  reminders: ['reminders'],
  delivery: ['delivery'],

  installedApps: ['installedApps'],
  missingApps: (packageIds: string[]) => ['missingApps', packageIds],
  diagnostics: ['diagnostics'],
};
