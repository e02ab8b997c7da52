import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { draftKey } from '@/domain/forms/tradeDraft';
import { DOT, unbroken } from '@/domain/lineBreaks';
import { type SuggesterProps, Suggestion } from '@/features/shared/Suggestion';
import { RESULT_LOOKS } from '@/features/shared/tradeLooks';
import { useDiscardDraft, useUnfinishedTrades } from '@/store/queries/tradeDrafts';

interface Props extends SuggesterProps {
  onLog: () => void;
  onEdit: (tradeId: string) => void;
}

/** Offers the form that was open when the app was ended. */
export function UnfinishedTrade({ otherwise, onLog, onEdit }: Props) {
  const read = useUnfinishedTrades();
  const discard = useDiscardDraft();
  const [isAsking, setAsking] = useState(false);
  const draft = read.data?.[0];
  if (!draft) return read.isPending ? null : otherwise;

  const { id, instrument, result } = draft.values;
  const isEdit = draft.editOf !== null;
  const facts = [
    instrument.trim(),
    result && RESULT_LOOKS[result].label,
    unbroken('Not saved yet'),
  ];

  return (
    <>
      <Suggestion
        icon="pencil-outline"
        iconTone="caution"
        title={isEdit ? 'Finish your edit' : 'Finish your trade'}
        subtitle={facts.filter(Boolean).join(DOT)}
        onPress={() => (isEdit ? onEdit(id) : onLog())}
        dismiss={{ label: 'Discard what you typed', onPress: () => setAsking(true) }}
      />
      <ConfirmDialog
        danger
        visible={isAsking}
        title="Discard what you typed?"
        message="It has not been saved."
        confirmLabel="Discard"
        dismissLabel="Keep it"
        onDismiss={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          void discard(draftKey(draft));
        }}
      />
    </>
  );
}
