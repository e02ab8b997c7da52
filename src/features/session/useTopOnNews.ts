import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useOverview, useSession } from '@/store/useOverview';

/** Gives a ref for Home's scroller, which goes back to its top for a new state or a new warning. */
export function useTopOnNews(hasApps: boolean) {
  const state = useSession(({ today }) => `${today.access.kind} ${today.isClockMoved}`);
  const troubles = useOverview(({ health, saveFailure }) => `${health} ${!!saveFailure}`);
  const news = `${state} ${troubles} ${hasApps}`;
  const scroller = useRef<ScrollView>(null);
  const shown = useRef(news);

  useFocusEffect(
    useCallback(() => {
      if (shown.current !== news) scroller.current?.scrollTo({ y: 0, animated: false });
      shown.current = news;
    }, [news]),
  );
  return scroller;
}
