import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/ScreenList';
import { listApps, type ListedApp, searchApps } from '@/domain/apps/appList';
import type { InstalledApp } from '@/domain/blocker';
import type { AppChoice } from '@/domain/model';
import { useOverview } from '@/store/useOverview';
import { useCramped } from '@/theme/useCramped';

import { AppRow } from './AppRow';
import { PickerFootnote, PickerNotices } from './PickerNotices';
import { useRemovalTerms } from './useRemovalTerms';

export interface AppChoiceProps {
  chosen: AppChoice[];
  onChange: (apps: AppChoice[]) => void;
}

interface Props extends AppChoiceProps {
  installed: InstalledApp[];
  query: string;
}

/** The same function on every render, so that a tick draws one row again and not all of them. */
function useToggle(choice: AppChoiceProps) {
  const latest = useRef(choice);
  useLayoutEffect(() => {
    latest.current = choice;
  });

  return useCallback(({ packageId, label }: AppChoice, checked: boolean) => {
    const { chosen, onChange } = latest.current;
    const others = chosen.filter((app) => app.packageId !== packageId);
    onChange(checked ? [...others, { packageId, label }] : others);
  }, []);
}

const packageOf = (app: AppChoice) => app.packageId;

/** Sorted only when the phone's apps change, so that no row moves with a tick or a save. */
function useListedApps(installed: InstalledApp[], chosen: AppChoice[]): ListedApp[] {
  const saved = useOverview((overview) => overview.session?.ledger.apps);

  function list() {
    const wanted = new Map([...(saved ?? []), ...chosen].map((app) => [app.packageId, app]));
    return { installed, apps: listApps(installed, [...wanted.values()]) };
  }

  const [listed, setListed] = useState(list);
  if (listed.installed !== installed) setListed(list());
  return listed.apps;
}

export function AppList({ installed, query, ...choice }: Props) {
  const listed = useListedApps(installed, choice.chosen);
  const found = searchApps(listed, query);
  const chosenIds = new Set(choice.chosen.map(packageOf));
  const termsOf = useRemovalTerms();
  const toggle = useToggle(choice);
  const cramped = useCramped();

  function drawApp({ item: app, index }: ListRenderItemInfo<ListedApp>) {
    const checked = chosenIds.has(app.packageId);
    const last = found[index + 1]?.group !== app.group;
    const endsFirstGroup = last && app.group === found[0]?.group;
    return (
      <>
        <AppRow
          app={app}
          first={found[index - 1]?.group !== app.group}
          last={last}
          checked={checked}
          onToggle={toggle}
          {...termsOf(app.packageId, checked)}
        />
        {cramped && !query && endsFirstGroup && <PickerFootnote />}
      </>
    );
  }

  return (
    <ScreenList
      subject={query}
      data={found}
      keyExtractor={packageOf}
      renderItem={drawApp}
      // Results need the room above the keyboard.
      ListHeaderComponent={query ? null : PickerNotices}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No apps found"
          message={
            query ? 'Try just part of the name.' : 'Install your trading app, then come back here.'
          }
        />
      }
    />
  );
}
