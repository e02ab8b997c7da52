import { RadioGroup, RadioRow } from '@/components/RadioRow';

interface Props<Answer> {
  label: string;
  options: readonly { answer: Answer; title: string; subtitle: string }[];
  value: Answer;
  onChange: (answer: Answer) => void;
}

export function Options<Answer>({ label, options, value, onChange }: Props<Answer>) {
  return (
    <RadioGroup label={label}>
      {options.map(({ answer, ...words }) => (
        <RadioRow
          key={String(answer)}
          {...words}
          selected={answer === value}
          onSelect={() => onChange(answer)}
        />
      ))}
    </RadioGroup>
  );
}
