import { JobDialog } from '@/features/backup/JobDialog';
import { AccountsStep } from '@/features/import/AccountsStep';
import { ImportStart } from '@/features/import/ImportStart';
import { PreviewStep } from '@/features/import/PreviewStep';
import { QuestionStep } from '@/features/import/QuestionStep';
import { useImport } from '@/features/import/useImport';
import { useOpenTrades } from '@/store/useJournalFilter';

import type { StackProps } from '../routes';

export function ImportScreen({ navigation }: StackProps<'Import'>) {
  const flow = useImport();
  const { step } = flow;
  const showHome = () => navigation.popTo('Tabs', { screen: 'Home' });
  const showTrades = useOpenTrades(() => navigation.popTo('Tabs', { screen: 'Journal' }));

  return (
    <>
      {!step && (
        <ImportStart onChoose={flow.choose} onLocked={showHome} onBack={navigation.goBack} />
      )}
      {step?.at === 'question' && (
        <QuestionStep
          chosen={step.chosen}
          question={step.question}
          onAnswer={(answers) => flow.answer(step.chosen, step.accounts, answers)}
          onBack={flow.back}
        />
      )}
      {step?.at === 'accounts' && (
        <AccountsStep
          read={step}
          onChoose={(accounts) => flow.preview({ ...step, accounts })}
          onBack={flow.back}
        />
      )}
      {step?.at === 'preview' && (
        <PreviewStep
          file={step}
          flow={flow}
          onImported={(isLocked) => (isLocked ? showHome() : showTrades({}))}
        />
      )}
      <JobDialog job={flow.job} />
    </>
  );
}
