import { Writable } from 'node:stream';
import zlib from 'node:zlib';
import { Problem } from '../../platform/problem.js';

const { BROTLI_OPERATION_FLUSH, BROTLI_PARAM_LGWIN, BROTLI_PARAM_QUALITY, Z_SYNC_FLUSH } = zlib.constants;

// Up to this size, coding a body on the spot takes about a millisecond.
const WHOLE_BYTES = 256 * 1024;
const chunkSize = 64 * 1024;

const decoder = (whole, stream) => ({
  whole: (bytes) => whole(bytes, { chunkSize, maxOutputLength: WHOLE_BYTES }),
  stream: () => stream({ chunkSize }),
});

const DECODERS = new Map([
  ['gzip', decoder(zlib.unzipSync, zlib.createUnzip)],
  ['deflate', decoder(zlib.unzipSync, zlib.createUnzip)],
  ['br', decoder(zlib.brotliDecompressSync, zlib.createBrotliDecompress)],
]);

const params = { [BROTLI_PARAM_QUALITY]: 1, [BROTLI_PARAM_LGWIN]: 18 };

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

/** zlib's streams work on other threads, and the trips cost more than a small body that arrives all at once. */
function codingInto(sink, codec, onError) {
  const chunks = [];
  let size = 0;
  let stream;
  let waiting;

  function startStream() {
    clearImmediate(waiting);
    stream = codec.stream().on('error', onError);
    stream.pipe(sink);
    chunks.splice(0).forEach((chunk) => stream.write(chunk));
    return stream;
  }

  function codeWhole() {
    try {
      return codec.whole(Buffer.concat(chunks));
    } catch {
      // Too large after all, or damaged, which the stream will report.
      return null;
    }
  }

  return new Writable({
    write(chunk, _encoding, done) {
      if (stream) return void (stream.write(chunk) ? done() : stream.once('drain', done));
      chunks.push(chunk);
      size += chunk.length;
      if (size > WHOLE_BYTES) startStream();
      else waiting ??= setImmediate(startStream);
      done();
    },
    final(done) {
      clearImmediate(waiting);
      const coded = !stream && codeWhole();
      if (coded) sink.end(coded);
      else (stream ?? startStream()).end();
      done();
    },
  });
}

/** A stream that takes a body in this Content-Encoding, and writes it plain into `sink`. */
export function decodingInto(sink, encoding, onError) {
  if (!encoding || encoding === 'identity') return sink;
  const codec = DECODERS.get(String(encoding).toLowerCase());
  if (!codec) throw new Problem('connector_unavailable');
  return codingInto(sink, codec, onError);
}

export const encodingInto = (sink, encoding, onError) =>
  encoding ? codingInto(sink, ENCODERS[encoding], onError) : sink;
