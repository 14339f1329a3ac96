import { unescape } from 'node:querystring';
import { PassThrough, pipeline } from 'node:stream';
import { HOUR, limits, SECOND } from '@inro/rules/limits.js';
import libmime from 'libmime';
import { extension } from 'mime-types';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { recordAudit } from '../../audit/index.js';
import { pushToSession } from '../../chat/index.js';
import { storeFile } from '../../files/index.js';
import { Problem } from '../../platform/problem.js';
import { perProcess } from '../../platform/process.js';
import { readAtMost } from '../../platform/streams.js';
import { answerFailure } from '../pages.js';
import { decodingSteps } from './encoding.js';

const SHOWN =
  /^(text\/(html|plain|css|event-stream|vtt)$|image\/(?!tiff)|audio\/|video\/|$)|(json|[/+]xml|(java|ecma)script)$/;
const READ_BY_SCRIPTS =
  /^font\/|^text\/(?!csv|tab-sep|rtf|calendar|(x-)?vcard)|wasm$|protobuf$|grpc|urlencoded$|^multipart\//;
// What a page loads this way can only be shown or run, whatever the server calls it.
const PAGE_PARTS = ['image', 'font', 'style', 'script', 'audio', 'video', 'track', 'manifest'];

const KEPT_PER_HOUR = 60;

const allowanceOf = perProcess(() => new RateLimiterMemory({ points: KEPT_PER_HOUR, duration: HOUR / SECOND }));

/** Whether an answer is a file to save, rather than a page or a part of one. */
export function isDownload({ headers }, type, upstream) {
  if (PAGE_PARTS.includes(headers['sec-fetch-dest'])) return false;
  // Browsers save whatever has a disposition other than inline.
  if (/^\s*(?!inline\b)[\w-]+\s*(;|,|$)/i.test(upstream['content-disposition'] ?? '')) return true;
  const isScriptsOwn = headers['sec-fetch-dest'] === 'empty' && headers['sec-fetch-mode'] !== 'navigate';
  return !SHOWN.test(type) && !(isScriptsOwn && READ_BY_SCRIPTS.test(type)) && !type.startsWith('font/');
}

function fileNameOf(req, type, disposition = '') {
  const { filename } = libmime.parseHeaderValue(Buffer.from(String(disposition), 'latin1').toString()).params;
  const path = unescape(filename || req.url.split('?', 1)[0]);
  const name =
    path
      .split(/[/\\]/)
      .at(-1)
      .replace(/\p{Cc}/gu, '')
      .slice(-200)
      .toWellFormed() || 'download';
  return name.includes('.') || !extension(type) ? name : `${name}.${extension(type)}`;
}

/** `{file}` once the body is stored for the viewer, `{tooLarge}`, or nothing for a page that floods the server. */
async function keepForViewer({ services, req, visit, actor }, body, type, upstream) {
  if (upstream['content-length'] > limits.viewedFileBytes) return { tooLarge: true };
  if (visit.isKeepingFile || upstream['content-range']) return {};
  visit.isKeepingFile = true;
  try {
    const allowed = await allowanceOf(services)
      .consume(actor.user.id)
      .catch(() => null);
    if (!allowed) return {};
    const bytes = await readAtMost(body, limits.viewedFileBytes);
    if (!bytes) return { tooLarge: true };
    const name = fileNameOf(req, type, upstream['content-disposition']);
    return { file: await storeFile(services, actor, { name, bytes }) };
  } finally {
    visit.isKeepingFile = false;
  }
}

async function refuse(exchange, res, outcome) {
  const { services, req, actor, app } = exchange;
  await recordAudit(services.db, actor, 'browser.downloadBlocked', { connectorId: app.id });
  await pushToSession(
    services,
    { userId: actor.user.id, sessionId: actor.session.id },
    { type: 'download', ...outcome },
  );
  if (req.headers['sec-fetch-mode'] !== 'navigate' || req.headers['sec-fetch-dest'] === 'empty') {
    throw new Problem('forbidden', { message: 'Downloads are blocked.', reason: 'download' });
  }
  // On this status a browser stays on its page, with all that was typed there.
  res.writeHead(204, { 'cache-control': 'no-store' }).end();
}

/** Gives the stream that takes the file. No byte of it goes to the page; the app is told, to offer the viewer. */
export function refuseDownload(exchange, res, type, upstream) {
  const sink = new PassThrough();
  const decoders = decodingSteps(upstream['content-encoding']).map((step) => step.stream());
  const body = pipeline(sink, ...decoders, new PassThrough(), () => {});
  res.on('close', () => body.destroy());
  keepForViewer(exchange, body, type, upstream)
    .catch((error) => exchange.services.log.warn({ error }, 'a refused download was not kept'))
    .then((outcome) => refuse(exchange, res, outcome))
    .catch((error) => answerFailure(exchange.services, exchange.req, res, error));
  return sink;
}
