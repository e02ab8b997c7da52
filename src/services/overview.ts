import type { BlockerHealth } from '@/domain/blocker';
import type { Damage } from '@/domain/damage';
import type { Ledger } from '@/domain/lock/ledger';
import type { Today } from '@/domain/lock/today';
import type { Region } from '@/domain/model';

export interface Session {
  /** For settings, and for asking the rules what a save would do. */
  ledger: Ledger;
  today: Today;
}

/** What the screens show after a command. */
export interface Overview {
  region: Region;
  health: BlockerHealth;
  damage: Damage | null;
  /** Set while the database takes no writes. Its unsaved trades count, and wait to be saved. */
  saveFailure: { cause: unknown; unsavedTrades: number } | null;
  /** The reserve is spent, and there is no room to take it again. */
  isLowOnRoom: boolean;
  /** Null before onboarding, and while there is damage. */
  session: Session | null;
}
