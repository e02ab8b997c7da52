import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow } from '@/components/CheckRow';
import { RowGroupSlice } from '@/components/RowGroup';
import { SectionLabel } from '@/components/Section';
import type { AppGroup, ListedApp } from '@/domain/apps/appList';
import { space } from '@/theme/tokens';

import { AppIcon } from './AppIcon';

const HEADINGS: Record<AppGroup, string> = {
  trading: 'Trading apps on this phone',
  uninstalled: 'No longer on this phone',
  other: 'Other apps',
};

interface Props {
  app: ListedApp;
  /** Its place in its group. */
  first: boolean;
  last: boolean;
  checked: boolean;
  note?: string | undefined;
  lockedReason?: string | undefined;
  onToggle: (app: ListedApp, checked: boolean) => void;
}

export const AppRow = memo(function AppRow({ app, first, last, note, onToggle, ...tick }: Props) {
  return (
    <>
      {first && (
        <View style={styles.heading}>
          <SectionLabel label={HEADINGS[app.group]} />
        </View>
      )}
      <RowGroupSlice first={first} last={last}>
        <CheckRow
          {...tick}
          leading={<AppIcon uri={app.iconUri} />}
          title={app.label}
          subtitle={[app.group === 'uninstalled' && 'Not installed', note]
            .filter(Boolean)
            .join('\n')}
          onChange={(checked) => onToggle(app, checked)}
        />
      </RowGroupSlice>
    </>
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: space.lg, paddingBottom: space.sm } });
