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
      sizeCalculation: ({ source, result }, key) => key.length + (source ? source.length + result.body.length : 0),
      ttl: 10 * MINUTE,
      ttlAutopurge: true,
    }),
);

const through = (steps, source) => steps.reduce((bytes, step) => step.whole(bytes), source);

/** `{body, encoding}`, or null for a body that is too large once decoded, or damaged, which a stream will report. */
function changeWhole({ decoders, rewriter, received, accepted }, source) {
  let plain;
  try {
    plain = through(decoders, source);
  } catch {
    return null;
  }
  const rewritten = rewriter.whole(plain);
  // Most scripts and data name no address, and the app has compressed them better than there is time for here.
  if (accepted.includes(received) && rewritten.equals(plain)) return { body: source, encoding: received };
  const [encoding] = accepted;
  return { body: through(encodingSteps(encoding), rewritten), encoding };
}

/**
 * The phone may cache nothing, so each page fetches its scripts and styles again. The app is still asked every
 * time, and an earlier result serves only for the very bytes that it was made from.
 */
function changeOnce(remembered, key, change, source) {
  const known = remembered.get(key);
  if (known?.source?.equals(source)) return known.result;
  const result = changeWhole(change, source);
  // Most pages never come again, and holding them all would keep the garbage collector busy.
  const seemsSteady = result && known?.length === source.length;
  remembered.set(key, { length: source.length, ...(seemsSteady && { source, result }) });
  return result;
}

/** Gives the stream that takes the app's text, and answers with it decoded, rewritten and encoded for the phone. */
export function answerRewritten({ services, req, actor, sites, app }, res, { status, headers, mayRemember, page }) {
  const { 'content-length': declaredLength, 'content-encoding': received, ...head } = headers;
  const accepted = encodingsFor(req);
  const change = { decoders: decodingSteps(received), rewriter: rewritingStep(sites, page), received, accepted };
  const variant = `${actor.policy.version} ${received} ${accepted} ${page.isHtml} ${page.scripts.length}`;

  function writeHead(encoding) {
    if (encoding) head['content-encoding'] = encoding;
    return res.writeHead(status, head);
  }

  return gathering({
    declaredLength,
    sendWhole(source) {
      const result = mayRemember
        ? changeOnce(rememberedOf(services), `${app.gatewayOrigin}${req.url} ${variant}`, change, source)
        : changeWhole(change, source);
      if (!result) return false;
      head['content-length'] = result.body.length;
      writeHead(result.encoding).end(result.body);
      return true;
    },
    startStream() {
      const streams = [...change.decoders, change.rewriter, ...encodingSteps(accepted[0])].map((step) => step.stream());
      pipeline(...streams, writeHead(accepted[0]), () => {});
      return streams[0];
    },
  }).on('error', () => res.destroy());
}
