import { EmptyState } from '@/components/EmptyState';
import { RadioRow } from '@/components/RadioRow';
import { RowGroupSlice } from '@/components/RowGroup';
import { InPlaceOfList, ScreenList } from '@/components/ScreenList';
import { CURRENCIES, type Currency, searchCurrencies } from '@/domain/money/currencies';

const NONE = { code: null, name: 'None' };

/** With no search, the chosen one is near the top, however rare it is. */
function listCurrencies(search: string, chosen: string | null): (Currency | typeof NONE)[] {
  if (search) return searchCurrencies(search);
  return [NONE, ...new Set([...CURRENCIES.filter(({ code }) => code === chosen), ...CURRENCIES])];
}

interface Props {
  search: string;
  value: string | null;
  onChoose: (code: string | null) => void;
}

export function CurrencyList({ search, value, onChoose }: Props) {
  const choices = listCurrencies(search, value);

  return choices.length === 0 ? (
    <InPlaceOfList>
      <EmptyState
        icon="magnify"
        tone="neutral"
        title="No currencies found"
        message="Try its code, such as USD, or its name in English."
      />
    </InPlaceOfList>
  ) : (
    <ScreenList
      subject={search}
      data={choices}
      keyExtractor={({ code, name }) => code ?? name}
      renderItem={({ item: { code, name }, index }) => (
        <RowGroupSlice first={index === 0} last={index === choices.length - 1}>
          <RadioRow
            title={name}
            subtitle={code ?? 'Amounts are plain figures'}
            selected={code === value}
            onSelect={() => onChoose(code)}
          />
        </RowGroupSlice>
      )}
    />
  );
}
