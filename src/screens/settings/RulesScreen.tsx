import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import type { GroupName } from '@/domain/forms/ruleGroups';
import { limitOf } from '@/domain/lock/limitTable';
import { FirstLossNotice } from '@/features/rules/FirstLossNotice';
import { GroupCaveat } from '@/features/rules/GroupCaveat';
import { GroupRows } from '@/features/rules/GroupRows';
import { LimitControl } from '@/features/rules/LimitControl';
import { ProposedChanges } from '@/features/rules/ProposedChanges';
import { RuleIdeas } from '@/features/rules/RuleIdeas';
import { RuleList } from '@/features/rules/RuleList';
import { RulePages, type TurnTo } from '@/features/rules/RulePages';
import { RulesNotice } from '@/features/rules/RulesNotice';
import { SaveRules } from '@/features/rules/SaveRules';
import { TraderTypeRow } from '@/features/rules/TraderTypeRow';
import { useRulesForm } from '@/features/rules/useRulesForm';
import { useSaveRules } from '@/features/rules/useSaveRules';
import type { StackProps } from '@/screens/routes';

export function RulesScreen({ navigation, route }: StackProps<'Rules'>) {
  const proposed = route.params?.proposed;
  const form = useRulesForm(proposed);
  const { fields, outlook, rules, traderType, setRules } = form;
  const { dialog, leave } = useLeaveGuard(form.isChanged);
  const saving = useSaveRules(form, () =>
    leave(() => navigation.popTo('Tabs', { screen: 'Home' })),
  );

  const footerOf = (page: GroupName | null, turnTo: TurnTo) => (
    <SaveRules
      page={page}
      turnTo={turnTo}
      lock={outlook.lock}
      atFault={form.atFault}
      busy={saving.busy}
      error={saving.error}
      onSave={() => void saving.save(() => (page ? turnTo(null) : leave()))}
    />
  );

  const firstPage = (turnTo: TurnTo) => (
    <Screen hasFields title="Rules" onBack={navigation.goBack} footer={footerOf(null, turnTo)}>
      <RulesNotice />
      {proposed && <ProposedChanges fields={fields} />}
      <RowGroup>
        <LimitControl limit={limitOf('maxTradesPerDay')} fields={fields} />
        <LimitControl limit={limitOf('firstLossEndsDay')} fields={fields} />
        <TraderTypeRow value={traderType} onChange={form.setTraderType} />
      </RowGroup>
      <FirstLossNotice fields={fields} />
      <RuleList rules={rules} onChange={setRules} />
      <GroupRows fields={fields} onOpen={turnTo} />
      <RuleIdeas
        traderType={traderType}
        rules={rules}
        onChange={setRules}
        onSetHours={fields.typed.hours ? null : () => turnTo('hours')}
      />
    </Screen>
  );

  return (
    <>
      <RulePages
        fields={fields}
        firstPage={firstPage}
        frameOf={(group, turnTo) => ({
          above: <RulesNotice />,
          beneath: <GroupCaveat group={group} outlook={outlook} />,
          footer: footerOf(group, turnTo),
        })}
      />
      {dialog ?? saving.dialog}
    </>
  );
}
