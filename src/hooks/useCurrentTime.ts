import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns milliseconds since the epoch, refreshed while the screen is focused, for text like "2 min ago". */
export function useCurrentTime(): number {
  const [time, setTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const refreshTime = () => setTime(Date.now());
      refreshTime();
      const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, []),
  );
  return time;
}
