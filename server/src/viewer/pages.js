import { fileKindOf, pageWidths } from '@inro/rules/files.js';
import { MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { openToView, readBlob } from '../files/index.js';
import { found } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { takeSandbox } from '../sandbox/index.js';
import { findJob, sealed } from './jobs.js';
import { passwordOf } from './passwords.js';
import { selectFirstPage } from './sql.js';

const OPEN_DOCUMENTS = 12;

export const drawingFor = ({ user }, page, width) => ({ page, width, watermark: `${user.displayName}\n${user.email}` });

/** Keeps one job's pages open in a sandbox of their own. Closing waits for the pages that were asked for. */
function openDocument(services, { job, item }) {
  const sandbox = takeSandbox(services, 'reader');
  const inTurn = pLimit(1);
  let loading;
  async function load() {
    const bytes = await readBlob(services, job.blobId);
    await sandbox.ask('identify', {
      ...(['image', 'scan'].includes(fileKindOf(item)) ? item : { name: 'pages.pdf' }),
      bytes,
    });
    await sandbox.ask('openPages', { password: passwordOf(services, job) });
  }
  async function draw(drawing) {
    await (loading ??= load());
    return sandbox.ask('drawPage', drawing);
  }
  return {
    draw: (drawing) => inTurn(() => sandbox.withinTimeLimit(() => draw(drawing))),
    close: () => inTurn(() => sandbox.close()),
  };
}

const documentsOf = perProcess(
  (services) =>
    new LRUCache({
      max: OPEN_DOCUMENTS,
      ttl: 2 * MINUTE,
      ttlAutopurge: true,
      updateAgeOnGet: true,
      memoMethod: (_id, _stale, { context }) => openDocument(services, context),
      dispose: (document) => document.close(),
    }),
);

export async function pageImage(services, actor, { id, page, width }) {
  const job = await findJob(services, actor, id);
  // Access can end while a document is open, as when its chat message is deleted.
  const { item } = await openToView(services, actor, job.fileId);
  if (page === 1 && width === pageWidths[0]) {
    const row = await selectFirstPage(services.db, job.id);
    return services.sealer.open(sealed.firstPage.purpose, found(row?.sealed));
  }
  found(Number.isInteger(page) && page >= 1 && page <= job.pageCount);
  const documents = documentsOf(services);
  try {
    return await documents.memo(job.id, { context: { job, item } }).draw(drawingFor(actor, page, width));
  } catch (error) {
    documents.delete(job.id);
    throw error;
  }
}
