import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActions } from './use-app-store';

function getMillisecondsUntilMidnight(now: Date): number {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1).getTime() - now.getTime();
}

/** Keeps `today` current: at midnight, and on return to the foreground, because timers do not run in the background. */
export function useTodayRefresh(): void {
  const { refreshToday } = useActions();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function refreshAndSchedule(): void {
      refreshToday();
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshAndSchedule, getMillisecondsUntilMidnight(new Date()));
    }

    refreshAndSchedule();
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshAndSchedule();
    });
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [refreshToday]);
}
