import { Screen } from '@/components/Screen';
import { AlertAccessWarning } from '@/features/reminders/AlertAccess';

import { FirstLossNotice } from './FirstLossNotice';
import type { PageProps } from './page';
import { PauseControl, PromptControl } from './PauseControls';

export function PausesPage({ fields, above, beneath, ...screen }: PageProps) {
  return (
    <Screen hasFields {...screen}>
      {above}
      <PauseControl fields={fields} />
      <FirstLossNotice fields={fields} group="pauses" />
      <PromptControl fields={fields} />
      {beneath}
      {fields.typed.pauseAfter && <AlertAccessWarning />}
    </Screen>
  );
}
