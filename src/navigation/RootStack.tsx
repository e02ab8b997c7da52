import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DamageScreen } from '@/screens/FailureScreens';
import { InsightsScreen } from '@/screens/history/InsightsScreen';
import { StreakScreen } from '@/screens/history/StreakScreen';
import { TryRuleScreen } from '@/screens/history/TryRuleScreen';
import { WrapUpScreen } from '@/screens/history/WrapUpScreen';
import { AddTradeScreen } from '@/screens/journal/AddTradeScreen';
import { EditTradeScreen } from '@/screens/journal/EditTradeScreen';
import { ImportScreen } from '@/screens/journal/ImportScreen';
import { LogTradeScreen } from '@/screens/journal/LogTradeScreen';
import { ScreenshotsScreen } from '@/screens/journal/ScreenshotsScreen';
import { TagsScreen } from '@/screens/journal/TagsScreen';
import { TradeDetailScreen } from '@/screens/journal/TradeDetailScreen';
import { SetUpScreen } from '@/screens/onboarding/SetUpScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { EditReminderScreen } from '@/screens/reminders/EditReminderScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import type { StackRoutes } from '@/screens/routes';
import { ChecklistScreen } from '@/screens/session/ChecklistScreen';
import { OpenPositionScreen } from '@/screens/session/OpenPositionScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AppearanceScreen } from '@/screens/settings/AppearanceScreen';
import { BackupScreen } from '@/screens/settings/BackupScreen';
import { BlockerScreen } from '@/screens/settings/BlockerScreen';
import { CurrencyScreen } from '@/screens/settings/CurrencyScreen';
import { DiagnosticsScreen } from '@/screens/settings/DiagnosticsScreen';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';
import { ProtectedAppsScreen } from '@/screens/settings/ProtectedAppsScreen';
import { ResetTimeScreen } from '@/screens/settings/ResetTimeScreen';
import { RulesScreen } from '@/screens/settings/RulesScreen';
import { useOverview } from '@/store/useOverview';

import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

export function RootStack() {
  const isSetUp = useOverview((overview) => overview.session !== null);
  const isDamaged = useOverview((overview) => overview.damage !== null);

  return (
    <Navigator screenOptions={{ headerShown: false }}>
      {isSetUp ? (
        <>
          <Screen name="Tabs" component={Tabs} />
          <Screen name="Checklist" component={ChecklistScreen} />
          <Screen name="OpenPosition" component={OpenPositionScreen} />
          <Screen name="LogTrade" component={LogTradeScreen} />
          <Screen name="AddTrade" component={AddTradeScreen} />
          <Screen name="Tags" component={TagsScreen} />
          <Screen name="TradeDetail" component={TradeDetailScreen} />
          <Screen name="EditTrade" component={EditTradeScreen} />
          <Screen name="Screenshots" component={ScreenshotsScreen} />
          <Screen name="Import" component={ImportScreen} />
          <Screen name="Streak" component={StreakScreen} />
          <Screen name="Insights" component={InsightsScreen} />
          <Screen name="TryRule" component={TryRuleScreen} />
          <Screen name="WrapUp" component={WrapUpScreen} />
          <Screen name="Reminders" component={RemindersScreen} />
          <Screen name="EditReminder" component={EditReminderScreen} />
          <Screen name="Rules" component={RulesScreen} />
          <Screen name="ProtectedApps" component={ProtectedAppsScreen} />
          <Screen name="ResetTime" component={ResetTimeScreen} />
          <Screen name="Currency" component={CurrencyScreen} />
          <Screen name="Blocker" component={BlockerScreen} />
          <Screen name="Diagnostics" component={DiagnosticsScreen} />
          <Screen name="Backup" component={BackupScreen} />
          <Screen name="Appearance" component={AppearanceScreen} />
          <Screen name="About" component={AboutScreen} />
          <Screen name="Licences" component={LicencesScreen} />
        </>
      ) : isDamaged ? (
        <Screen name="Damage" component={DamageScreen} />
      ) : (
        <>
          <Screen name="Welcome" component={WelcomeScreen} />
          <Screen name="SetUp" component={SetUpScreen} />
        </>
      )}
    </Navigator>
  );
}
