import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SetUpDraft } from '@/domain/forms/setUpDraft';
import type { ReviewPeriod } from '@/domain/insights/reviewPeriod';
import type { ClosingLimits, DayDate } from '@/domain/model';

export type TabRoutes = {
  Home: undefined;
  Journal: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Damage: undefined;
  Welcome: undefined;
  SetUp: { draft: SetUpDraft };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Checklist: undefined;
  LogTrade: undefined;
  OpenPosition: undefined;
  AddTrade: undefined;
  Tags: undefined;
  TradeDetail: { tradeId: string };
  EditTrade: { tradeId: string };
  Screenshots: { tradeId: string; index: number };
  Import: undefined;
  Streak: undefined;
  Insights: undefined;
  TryRule: { period: ReviewPeriod };
  WrapUp: { date: DayDate };
  /** Opens with the `proposed` limits filled in, and not saved. */
  Rules: { proposed: Partial<ClosingLimits> } | undefined;
  ProtectedApps: undefined;
  ResetTime: undefined;
  Currency: undefined;
  Reminders: undefined;
  EditReminder: { reminderId: string } | undefined;
  Blocker: undefined;
  Diagnostics: undefined;
  Backup: undefined;
  Appearance: undefined;
  About: undefined;
  Licences: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Route
>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  StackProps<'Tabs'>
>;
