/** Random choices that repeat for one seed. `next()` is in [0, 1), like Math.random. */
export function seededRandom(seed) {
  const MODULUS = 2 ** 31 - 1;
  let state = 1 + ((seed * 7_368_787) % (MODULUS - 1));
  const next = () => (state = (state * 48_271) % MODULUS) / MODULUS;
  const below = (limit) => Math.floor(next() * limit);
  return { next, below, pick: (items) => items[below(items.length)] };
}
