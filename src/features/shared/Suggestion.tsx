import type { ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import type { Tone } from '@/theme/themes';

export interface SuggesterProps {
  /** The suggestions that rank below this one, to return when it has nothing to suggest. */
  otherwise: ReactNode;
}

interface Props {
  icon: IconName;
  iconTone?: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
  dismiss?: { label: string; onPress: () => void };
  error?: string | null;
}

export function Suggestion({ dismiss, error, ...row }: Props) {
  return (
    <>
      <RowGroup>
        <Row {...row} control={dismiss && <IconButton icon="close" {...dismiss} />} />
      </RowGroup>
      {!!error && <Notice kind="error" message={error} />}
    </>
  );
}
