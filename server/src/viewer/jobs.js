import { EventEmitter, once } from 'node:events';
import { isUnderWay } from '@inro/rules/files.js';
import { HOUR, limits, SECOND } from '@inro/rules/limits.js';
import { recordAudit } from '../audit/index.js';
import { openToView } from '../files/index.js';
import { newId } from '../platform/ids.js';
import { enqueue } from '../platform/jobs.js';
import { found, Problem } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { insertJob, selectCurrentJobs, selectJob, updateJob } from './sql.js';

const TOPIC = 'render';
const LIFETIME_MS = 2 * HOUR;
const LONGEST_WAIT_MS = 2 * SECOND;
const UNDER_WAY_PER_PERSON = 30;
export const SILENT_IS_DEAD_MS = 15 * SECOND;

const sealedColumn = (column, purpose) => ({ table: 'render_jobs', column, purpose });
export const sealed = {
  firstPage: sealedColumn('sealed_first_page', 'first page'),
  entries: sealedColumn('sealed_entries', 'archive entries'),
  password: sealedColumn('sealed_password', 'file password'),
};

/** Page 1 can be fetched as soon as `pagesReady` says so, while the rest is still converting. */
export function toRenderJob({ id, fileId, status, pageCount, error, revision, triesLeft, isArchive, hasFirstPage }) {
  const pagesReady = pageCount || Number(hasFirstPage);
  return { id, fileId, status, pageCount, error, revision, triesLeft, isArchive, pagesReady };
}

const changesOf = perProcess(({ bus }) => {
  const changes = new EventEmitter().setMaxListeners(0);
  bus.subscribe(TOPIC, (id) => changes.emit(`job ${id}`));
  return changes;
});

export const announce = ({ bus }, db, job) => bus.publish(db, TOPIC, job.id);

/** The changed job, or nothing if someone else changed it first. */
export async function changeJob(services, job, changes, db = services.db) {
  const changed = await updateJob(db, job, changes, new Date(services.clock.now()));
  if (changed) await announce(services, db, changed);
  return changed;
}

export const failure = (error) => ({ status: 'failed', error, sealedPassword: null, sealedFirstPage: null });

const addToQueue = (db, { id, createdAt }) =>
  enqueue(db, 'render', { id }, { key: `render ${id}`, runAt: createdAt, maxAttempts: 1 });

export const queueAgain = (services, job, changes, db = services.db) =>
  db.transaction(async (tx) => {
    const queued = await changeJob(services, job, { ...changes, status: 'queued' }, tx);
    if (queued) await addToQueue(tx, queued);
    return queued;
  });

export async function startRender(services, actor, fileId) {
  const { item, version: fileVersion } = await openToView(services, actor, fileId);
  if (item.size > limits.viewedFileBytes) throw new Problem('file_too_large');

  const now = services.clock.now();
  const wanted = { userId: actor.user.id, sessionId: actor.session.id, fileId, fileVersion };
  const current = await selectCurrentJobs(services.db, actor.user.id, fileId, new Date(now + LIFETIME_MS / 2));
  // What a password opened is not offered again: each opening asks for it.
  const same = current.find(
    (job) => !job.sealedPassword && Object.keys(wanted).every((key) => job[key] === wanted[key]),
  );
  if (!same && current.filter(isUnderWay).length >= UNDER_WAY_PER_PERSON) throw new Problem('rate_limited');

  return services.db.transaction(async (tx) => {
    await recordAudit(tx, actor, 'file.viewed', { fileId });
    if (same) return same;
    const job = await insertJob(tx, {
      ...wanted,
      id: newId(),
      now: new Date(now),
      expiresAt: new Date(now + LIFETIME_MS),
    });
    await addToQueue(tx, job);
    return job;
  });
}

export const findJob = async ({ db, clock }, { user }, id) =>
  found(await selectJob(db, id, user.id, new Date(clock.now())));

/** The job as it is or, given the revision that the caller has seen, once it has moved on or a short wait is over. */
export async function followJob(services, actor, id, seenRevision) {
  const waiting = new AbortController();
  const timer = setTimeout(() => waiting.abort(), LONGEST_WAIT_MS);
  const changed = once(changesOf(services), `job ${id}`, { signal: waiting.signal }).catch(() => {});
  try {
    const job = await findJob(services, actor, id);
    if (!isUnderWay(job)) return job;
    // The queue would keep a killed worker's task locked for hours, so whoever is waiting puts it back.
    if (services.clock.now() - job.aliveAt > SILENT_IS_DEAD_MS) return (await queueAgain(services, job)) ?? job;
    if (job.revision !== seenRevision) return job;
    await changed;
    return await findJob(services, actor, id);
  } finally {
    clearTimeout(timer);
    waiting.abort();
  }
}
