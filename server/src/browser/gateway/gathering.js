import { Writable } from 'node:stream';
import { WHOLE_BYTES } from './encoding.js';

// How long a body of unknown length may take to arrive whole.
const PATIENCE_MS = 20;

/**
 * A stream that offers a short body to `sendWhole`, because the trips to zlib's threads would cost more than the work.
 * A body that is long, slow or declined goes into the stream that `startStream` gives.
 */
export function gathering({ declaredLength, sendWhole, startStream }) {
  const chunks = [];
  let size = 0;
  let stream;
  let patience;

  function stopGathering() {
    clearTimeout(patience);
    try {
      stream = startStream();
      chunks.splice(0).forEach((chunk) => stream.write(chunk));
    } catch (error) {
      gatherer.destroy(error);
    }
  }

  const gatherer = new Writable({
    write(chunk, _encoding, done) {
      if (stream) return void (stream.write(chunk) ? done() : stream.once('drain', done));
      chunks.push(chunk);
      size += chunk.length;
      if ((declaredLength ?? size) > WHOLE_BYTES) stopGathering();
      else if (!declaredLength) patience ??= setTimeout(stopGathering, PATIENCE_MS);
      done();
    },
    final(done) {
      clearTimeout(patience);
      if (!stream && !sendWhole(Buffer.concat(chunks))) stopGathering();
      stream?.end();
      done();
    },
  });
  return gatherer;
}
