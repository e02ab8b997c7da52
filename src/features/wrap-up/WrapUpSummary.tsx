import { Button } from '@/components/Button';
import { QuietLine } from '@/components/QuietLine';
import { SectionLabel } from '@/components/Section';
import { saysAnything, type WrapUp } from '@/domain/review/wrapUp';

interface Props {
  wrapUp: WrapUp | null;
  onEdit: () => void;
}

/** A day's wrap-up, as its story tells it. */
export function WrapUpSummary({ wrapUp, onEdit }: Props) {
  if (!saysAnything(wrapUp))
    return <Button variant="quiet" label="Wrap up this day" onPress={onEdit} />;

  return (
    <>
      <SectionLabel label="Your wrap-up" />
      {wrapUp.answers.map(({ ruleId, label, wasKept }) => (
        <QuietLine
          key={ruleId}
          icon={wasKept ? 'check' : 'close'}
          color={wasKept ? 'inkSoft' : 'loss'}
          text={`${wasKept ? 'Kept' : 'Not kept'}: ${label}`}
        />
      ))}
      {wrapUp.forTomorrow !== null && (
        <QuietLine
          icon="notebook-edit-outline"
          color="ink"
          text={`For tomorrow: ${wrapUp.forTomorrow}`}
        />
      )}
      <Button variant="quiet" label="Edit the wrap-up" onPress={onEdit} />
    </>
  );
}
