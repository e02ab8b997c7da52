import { type ReactNode, useDeferredValue, useEffect, useState } from 'react';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';
import { InPlaceOfList } from '@/components/ScreenList';
import { SearchField } from '@/components/SearchField';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { useOnScreen } from '@/components/useOnScreen';
import { useInstalledApps } from '@/store/queries/apps';
import { useNarrow } from '@/theme/useCramped';

import { type AppChoiceProps, AppList } from './AppList';

interface Props extends AppChoiceProps {
  onBack: () => void;
  /** Onboarding's steps. */
  progress?: ReactNode;
  footer: ReactNode;
}

/** A whole screen. It needs no session, since onboarding ends with it. */
export function AppPicker({ onBack, progress, footer, ...choice }: Props) {
  const { data: installed, isError, error, refetch } = useInstalledApps();
  const [search, setSearch] = useState('');
  const query = useDeferredValue(search.trim());

  // The trader may have left to install their broker's app.
  const isOnScreen = useOnScreen();
  useEffect(() => {
    if (isOnScreen) void refetch({ cancelRefetch: false });
  }, [isOnScreen, refetch]);

  const count = choice.chosen.length;
  const selected = `${count} selected`;
  // On a narrow screen the count goes beneath the title, which it would otherwise wrap.
  const narrow = useNarrow();
  // There is nothing to save without a list, but onboarding still needs its way forward.
  const hasFooter = !!(installed || progress);

  return (
    <Screen
      hasFields
      scroll={false}
      title="Protected apps"
      onBack={onBack}
      subtitle={narrow ? selected : undefined}
      trailing={!narrow && <Badge tone={count ? 'brand' : 'neutral'} label={selected} />}
      pinned={
        <>
          {progress}
          <SearchField label="Search apps" value={search} onChangeText={setSearch} />
        </>
      }
      footer={hasFooter && footer}
    >
      {installed ? (
        <AppList {...choice} installed={installed} query={query} />
      ) : isError ? (
        <InPlaceOfList>
          <ErrorState title="Your apps could not be listed" read={{ error, refetch }} />
        </InPlaceOfList>
      ) : (
        <InPlaceOfList>
          <Skeleton label="Finding your apps">
            <Card>
              <SkeletonRows count={7} />
            </Card>
          </Skeleton>
        </InPlaceOfList>
      )}
    </Screen>
  );
}
