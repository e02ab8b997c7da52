import { useDevice } from '@/store/appStore';
import { usePreference } from '@/store/usePreference';

import { showDirections } from './showDirections';

/** Records consent and opens accessibility settings. Until it is given, show the Disclosure. */
export function useTurnOnBlocker() {
  const { blocker } = useDevice();
  const [, setAgreed] = usePreference('disclosureAgreed');

  return (): void => {
    setAgreed(true);
    blocker
      .openAccessibilitySettings()
      .catch(showDirections('In your phone’s Settings, go to Accessibility, then Dawnlatch.'));
  };
}
