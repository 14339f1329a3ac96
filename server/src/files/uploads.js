import { fileKindOf } from '@inro/rules/files.js';
import { limits } from '@inro/rules/limits.js';
import multer from 'multer';
import { recordAudit } from '../audit/index.js';
import { Problem } from '../platform/problem.js';
import { askOnce } from '../sandbox/index.js';
import { storeFile } from './stored.js';

const NO_FILE = 'file: Send one file in the multipart field "file"';
const LOCKABLE_KINDS = ['document', 'sheet', 'slides', 'pdf', 'archive'];

const readForm = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: limits.uploadBytes, files: 1, fields: 10, fieldSize: 1000 },
}).single('file');

const refusalOf = (error) =>
  error.code === 'LIMIT_FILE_SIZE'
    ? new Problem('too_large', { message: `An upload holds at most ${limits.uploadBytes / 2 ** 20} MB.` })
    : new Problem('invalid_request', { message: NO_FILE });

export const readUpload = (req, res, next) => readForm(req, res, (error) => next(error && refusalOf(error)));

// Only for the lock beside a name. Whatever is wrong with a file, the Viewer will say when it is opened.
const isEncrypted = async (services, file) =>
  LOCKABLE_KINDS.includes(fileKindOf(file)) && askOnce(services, 'isEncrypted', file).catch(() => false);

export async function acceptUpload(services, actor, { upload, name }) {
  if (!upload) throw new Problem('invalid_request', { message: NO_FILE });
  const file = { name: name ?? upload.originalname, mime: upload.mimetype, bytes: upload.buffer };
  if (fileKindOf(file) === 'scan') file.bytes = await askOnce(services, 'cleanScan', file);
  const item = await storeFile(services, actor, { ...file, encrypted: await isEncrypted(services, file) });
  await recordAudit(services.db, actor, 'file.uploaded', { fileId: item.id });
  return item;
}
