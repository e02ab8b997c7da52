import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useEffect, useRef } from 'react';

import { type GroupName, RULE_GROUPS } from '@/domain/forms/ruleGroups';
import type { TimeRules } from '@/domain/model';
import { useAskForAlerts } from '@/features/reminders/AlertAccess';

import { HoursPage } from './hours/HoursPage';
import { LimitsPage } from './LimitsPage';
import type { PageFrame, PageProps, RuleFields } from './page';
import { PausesPage } from './PausesPage';
import { StrictPage } from './StrictPage';

type Routes = { FirstPage: undefined; RuleGroup: { group: GroupName } };
type At<Route extends keyof Routes> = NativeStackScreenProps<Routes, Route>;

/** Shows a group's page, or with null the first page. */
export type TurnTo = (group: GroupName | null) => void;

const { Navigator, Screen } = createNativeStackNavigator<Routes>();

const PAGES: Record<GroupName, ComponentType<PageProps>> = {
  limits: LimitsPage,
  pauses: PausesPage,
  hours: HoursPage,
  strict: StrictPage,
};

const turnWith =
  (navigation: Pick<NativeStackNavigationProp<Routes>, 'navigate' | 'popTo'>): TurnTo =>
  (group) =>
    group ? navigation.navigate('RuleGroup', { group }) : navigation.popTo('FirstPage');

/** Asks as a rule that locks by the clock is switched on, and only once for each visit. */
function useAlertsFor({ hours, days, pauseAfter }: TimeRules) {
  const { ask, dialog } = useAskForAlerts();
  const rulesOn = [hours, days, pauseAfter].filter(Boolean).length;
  const before = useRef(rulesOn);
  const hasAsked = useRef(false);

  useEffect(() => {
    if (rulesOn > before.current && !hasAsked.current) {
      hasAsked.current = true;
      void ask();
    }
    before.current = rulesOn;
  }, [rulesOn, ask]);
  return dialog;
}

interface Props {
  fields: RuleFields;
  firstPage: (turnTo: TurnTo) => ReactNode;
  frameOf: (group: GroupName, turnTo: TurnTo) => PageFrame;
}

/** The pages of one form, for Rules and set-up alike. What is typed on one is there on the next. */
export function RulePages({ fields, firstPage, frameOf }: Props) {
  const alertsDialog = useAlertsFor(fields.typed);

  function groupPage(group: GroupName, turnTo: TurnTo) {
    const Page = PAGES[group];
    const { title } = RULE_GROUPS[group];
    return (
      <Page title={title} fields={fields} onBack={() => turnTo(null)} {...frameOf(group, turnTo)} />
    );
  }

  return (
    <>
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="FirstPage">
          {({ navigation }: At<'FirstPage'>) => firstPage(turnWith(navigation))}
        </Screen>
        <Screen name="RuleGroup">
          {({ navigation, route }: At<'RuleGroup'>) =>
            groupPage(route.params.group, turnWith(navigation))
          }
        </Screen>
      </Navigator>
      {alertsDialog}
    </>
  );
}
