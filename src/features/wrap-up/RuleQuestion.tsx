import { Card } from '@/components/Card';
import { Segmented } from '@/components/Segmented';
import { Text } from '@/components/Text';

const ANSWERS = [
  { value: true, label: 'Kept' },
  { value: false, label: 'Did not', tone: 'loss' },
] as const;

interface Props {
  label: string;
  wasKept: boolean | null;
  onAnswer: (wasKept: boolean) => void;
}

export function RuleQuestion({ label, wasKept, onAnswer }: Props) {
  return (
    <Card>
      <Text variant="bodyMedium">{label}</Text>
      <Segmented label={label} options={ANSWERS} value={wasKept} onChange={onAnswer} />
    </Card>
  );
}
