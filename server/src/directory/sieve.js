const BUCKET_BITS = 9;
const SCATTER = 0x9e3779b1;

const bucketOfPair = (text, end) =>
  Math.imul((text.charCodeAt(end - 1) << 16) | text.charCodeAt(end), SCATTER) >>> (32 - BUCKET_BITS);

/**
 * Rules out most texts without reading them, from one bit for each text and kind of character pair.
 * `sieve(term)(index)` is true whenever that text holds the term, and seldom otherwise.
 */
export function createSieve(texts) {
  const words = Math.ceil(texts.length / 32);
  const bits = new Int32Array(words << BUCKET_BITS);
  texts.forEach((text, index) => {
    for (let end = 1; end < text.length; end += 1)
      bits[bucketOfPair(text, end) * words + (index >> 5)] |= 1 << (index & 31);
  });

  return function sieve(term) {
    const passing = new Int32Array(words).fill(-1);
    for (let end = 1; end < term.length; end += 1) {
      const start = bucketOfPair(term, end) * words;
      for (let word = 0; word < words; word += 1) passing[word] &= bits[start + word];
    }
    return (index) => (passing[index >> 5] & (1 << (index & 31))) !== 0;
  };
}
