import { MINUTE } from '@inro/rules/limits.js';
import { useEffect, useReducer } from 'react';
import { useDevice } from './context.js';

/** The phone's time, to the minute, in milliseconds. */
export function useNow() {
  const { clock } = useDevice();
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  useEffect(() => {
    const timer = setTimeout(tick, MINUTE - (clock.now() % MINUTE));
    return () => clearTimeout(timer);
  }, [clock, ticks]);
  return Math.floor(clock.now() / MINUTE) * MINUTE;
}
