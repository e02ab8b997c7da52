import { Dialog } from './Dialog';
import { Notice } from './Notice';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  danger?: boolean;
  busy?: boolean | undefined;
  /** Why the last try failed. */
  error?: string | undefined;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  message,
  confirmLabel,
  danger,
  busy,
  error,
  onConfirm,
  ...dialog
}: Props) {
  const variant = danger ? 'danger' : 'action';

  return (
    <Dialog {...dialog} action={{ label: confirmLabel, variant, busy, onPress: onConfirm }}>
      <Text color="inkSoft">{message}</Text>
      {!!error && <Notice kind="error" message={error} />}
    </Dialog>
  );
}
