import { MINUTE } from '@inro/rules/limits.js';
import { recordAudit } from '../audit/index.js';
import { savePause, selectPausedUntil } from './sql.js';

export const currentPause = async ({ db, clock }, { user }) => ({
  pausedUntil: await selectPausedUntil(db, user.id, new Date(clock.now())),
});

/** Lets unknown numbers ring on this person's phones for a while. Zero minutes ends the pause. */
export async function pauseBlocking(services, actor, minutes) {
  await services.db.transaction(async (tx) => {
    await savePause(tx, actor.user.id, new Date(minutes && services.clock.now() + minutes * MINUTE));
    await recordAudit(tx, actor, minutes ? 'call_blocking.paused' : 'call_blocking.resumed', { minutes });
  });
  return currentPause(services, actor);
}
