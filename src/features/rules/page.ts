import type { ReactNode } from 'react';

import type { Instant } from '@/domain/model';

import type { LimitFields } from './limitFields';

export interface StrictField {
  value: boolean;
  onChange: (on: boolean) => void;
  /** Set while it is switched off but still holds. */
  endsAt: Instant | null;
}

/** Everything that the groups' pages edit. */
export interface RuleFields extends LimitFields {
  strict: StrictField;
}

/** What Rules and set-up each put around a group's controls. */
export interface PageFrame {
  above?: ReactNode;
  beneath?: ReactNode;
  footer: ReactNode;
}

export interface PageProps extends PageFrame {
  title: string;
  fields: RuleFields;
  onBack: () => void;
}
