import { useForm } from '@/components/useForm';
import { SET_UP_STEPS, type SetUpDraft, setUpDraftSchema } from '@/domain/forms/setUpDraft';
import { finishSetUp, keepDraft } from '@/services/setUpDraft';
import { useAppStore } from '@/store/appStore';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';

import { AppsStep } from './AppsStep';
import { BlockerStep } from './BlockerStep';
import { LimitsStep } from './LimitsStep';
import { RulesStep } from './RulesStep';
import type { StepProps } from './step';

interface Props {
  startFrom: SetUpDraft;
  /** Back from the first step. */
  onLeave: () => void;
}

export function SetUpSteps({ startFrom, onLeave }: Props) {
  const { runner } = useAppStore();
  const region = useRegion();
  const schema = setUpDraftSchema(region);
  const { run, busy, error } = useCommand(finishSetUp);
  const { values: draft, isValid, setValues, submitForm } = useForm(schema, startFrom, run);

  function change(part: Partial<SetUpDraft>) {
    const changed = { ...draft, ...part };
    void setValues(changed);
    if (schema.safeParse(changed).success) void keepDraft(runner, changed);
  }

  const index = SET_UP_STEPS.indexOf(draft.step);
  const previous = SET_UP_STEPS[index - 1];
  const next = SET_UP_STEPS[index + 1] ?? draft.step;
  const step: StepProps = {
    draft,
    onChange: change,
    onNext: (last) => change({ ...last, step: next }),
    onBack: () => (previous ? change({ step: previous }) : onLeave()),
  };

  switch (draft.step) {
    case 'limits':
      return <LimitsStep {...step} isValid={isValid} />;
    case 'rules':
      return <RulesStep {...step} />;
    case 'blocker':
      return <BlockerStep {...step} />;
    case 'apps':
      return <AppsStep {...step} busy={busy} error={error} onSave={submitForm} />;
  }
}
