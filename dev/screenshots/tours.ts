import { extremes } from './scenes/extremes';
import { failures } from './scenes/failures';
import { importing } from './scenes/importing';
import { firstReviews, sundayReview } from './scenes/insights';
import { journal } from './scenes/journal';
import { lockCycle } from './scenes/lockCycle';
import { newPhone } from './scenes/newPhone';
import { firstDay, pauses } from './scenes/pauses';
import { realDays } from './scenes/realDays';
import { review } from './scenes/review';
import { ruleGroups } from './scenes/ruleGroups';
import { rules } from './scenes/rules';
import { settings, times } from './scenes/settings';
import { setUp } from './scenes/setUp';
import { storage } from './scenes/storage';

/** Every screen and state. `npm run screenshots` pictures them, and the browser tests audit them. */
export const TOURS = [
  lockCycle,
  pauses,
  firstDay,
  extremes,
  review,
  journal,
  importing,
  sundayReview,
  firstReviews,
  setUp,
  newPhone,
  rules,
  ruleGroups,
  settings,
  times,
  realDays,
  failures,
  storage,
];

/** The tours that hold a wanted scene, each cut short after its last one. */
export const toursTo = (isWanted: (scene: string) => boolean) =>
  TOURS.map((tour) => ({
    ...tour,
    scenes: tour.scenes.slice(0, tour.scenes.findLastIndex(({ name }) => isWanted(name)) + 1),
  })).filter(({ scenes }) => scenes.length > 0);
