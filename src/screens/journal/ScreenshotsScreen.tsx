import { ScreenshotViewer } from '@/features/trades/ScreenshotViewer';
import { TradeUnavailable } from '@/features/trades/TradeUnavailable';
import { useTrade } from '@/store/queries/journal';
import { ThemeProvider } from '@/theme/ThemeProvider';

import type { StackProps } from '../routes';

export function ScreenshotsScreen({ navigation, route }: StackProps<'Screenshots'>) {
  const { tradeId, index } = route.params;
  const read = useTrade(tradeId);

  return (
    <ThemeProvider appearance="dark">
      {read.data ? (
        <ScreenshotViewer trade={read.data} firstIndex={index} onBack={navigation.goBack} />
      ) : (
        <TradeUnavailable title="Screenshots" read={read} onBack={navigation.goBack} />
      )}
    </ThemeProvider>
  );
}
