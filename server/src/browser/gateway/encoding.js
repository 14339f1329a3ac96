import zlib from 'node:zlib';
import { Problem } from '../../platform/problem.js';

const { BROTLI_OPERATION_FLUSH, BROTLI_PARAM_LGWIN, BROTLI_PARAM_QUALITY, Z_SYNC_FLUSH } = zlib.constants;

/** Up to this size, coding a body on the spot takes a few milliseconds. */
export const WHOLE_BYTES = 512 * 1024;
const chunkSize = 64 * 1024;

const decoder = (whole, stream) => ({
  // Some servers label even an empty body as compressed.
  whole: (bytes) => (bytes.length > 0 ? whole(bytes, { chunkSize, maxOutputLength: WHOLE_BYTES }) : bytes),
  stream: () => stream({ chunkSize }),
});

const DECODERS = new Map([
  ['identity', []],
  ['gzip', [decoder(zlib.unzipSync, zlib.createUnzip)]],
  ['deflate', [decoder(zlib.unzipSync, zlib.createUnzip)]],
  ['br', [decoder(zlib.brotliDecompressSync, zlib.createBrotliDecompress)]],
]);

const params = { [BROTLI_PARAM_QUALITY]: 1, [BROTLI_PARAM_LGWIN]: 16 };

// Streams flush each chunk, so that a page which arrives slowly still shows as it comes.
const ENCODERS = {
  br: {
    whole: (bytes) => zlib.brotliCompressSync(bytes, { params }),
    stream: () => zlib.createBrotliCompress({ params, flush: BROTLI_OPERATION_FLUSH }),
  },
  gzip: {
    whole: (bytes) => zlib.gzipSync(bytes, { level: 1 }),
    stream: () => zlib.createGzip({ level: 1, flush: Z_SYNC_FLUSH }),
  },
};

/** Which of `br` and `gzip` the browser takes, the better first. */
export const encodingsFor = (req) =>
  (req.headers['accept-encoding']?.match(/\b(br|gzip)\b(?!;\s*q=0(?!\.\d*[1-9]))/g) ?? []).sort();

/** The steps that undo a Content-Encoding. A step changes a `whole` body, or gives a `stream` that does the same. */
export function decodingSteps(encoding) {
  const steps = DECODERS.get(String(encoding || 'identity').toLowerCase());
  if (!steps) throw new Problem('connector_unavailable');
  return steps;
}

export const encodingSteps = (encoding) => (encoding ? [ENCODERS[encoding]] : []);
