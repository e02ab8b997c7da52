import { memo } from 'react';

import { CheckRow } from '@/components/CheckRow';
import type { ListedApp } from '@/domain/apps/appList';

import { AppIcon } from './AppIcon';

interface Props {
  app: ListedApp;
  checked: boolean;
  note?: string | undefined;
  lockedReason?: string | undefined;
  onToggle: (app: ListedApp, checked: boolean) => void;
}

export const AppRow = memo(function AppRow({ app, note, onToggle, ...tick }: Props) {
  return (
    <CheckRow
      {...tick}
      leading={<AppIcon uri={app.iconUri} />}
      title={app.label}
      subtitle={[app.group === 'uninstalled' && 'Not installed', note].filter(Boolean).join('\n')}
      onChange={(checked) => onToggle(app, checked)}
    />
  );
});
