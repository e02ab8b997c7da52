import { type ReactNode, useEffect } from 'react';

import { Badge } from '@/components/Badge';
import { ErrorState } from '@/components/ErrorState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { InPlaceOfList } from '@/components/ScreenList';
import { ScopeSearchField, SearchScope } from '@/components/SearchScope';
import { useOnScreen } from '@/components/useOnScreen';
import { useNarrow } from '@/theme/useCramped';

import { type AppChoiceProps, AppList } from './AppList';
import { useInstalledApps } from './useInstalledApps';

interface Props extends AppChoiceProps {
  onBack: () => void;
  /** Onboarding's steps. */
  progress?: ReactNode;
  footer: ReactNode;
}

/** A whole screen. It needs no session, since onboarding ends with it. */
export function AppPicker({ onBack, progress, footer, ...choice }: Props) {
  const { data: installed, isError, refetch } = useInstalledApps();

  // The trader may have left to install their broker's app.
  const isOnScreen = useOnScreen();
  useEffect(() => {
    if (isOnScreen) void refetch({ cancelRefetch: false });
  }, [isOnScreen, refetch]);

  const count = choice.chosen.length;
  const selected = `${count} selected`;
  // Beside the title, some counts would wrap it, and move the list under the finger.
  const narrow = useNarrow();
  // There is nothing to save without a list, but onboarding still needs its way forward.
  const hasFooter = !!(installed || progress);

  return (
    <SearchScope>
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
            <ScopeSearchField label="Search apps" />
          </>
        }
        footer={hasFooter && footer}
      >
        {installed ? (
          <AppList {...choice} installed={installed} />
        ) : isError ? (
          <InPlaceOfList>
            <ErrorState title="Your apps could not be listed" onRetry={() => void refetch()} />
          </InPlaceOfList>
        ) : (
          <LoadingState label="Finding your apps" />
        )}
      </Screen>
    </SearchScope>
  );
}
