import { setImmediate as nextTurn } from 'node:timers/promises';

const SLICE_BYTES = 256 * 1024;

/** nodemailer encodes each chunk in one go, so it gets large content in slices, with other requests served between. */
export async function* slicesOf(bytes) {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await nextTurn();
    yield bytes.subarray(start, start + SLICE_BYTES);
  }
}
