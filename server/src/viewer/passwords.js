import { passwordTries } from '@inro/rules/filePasswords.js';
import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { changeJob, failure, findJob, queueAgain, sealed } from './jobs.js';
import { selectTries, spendTry } from './sql.js';

const LOCKED_OUT = { ...failure('too_many_attempts'), triesLeft: 0 };

const notAsking = () => new Problem('conflict', { message: 'This job is not waiting for a password.' });

export const passwordOf = ({ sealer }, { sealedPassword }) =>
  sealedPassword ? sealer.openJson(sealed.password.purpose, sealedPassword) : undefined;

/** The try is spent before the password is checked, so that many jobs at once gain no more guesses than one. */
export async function submitPassword(services, actor, id, password) {
  const job = await findJob(services, actor, id);
  if (job.status === 'failed') return job;
  if (job.status !== 'needsPassword') throw notAsking();
  const now = services.clock.now();
  const count = {
    allowed: passwordTries.count,
    now: new Date(now),
    expiresAt: new Date(now + passwordTries.coolDownMs),
  };
  const sealedPassword = services.sealer.sealJson(sealed.password.purpose, password);

  return services.db.transaction(async (tx) => {
    const changed = (await spendTry(tx, job, count))
      ? await queueAgain(services, job, { sealedPassword, sessionId: actor.session.id, attempts: 0 }, tx)
      : await changeJob(services, job, LOCKED_OUT, tx);
    if (!changed) throw notAsking();
    return changed;
  });
}

/** What becomes of a job whose file did not open with the password that it had, if any. */
export async function askForPassword({ db, clock }, actor, job, bytes) {
  const fingerprint = Buffer.from(await crypto.subtle.digest('SHA-256', bytes));
  const tries = await selectTries(db, { ...job, fingerprint }, new Date(clock.now()));
  const triesLeft = passwordTries.count - (tries?.used ?? 0);
  if (triesLeft > 0) return { status: 'needsPassword', triesLeft, fingerprint, sealedPassword: null };
  await recordAudit(db, actor, 'file.passwordRefused', { fileId: job.fileId });
  return LOCKED_OUT;
}
