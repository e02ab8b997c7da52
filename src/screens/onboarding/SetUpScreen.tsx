import { SetUpSteps } from '@/features/onboarding/SetUpSteps';
import type { StackProps } from '@/screens/routes';

export function SetUpScreen({ navigation, route }: StackProps<'SetUp'>) {
  return <SetUpSteps startFrom={route.params.draft} onLeave={navigation.goBack} />;
}
