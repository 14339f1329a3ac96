import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats assertions until they hold. The limit only ends a test that has failed; it measures nothing. */
export async function eventually(assertions, limitMs = 30_000) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    try {
      return await assertions();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(40);
    }
  }
}
