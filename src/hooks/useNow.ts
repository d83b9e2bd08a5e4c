import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

/** The current time, for what ages on an open screen. Timers pause in the background. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
