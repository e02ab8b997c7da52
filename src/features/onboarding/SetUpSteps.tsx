import { Button } from '@/components/Button';
import { useForm } from '@/components/useForm';
import { type GroupName, RULE_GROUPS } from '@/domain/forms/ruleGroups';
import { SET_UP_STEPS, type SetUpDraft, setUpDraftSchema } from '@/domain/forms/setUpDraft';
import { useLimitFields } from '@/features/rules/limitFields';
import type { RuleFields } from '@/features/rules/page';
import { RulePages, type TurnTo } from '@/features/rules/RulePages';
import { finishSetUp, keepDraft } from '@/services/setUpDraft';
import { useAppStore } from '@/store/appStore';
import { useCommand } from '@/store/useCommand';
import { useRegion } from '@/store/useOverview';
import { usePreference } from '@/store/usePreference';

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
  const [, offerReminder] = usePreference('offersReminder');
  const form = useForm(schema, startFrom, (setUp) => {
    offerReminder(true);
    return run(setUp);
  });
  const { values: draft, isValid, setValues, submitForm } = form;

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

  const fields: RuleFields = {
    ...useLimitFields(form, startFrom.limits, region),
    set: (key, value) => change({ limits: { ...draft.limits, [key]: value } }),
    strict: { value: draft.strict, endsAt: null, onChange: (strict) => change({ strict }) },
  };

  function currentStep(turnTo: TurnTo) {
    const ruleStep = { ...step, fields, isValid, turnTo };
    switch (draft.step) {
      case 'limits':
        return <LimitsStep {...ruleStep} />;
      case 'rules':
        return <RulesStep {...ruleStep} />;
      case 'blocker':
        return <BlockerStep {...step} />;
      case 'apps':
        return <AppsStep {...step} busy={busy} error={error} onSave={submitForm} />;
    }
  }

  function frameOf(group: GroupName, turnTo: TurnTo) {
    const atFault = RULE_GROUPS[group].keys.filter(fields.errorOf);
    const finish = () => (atFault.length > 0 ? atFault.forEach(fields.touch) : turnTo(null));
    return { footer: <Button label="Done" onPress={finish} /> };
  }

  return <RulePages fields={fields} firstPage={currentStep} frameOf={frameOf} />;
}
