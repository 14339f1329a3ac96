import { MINUTE } from '@inro/rules/limits.js';
import { closingTime } from '@inro/rules/usageHours.js';
import { useSession } from './context.js';
import { useNow } from './useNow.js';

/** `{at, minutes}`: when the open app closes and how soon, both Infinity when it does not. */
export function useClosing() {
  const hours = useSession((state) => state.status === 'active' && state.hours);
  const now = useNow();
  if (!hours) return { at: Infinity, minutes: Infinity };
  return { at: closingTime(hours.periods, now), minutes: Math.ceil(hours.remainingMs() / MINUTE) };
}
