import { MINUTE } from '@inro/rules/limits.js';
import { startStopwatch } from './stopwatch.js';

/**
 * Locks once the app has been in the background for longer than the policy allows. The phone times an absence, and the
 * server confirms it from the last check-in, which also covers a cold start and a clock that was set back.
 */
export function createIdleLock({ appState, clock }, onLock) {
  let locked = false;
  let confirmed = false;
  let awayMs = null;
  // Time in front since the last check-in, by the steady clock. Offline it grows, and the server takes it for absence.
  let use = { pastMs: 0, since: null };

  const inFront = () => appState.current() !== 'background';
  const unreportedMs = () => use.pastMs + (use.since === null ? 0 : performance.now() - use.since);
  const countUseFrom = (pastMs) => void (use = { pastMs, since: awayMs ? null : performance.now() });

  function lockIfOver(idleMs, limitMinutes) {
    if (!locked && idleMs > limitMinutes * MINUTE) {
      locked = true;
      onLock();
    }
    return locked;
  }

  const check = (limitMinutes) => lockIfOver(awayMs?.(), limitMinutes);

  return {
    check,
    isLocked: () => locked,
    /** Whether the owner is known to be at the app, so that it may check in. */
    isAttended: () => confirmed && !locked && !awayMs,

    noteCheckIn: () => countUseFrom(0),

    leave() {
      confirmed = false;
      awayMs ??= startStopwatch(clock);
      countUseFrom(unreportedMs());
    },

    comeBack(limitMinutes) {
      check(limitMinutes);
      awayMs = null;
      countUseFrom(unreportedMs());
    },

    /** Takes the server's count of the time since the last check-in. */
    hear(idleMs, limitMinutes) {
      if (confirmed) return;
      lockIfOver(idleMs - unreportedMs(), limitMinutes);
      if (inFront()) confirmed = true;
      else awayMs ??= startStopwatch(clock, idleMs);
    },

    /** The owner has just proved who they are. */
    release() {
      locked = false;
      confirmed = true;
      awayMs = inFront() ? null : startStopwatch(clock);
    },
  };
}
