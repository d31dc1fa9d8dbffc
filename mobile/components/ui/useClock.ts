import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

const EVERY_MS = 15_000;

/** The time, renewed while the screen is in view, for things that expire with no new data. */
export function useClock() {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setNow(Date.now());
      const timer = setInterval(() => setNow(Date.now()), EVERY_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return now;
}
