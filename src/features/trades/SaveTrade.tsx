import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useOccasion } from '@/store/useView';

import { lockConsequence } from './lockWords';
import type { TradeForm } from './useTradeForm';

/** The form's footer: the button, and above it what saving would do. */
export function SaveTrade({ form }: { form: TradeForm }) {
  const occasion = useOccasion();
  const { limitAhead, failure } = form;

  return (
    <>
      {failure !== null && <Notice kind="error" message={failure} />}
      {limitAhead && (
        <Notice
          icon="lock-clock"
          lead={limitAhead.warning}
          message={lockConsequence(form.today, occasion)}
        />
      )}
      <Button
        label={limitAhead ? 'Save and lock' : 'Save'}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
