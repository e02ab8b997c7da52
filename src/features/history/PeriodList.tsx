import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/Row';
import { RowGroup, RowGroupSlice } from '@/components/RowGroup';
import { ScreenList } from '@/components/ScreenList';
import type { DateRange } from '@/domain/review/journalFilter';
import type { Period } from '@/domain/review/periods';
import { type Results, resultsOf } from '@/domain/review/results';
import type { HistoryPage } from '@/services/history';
import { space } from '@/theme/tokens';

import { PeriodRow } from './PeriodRow';
import { ResultsCard } from './ResultsCard';

interface Props {
  pages: HistoryPage<Period>[];
  onOpen: (range: DateRange) => void;
  onOpenInsights: () => void;
  onEndReached: () => void;
}

const keyOf = (item: Results | Period) => ('date' in item ? item.date : 'results');
const kindOf = (item: Results | Period) => ('date' in item ? 'period' : 'results');

export function PeriodList({ pages, onOpen, onOpenInsights, onEndReached }: Props) {
  const periods = pages.flatMap((page) => page.rows);
  const results = resultsOf(pages[0]?.rows ?? []);

  return (
    <ScreenList
      subject={results.unit}
      // Beneath a header, FlashList would draw a whole screen of rows, most of them out of sight.
      data={[results, ...periods]}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={({ item, index }) =>
        'date' in item ? (
          <RowGroupSlice first={index === 1} last={index === periods.length}>
            <PeriodRow period={item} onOpen={onOpen} />
          </RowGroupSlice>
        ) : (
          <View style={styles.results}>
            <ResultsCard results={item} />
            <RowGroup>
              <Row
                icon="chart-line"
                title="Insights"
                subtitle="See what pays, and try a rule"
                onPress={onOpenInsights}
              />
            </RowGroup>
          </View>
        )
      }
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({ results: { gap: space.lg, paddingBottom: space.lg } });
