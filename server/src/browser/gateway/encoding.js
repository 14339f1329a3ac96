import { constants, createBrotliDecompress, createGzip, createUnzip } from 'node:zlib';
import { Problem } from '../../platform/problem.js';

const DECODERS = new Map([
  ['gzip', createUnzip],
  ['deflate', createUnzip],
  ['br', createBrotliDecompress],
]);

// zlib works on other threads, and each chunk is a trip there and back.
const chunkSize = 64 * 1024;

/** A stream that takes a body in this Content-Encoding, and writes it plain into `sink`. */
export function decodingInto(sink, encoding, onError) {
  if (!encoding || encoding === 'identity') return sink;
  const decoder = DECODERS.get(String(encoding).toLowerCase())?.({ chunkSize });
  if (!decoder) throw new Problem('connector_unavailable');
  decoder.on('error', onError).pipe(sink);
  return decoder;
}

/** Each chunk is flushed, so that a page which arrives slowly still shows as it comes. */
export function compressingInto(sink) {
  const gzip = createGzip({ level: 3, flush: constants.Z_SYNC_FLUSH });
  gzip.pipe(sink);
  return gzip;
}
