import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import type { ScreenHeaderProps } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Skeleton, SkeletonFields } from '@/components/Skeleton';
import { TextField } from '@/components/TextField';
import { useForm } from '@/components/useForm';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { MAX_LINE_LENGTH, wrapUpFormValues, wrapUpSchema } from '@/domain/forms/wrapUpForm';
import type { DayDate } from '@/domain/model';
import { weekdayOfDate } from '@/domain/review/dateWords';
import { DayFigures } from '@/features/wrap-up/DayFigures';
import { RuleQuestion } from '@/features/wrap-up/RuleQuestion';
import type { DayDetails } from '@/services/history';
import { saveWrapUp } from '@/services/wrapUps';
import { useDayToWrapUp } from '@/store/queries/history';
import { useCommand } from '@/store/useCommand';

import type { StackProps } from '../routes';

export function WrapUpScreen({ navigation, route }: StackProps<'WrapUp'>) {
  const { date } = route.params;
  const read = useDayToWrapUp(date);
  const header = { title: `Wrap up ${weekdayOfDate(date)}`, onBack: navigation.goBack };
  if (read.data) return <WrapUpForm header={header} date={date} details={read.data} />;

  return (
    <Screen {...header}>
      {read.isError ? (
        <ErrorState title="This day could not be read" read={read} />
      ) : (
        <Skeleton>
          <SkeletonFields count={4} />
        </Skeleton>
      )}
    </Screen>
  );
}

interface FormProps {
  header: ScreenHeaderProps;
  date: DayDate;
  details: DayDetails;
}

function WrapUpForm({ header, date, details: { day, checklist, wrapUp } }: FormProps) {
  const save = useCommand(saveWrapUp, { once: true });
  const form = useForm(wrapUpSchema, wrapUpFormValues(date, checklist, wrapUp), save.run);
  const guard = useLeaveGuard(form.dirty);
  const { answers, forTomorrow } = form.values;

  async function finish() {
    if (await form.submitForm()) guard.leave();
  }

  return (
    <Screen
      {...header}
      hasFields
      footer={
        <>
          {!!save.error && <Notice kind="error" message={save.error} />}
          <Button label="Done" busy={save.busy} onPress={() => void finish()} />
        </>
      }
    >
      {day && <DayFigures day={day} />}
      {answers.length > 0 && (
        <Section label="Which rules did you keep?">
          {answers.map(({ ruleId, label, wasKept }, index) => (
            <RuleQuestion
              key={ruleId}
              label={label}
              wasKept={wasKept}
              onAnswer={(answer) => void form.setFieldValue(`answers.${index}.wasKept`, answer)}
            />
          ))}
        </Section>
      )}
      <TextField
        multiline
        label="One thing for tomorrow (optional)"
        hint="Shown above your next checklist."
        limit={MAX_LINE_LENGTH}
        value={forTomorrow}
        error={form.errors.forTomorrow}
        onChangeText={(text) => void form.setFieldValue('forTomorrow', text)}
      />
      {guard.dialog}
    </Screen>
  );
}
