import { useState } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { usePreference } from '@/store/usePreference';
import { useCramped } from '@/theme/useCramped';

import { Disclosure } from './Disclosure';
import { useTurnOnBlocker } from './useTurnOnBlocker';

const AGREE = 'Agree and open settings';

function AskInDialog({ onAgree }: { onAgree: () => void }) {
  const [isAsking, setAsking] = useState(false);

  function agree() {
    setAsking(false);
    onAgree();
  }

  return (
    <>
      <Button variant="outline" label="Turn it on" onPress={() => setAsking(true)} />
      <Dialog
        visible={isAsking}
        title="Turn on the blocker"
        dismissLabel="Not now"
        onDismiss={() => setAsking(false)}
        action={{ label: AGREE, onPress: agree }}
      >
        <Disclosure compact />
      </Dialog>
    </>
  );
}

/** The way to accessibility settings, which leads through the disclosure until it is agreed to. */
export function TurnOnBlocker({ brief }: { brief: boolean }) {
  const [hasAgreed] = usePreference('disclosureAgreed');
  const turnOn = useTurnOnBlocker();
  const cramped = useCramped();

  if (hasAgreed)
    return <Button variant="outline" label="Open accessibility settings" onPress={turnOn} />;
  // In place, the disclosure would push the rest of the screen out of sight.
  if (brief || cramped) return <AskInDialog onAgree={turnOn} />;
  return (
    <>
      <Disclosure compact />
      <Button variant="outline" label={AGREE} onPress={turnOn} />
    </>
  );
}
