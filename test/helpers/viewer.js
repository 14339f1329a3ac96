import { isUnderWay } from '@inro/rules/files.js';
import sharp from 'sharp';
import { devSandboxing } from '../../dev/sandboxing/index.js';
import { findSandboxing } from '../../server/src/sandbox/index.js';
import { startInro } from './inro.js';

const { confinement, programs } = findSandboxing();

/** For `needs`. PDFs, images and Zip need none of them. */
export const libreOffice = programs.libreOffice ?? 'soffice';
export const sevenZip = programs.sevenZip ?? '7zz';
export const bubblewrap = confinement?.[0] ?? 'a working bwrap';

/** `startInro`, with a server that converts files. Spare sandboxes would double a test's work, so it keeps none. */
export function startConvertingInro({ environment, given } = {}) {
  const sandboxing = { ...devSandboxing(), keptReady: [] };
  return startInro({ environment: { CONVERSION_WORKERS: '1', ...environment }, given: { sandboxing, ...given } });
}

export function upload(person, name, bytes) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  return person.post('/uploads', form);
}

/** Follows the answer to a render or a password until its job is ready, has failed or needs a password. */
export async function settled(person, answer) {
  const { status, body: job } = await answer;
  if (status !== 200) throw new Error(`The Viewer answered ${status} ${job.code}`);
  if (!isUnderWay(job)) return job;
  return settled(person, person.get(`/render/${job.id}?after=${job.revision}`));
}

export const render = (person, fileId) => settled(person, person.post(`/files/${fileId}/render`));

export const unlock = (person, job, password) =>
  settled(person, person.post(`/render/${job.id}/password`, { password }));

export const uploadAndRender = async (person, name, bytes) =>
  render(person, (await upload(person, name, await bytes)).body.id);

/** A job's state in one comparable string, such as "ready", "needsPassword 2" or "failed damaged". */
export const stateOf = ({ status, error, triesLeft }) => [status, error ?? triesLeft].filter(Boolean).join(' ');

export const entriesOf = async (person, job) => (await person.get(`/render/${job.id}/entries`)).body.items;

/** A page's size, and how many of its pixels are dark as print is, or faint as the watermark is. */
export async function lookAtPage(person, job, page = 1, query = '') {
  const { body } = await person.get(`/render/${job.id}/pages/${page}${query}`);
  const { data, info } = await sharp(body).greyscale().raw().toBuffer({ resolveWithObject: true });
  const look = { width: info.width, height: info.height, dark: 0, faint: 0 };
  for (const shade of data) {
    if (shade < 128) look.dark += 1;
    else if (shade > 220 && shade < 250) look.faint += 1;
  }
  return look;
}
