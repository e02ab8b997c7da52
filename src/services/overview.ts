import type { BlockerHealth } from '@/domain/blocker';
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
  /** Set while the database takes no writes. `hasUnsaved` is a trade or a lock that waits for it. */
  saveFailure: { cause: unknown; hasUnsaved: boolean } | null;
  /** Null before onboarding. */
  session: Session | null;
}
