import { useDevice } from '@/store/appStore';
import { usePreference } from '@/store/useOverview';

import { sayTheWay } from './sayTheWay';

/** Records consent and opens accessibility settings. Until it is given, show the Disclosure. */
export function useTurnOnBlocker() {
  const { blocker } = useDevice();
  const [, setAgreed] = usePreference('disclosureAgreed');

  return (): void => {
    setAgreed(true);
    blocker
      .openAccessibilitySettings()
      .catch(sayTheWay('In your phone’s Settings, go to Accessibility, then Dawnlatch.'));
  };
}
