import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroupSlice } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useSystemBack } from '@/components/useSystemBack';
import { space } from '@/theme/tokens';

interface Props<Item> {
  title: string;
  explanation: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  footer?: ReactNode;
  /** Above the list. */
  children?: ReactNode;
  onBack: () => void;
}

export function ListStep<Item>({
  explanation,
  items,
  renderRow,
  children,
  ...screen
}: Props<Item>) {
  useSystemBack(screen.onBack);
  return (
    <Screen {...screen} scroll={false}>
      <ScreenList
        tabIndex={0}
        data={items}
        ListHeaderComponent={
          <Stack gap="lg" style={styles.header}>
            <Text color="inkSoft">{explanation}</Text>
            {children}
          </Stack>
        }
        renderItem={({ item, index }) => (
          <RowGroupSlice first={index === 0} last={index === items.length - 1}>
            {renderRow(item)}
          </RowGroupSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.lg } });
