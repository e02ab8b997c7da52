import type { SetUpDraft } from '@/domain/forms/setUpDraft';

export interface StepProps {
  draft: SetUpDraft;
  onChange: (change: Partial<SetUpDraft>) => void;
  /** May carry a last change with it. */
  onNext: (change?: Partial<SetUpDraft>) => void;
  onBack: () => void;
}
