import type { SetUpDraft } from '@/domain/forms/setUpDraft';
import type { RuleFields } from '@/features/rules/page';
import type { TurnTo } from '@/features/rules/RulePages';

export interface StepProps {
  draft: SetUpDraft;
  onChange: (change: Partial<SetUpDraft>) => void;
  /** May carry a last change with it. */
  onNext: (change?: Partial<SetUpDraft>) => void;
  onBack: () => void;
}

/** For a step that leads to the rules' own pages. */
export interface RuleStepProps extends StepProps {
  fields: RuleFields;
  isValid: boolean;
  turnTo: TurnTo;
}
