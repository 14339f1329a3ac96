import { pipeline } from 'node:stream';
import { MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { perProcess } from '../../platform/process.js';
import { decodingSteps, encodingsFor, encodingSteps } from './encoding.js';
import { gathering } from './gathering.js';
import { rewritingStep } from './rewrite.js';

const rememberedOf = perProcess(
  () =>
    new LRUCache({
      max: 2000,
      maxSize: 64 * 1024 * 1024,
      sizeCalculation: ({ source, result }, key) => key.length + (source ? source.length + result.length : 0),
      ttl: 10 * MINUTE,
      ttlAutopurge: true,
    }),
);

function changeWhole(steps, source) {
  try {
    return steps.reduce((bytes, step) => step.whole(bytes), source);
  } catch {
    // Too large once decoded, or damaged, which the stream will report.
    return null;
  }
}

/**
 * The phone may cache nothing, so each page fetches its scripts and styles again. The app is still asked every
 * time, and an earlier result serves only for the very bytes that it was made from.
 */
function changeOnce(remembered, key, steps, source) {
  const known = remembered.get(key);
  if (known?.source?.equals(source)) return known.result;
  const result = changeWhole(steps, source);
  // Most pages never come again, and holding them all would keep the garbage collector busy.
  const seemsSteady = result && known?.length === source.length;
  remembered.set(key, { length: source.length, ...(seemsSteady && { source, result }) });
  return result;
}

/** Gives the stream that takes the app's text, and answers with it decoded, rewritten and encoded for the phone. */
export function answerRewritten({ services, req, actor, sites, app }, res, { status, headers, mayRemember, ...page }) {
  const { 'content-length': declaredLength, 'content-encoding': received, ...head } = headers;
  const [encoding] = encodingsFor(req);
  if (encoding) head['content-encoding'] = encoding;
  const steps = [...decodingSteps(received), rewritingStep(sites, page), ...encodingSteps(encoding)];
  const key = [app.gatewayOrigin, actor.policy.version, received, encoding, page.isHtml, page.scripts.length, req.url];

  return gathering({
    declaredLength,
    sendWhole(source) {
      const body = mayRemember
        ? changeOnce(rememberedOf(services), key.join(' '), steps, source)
        : changeWhole(steps, source);
      if (!body) return false;
      head['content-length'] = body.length;
      res.writeHead(status, head).end(body);
      return true;
    },
    startStream() {
      const streams = steps.map((step) => step.stream());
      pipeline(...streams, res.writeHead(status, head), () => {});
      return streams[0];
    },
  }).on('error', () => res.destroy());
}
