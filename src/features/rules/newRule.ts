import type { RuleEntry } from '@/domain/lock/settings';
import { newId } from '@/services/newId';

export const newRule = (text: string): RuleEntry => ({ id: newId(), text, enabled: true });
