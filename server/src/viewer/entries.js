import { byName, fileIdOf, openToView, pageOfFiles, readBlob, toFileItem } from '../files/index.js';
import { found } from '../platform/problem.js';
import { askOnce, FileFault } from '../sandbox/index.js';
import { findJob, sealed } from './jobs.js';
import { passwordOf } from './passwords.js';
import { selectEntries } from './sql.js';

const ENTRY = 'entry';

export function sealEntries({ sealer }, entries) {
  const sorted = entries.map((entry, index) => ({ ...entry, index })).sort((a, b) => byName(a.path, b.path));
  return sealer.sealJson(sealed.entries.purpose, sorted);
}

async function openArchive(services, actor, jobId) {
  const job = await findJob(services, actor, jobId);
  const [archive, row] = await Promise.all([
    openToView(services, actor, job.fileId),
    selectEntries(services.db, jobId),
  ]);
  return { job, archive, entries: services.sealer.openJson(sealed.entries.purpose, found(row?.sealed)) };
}

const describe = (archive, { path, size, encrypted }) => ({
  name: path.split('/').at(-1),
  size,
  encrypted,
  connectorId: archive.item.connectorId,
});

export async function listEntries(services, actor, jobId, query) {
  const { archive, entries } = await openArchive(services, actor, jobId);
  const page = pageOfFiles(entries, query, ({ path }) => path);
  const toItem = (entry) => ({
    ...toFileItem({ ...describe(archive, entry), id: fileIdOf(ENTRY, `${jobId}-${entry.index}`) }),
    path: entry.path,
  });
  return { ...page, items: page.items.map(toItem) };
}

/** An entry is reached through its reader's own job, and cannot be attached: what they unlocked stays theirs. */
export const archiveEntries = {
  name: ENTRY,
  async open(services, actor, key) {
    const [jobId, index] = key.split('-');
    const { job, archive, entries } = await openArchive(services, actor, jobId);
    const entry = found(entries.find((candidate) => String(candidate.index) === index));

    async function read() {
      const content = { name: archive.item.name, mime: archive.item.mime, bytes: await readBlob(services, job.blobId) };
      const request = { archive: content, index: entry.index, password: passwordOf(services, job) };
      return askOnce(services, 'extractEntry', request).catch((fault) => {
        throw fault.reason === 'password' ? new FileFault('other_password') : fault;
      });
    }
    return { ...describe(archive, entry), read, viewOnly: true, archivesAround: (archive.archivesAround ?? 0) + 1 };
  },
};
