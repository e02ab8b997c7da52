import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/Toast';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { limitField } from '@/domain/forms/rulesForm';
import { LISTED_LIMITS } from '@/domain/lock/limitTable';
import type { RuleEntry, Settings } from '@/domain/lock/settings';
import { LimitControl } from '@/features/rules/LimitControl';
import { RuleIdeas } from '@/features/rules/RuleIdeas';
import { RuleList } from '@/features/rules/RuleList';
import { RulesNotice } from '@/features/rules/RulesNotice';
import { SaveRules } from '@/features/rules/SaveRules';
import { StrictModeCard } from '@/features/rules/StrictModeCard';
import { TraderTypeRow } from '@/features/rules/TraderTypeRow';
import { useRulesForm } from '@/features/rules/useRulesForm';
import type { StackProps } from '@/screens/routes';
import { changeSettings } from '@/services/settings';
import { useCommand } from '@/store/useCommand';

export function RulesScreen({ navigation }: StackProps<'Rules'>) {
  const { run, busy, error } = useCommand(changeSettings);
  const { form, outlook } = useRulesForm(save);
  const { values, errors, shownErrors, wasRefused, setFieldValue, setFieldTouched } = form;
  const { dialog, leave } = useLeaveGuard(form.dirty);
  const setRules = (rules: RuleEntry[]) => void setFieldValue('rules', rules);

  async function save(change: Partial<Settings>): Promise<void> {
    const access = (await run(change))?.session?.today.access;
    if (!access) return;
    if (outlook.lock && access.holding) {
      leave(() => navigation.popTo('Tabs', { screen: 'Home' }));
    } else {
      showToast({ title: 'Rules saved' });
      leave();
    }
  }

  const atFault = LISTED_LIMITS.find(({ key }) => wasRefused && errors[limitField(key)]);
  const footer = (
    <SaveRules
      busy={busy}
      error={error}
      lock={outlook.lock}
      atFault={atFault}
      onSave={form.submitForm}
    />
  );

  return (
    <Screen hasFields title="Rules" onBack={navigation.goBack} footer={footer}>
      <RulesNotice />
      <RowGroup>
        {LISTED_LIMITS.map((limit) => (
          <LimitControl
            key={limit.key}
            limit={limit}
            value={values.limits[limit.key]}
            outlook={outlook}
            error={errors[limitField(limit.key)]}
            showError={limitField(limit.key) in shownErrors}
            setFieldValue={setFieldValue}
            setFieldTouched={setFieldTouched}
          />
        ))}
        <TraderTypeRow
          value={values.traderType}
          onChange={(type) => void setFieldValue('traderType', type)}
        />
      </RowGroup>
      <RuleList rules={values.rules} onChange={setRules} />
      <RuleIdeas traderType={values.traderType} rules={values.rules} onChange={setRules} />
      <StrictModeCard
        value={values.strict}
        endsAt={outlook.strictEndsAt}
        onChange={(on) => void setFieldValue('strict', on)}
      />
      {dialog}
    </Screen>
  );
}
