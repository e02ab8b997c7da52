import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/Screen';
import { FIRST_DRAFT } from '@/domain/forms/setUpDraft';
import { SetUpSteps } from '@/features/onboarding/SetUpSteps';
import type { StackProps } from '@/screens/routes';
import { readDraft } from '@/services/setUpDraft';
import { useRead } from '@/store/useRead';

export function SetUpScreen({ navigation }: StackProps<'SetUp'>) {
  const { data: draft, isPending } = useRead(['setUpDraft'], readDraft);

  return isPending ? (
    <Screen>
      <LoadingState />
    </Screen>
  ) : (
    <SetUpSteps startFrom={draft ?? FIRST_DRAFT} onLeave={navigation.goBack} />
  );
}
