import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSystemBack } from '@/components/useSystemBack';
import { AppPicker } from '@/features/protected-apps/AppPicker';
import { useShort } from '@/theme/useCramped';

import type { StepProps } from './step';
import { StepProgress } from './StepScreen';

interface Props extends StepProps {
  busy: boolean;
  error: string | null;
  onSave: () => void;
}

export function AppsStep({ draft, busy, error, onChange, onBack, onSave }: Props) {
  useSystemBack(onBack);
  const short = useShort();

  return (
    <AppPicker
      chosen={draft.apps}
      onChange={(apps) => onChange({ apps })}
      onBack={onBack}
      progress={<StepProgress step="apps" />}
      footer={
        <>
          {error ? (
            <Notice kind="error" message={error} />
          ) : (
            !short && (
              <Text variant="caption" color="inkSoft" align="center">
                {draft.apps.length > 0
                  ? 'Opening a locked app ends your streak.'
                  : 'With no app ticked, nothing is locked.'}
              </Text>
            )
          )}
          <Button label="Save" busy={busy} onPress={onSave} />
        </>
      }
    />
  );
}
