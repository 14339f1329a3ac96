import { devSandboxing } from '../../dev/sandboxing/index.js';
import { startInro } from './inro.js';
import { needs } from './programs.js';

export const { libreOffice = 'soffice', sevenZip = '7zz' } = Object.fromEntries(
  Object.entries(devSandboxing().programs).filter(([, path]) => path),
);

/** Options for a suite that opens Office, text or CSV files. PDFs, images and Zip need no program. */
export const needsOffice = (...programs) => needs(libreOffice, ...programs);

/** `startInro`, with a server that converts files for the Viewer. */
export const startConvertingInro = ({ environment, ...options } = {}) =>
  startInro({ ...options, environment: { CONVERSION_WORKERS: '1', ...environment } });

export function upload(person, name, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return person.post('/uploads', form);
}

/** Follows the answer to a render or a password until its job is ready, has failed or needs a password. */
export async function settled(person, answer) {
  const { status, body: job } = await answer;
  if (status !== 200) throw new Error(`The Viewer answered ${status} ${job.code}`);
  if (!['queued', 'converting'].includes(job.status)) return job;
  return settled(person, person.get(`/render/${job.id}?after=${job.revision}`));
}

export const render = (person, fileId) => settled(person, person.post(`/files/${fileId}/render`));

export const unlock = (person, job, password) =>
  settled(person, person.post(`/render/${job.id}/password`, { password }));
