import { fileKindOf, pageWidths } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import { openToView, writeBlob } from '../files/index.js';
import { admitSession } from '../gate/index.js';
import { FileFault, inSandbox } from '../sandbox/index.js';
import { sealEntries } from './entries.js';
import { sealed } from './jobs.js';
import { drawingFor } from './pages.js';
import { askForPassword, passwordOf } from './passwords.js';
import { deleteTries } from './sql.js';

const NEEDING_OFFICE = ['document', 'sheet', 'slides', 'text'];

/** Gives what to keep as `content`, with the `pageCount` of a document or the `entries` of an archive. */
async function open(sandbox, { file, bytes, password, drawing, showFirstPage }) {
  const family = await sandbox.ask('identify', { name: file.item.name, mime: file.item.mime, bytes });
  if (family === 'archive') {
    if (file.archivesAround >= limits.archiveDepth) throw new FileFault('too_deep');
    return { content: bytes, entries: await sandbox.ask('listEntries', { password }) };
  }

  if (family !== 'office') {
    const pageCount = await sandbox.ask('openPages', { password });
    await showFirstPage(await sandbox.ask('drawPage', drawing));
    return { content: bytes, pageCount };
  }

  await sandbox.ask('openInOffice', { password, ...drawing });
  await showFirstPage(await sandbox.ask('drawPage', drawing));
  const { pdf, pageCount } = await sandbox.ask('convertAll');
  return { content: pdf, pageCount };
}

/** Converts a job's file with its reader's rights. `report` takes changes to the job on the way; the last are returned. */
export async function convert(services, job, report) {
  const actor = await admitSession(services, job.sessionId);
  const file = await openToView(services, actor, job.fileId);
  const bytes = await file.read();
  const password = passwordOf(services, job);
  const drawing = drawingFor(actor, 1, pageWidths[0]);
  const showFirstPage = (image) => report({ sealedFirstPage: services.sealer.seal(sealed.firstPage.purpose, image) });

  try {
    const kind = NEEDING_OFFICE.includes(fileKindOf(file.item)) ? 'office' : 'reader';
    const { content, entries, pageCount } = await inSandbox(services, kind, (sandbox) =>
      open(sandbox, { file, bytes, password, drawing, showFirstPage }),
    );
    if (password) await deleteTries(services.db, job);
    const ready = { status: 'ready', triesLeft: null, blobId: await writeBlob(services, content, job.expiresAt) };
    return entries ? { ...ready, sealedEntries: sealEntries(services, entries) } : { ...ready, pageCount };
  } catch (error) {
    if (error.reason !== 'password') throw error;
    await file.noteEncrypted?.();
    return askForPassword(services, actor, job, bytes);
  }
}
