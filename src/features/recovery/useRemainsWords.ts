import { readRemains, type Remains } from '@/services/recovery/remains';
import { keys } from '@/store/queries/keys';
import { READ_ONCE, useRead } from '@/store/useRead';

const SET_ASIDE =
  'The damaged file and your screenshots are set aside in Backup and export, until you delete them.';
const PRECAUTION =
  'Dawnlatch cannot tell whether today was closed, so your apps stay locked for the next 24 hours.';
const KEPT = 'Your rules, your apps, today’s trades and any lock stay as they are.';

function wordsOf({ survivor, apps }: Remains) {
  if (survivor) {
    return {
      eitherWay: KEPT,
      afresh: `Your earlier days, streak and reminders start empty. ${KEPT} ${SET_ASIDE}`,
      restore: `Your earlier days and reminders come from this backup. ${KEPT} ${SET_ASIDE}`,
    };
  }
  const rest = apps.length > 0 ? `${PRECAUTION} ${SET_ASIDE}` : SET_ASIDE;
  return {
    eitherWay: apps.length > 0 ? PRECAUTION : null,
    afresh: `Your journal starts empty, and you choose your rules again. ${rest}`,
    restore: `Your journal and settings come from this backup. ${rest}`,
  };
}

/** What each way out of damage keeps. Until that is known, only what is always true. */
export function useRemainsWords() {
  const { data } = useRead(keys.remains, readRemains, READ_ONCE);
  return data ? wordsOf(data) : { eitherWay: null, afresh: SET_ASIDE, restore: SET_ASIDE };
}
