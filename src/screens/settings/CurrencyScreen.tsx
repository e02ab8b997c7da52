import { useDeferredValue, useState } from 'react';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatSize } from '@/domain/money/amount';
import { CurrencyList } from '@/features/settings/CurrencyList';
import type { StackProps } from '@/screens/routes';
import { changeSettings } from '@/services/settings';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';
import { useShort } from '@/theme/useCramped';

const AN_AMOUNT = '1250';

export function CurrencyScreen({ navigation }: StackProps<'Currency'>) {
  const region = useRegion();
  // As it was opened, so that the list stays the same while it slides away.
  const [chosen] = useState(region.currency);
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed.trim());
  const short = useShort();
  const { run, error } = useCommand(changeSettings, { once: true });

  async function choose(currency: string | null) {
    const saved = await run({ currency });
    if (!saved) return;
    showToast({ title: `Amounts now show as ${formatSize(AN_AMOUNT, saved.region)}` });
    if (navigation.isFocused()) navigation.goBack();
  }

  const pinned = (
    <>
      {!short && (
        <Text variant="caption" color="inkSoft">
          Your account’s currency. Nothing is converted.
        </Text>
      )}
      <SearchField label="Search by name or code" value={typed} onChangeText={setTyped} />
      {!!error && <Notice kind="error" message={error} />}
    </>
  );

  return (
    <Screen hasFields title="Currency" scroll={false} pinned={pinned} onBack={navigation.goBack}>
      <CurrencyList search={search} value={chosen} onChoose={(code) => void choose(code)} />
    </Screen>
  );
}
