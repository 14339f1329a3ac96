import { on } from 'node:events';
import { MessageChannel } from 'node:worker_threads';
import { MINUTE } from '@inro/rules/limits.js';
import { Piscina } from 'piscina';
import { Problem } from '../../platform/problem.js';
import { perProcess } from '../../platform/process.js';

export const IMPORTS_AT_ONCE = 2;
// Memory and time are capped, since a small workbook can describe billions of cells.
const HEAP_MB = 1536;
const LONGEST_PLANNING_MS = 3 * MINUTE;
const PAST_A_CAP = ['ERR_WORKER_OUT_OF_MEMORY', 'AbortError'];

const threadsOf = perProcess((services) => {
  const threads = new Piscina({
    filename: import.meta.resolve('./planThread.js'),
    name: 'postPlan',
    minThreads: 0,
    maxThreads: IMPORTS_AT_ONCE,
    idleTimeout: MINUTE,
    // Nearly all that reading allocates dies young.
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: HEAP_MB / 8 },
  });
  services.onStop(() => threads.destroy());
  return threads;
});

const explained = (error) =>
  PAST_A_CAP.includes(error.code ?? error.name)
    ? new Problem('too_large', { message: 'This file has too many cells. Save only the people, as CSV.' })
    : error;

/** The steps of planThread.js, which is where a file is read, so that no other request waits for it. */
export async function* planSteps(services, input) {
  const { port1: inbox, port2: port } = new MessageChannel();
  const messages = on(inbox, 'message');
  threadsOf(services)
    .run({ ...input, port }, { transferList: [port], signal: AbortSignal.timeout(LONGEST_PLANNING_MS) })
    .catch((error) => messages.throw(explained(error)));
  try {
    for await (const [step] of messages) {
      if (step.refusal) throw new Problem(step.refusal.code, step.refusal);
      yield step;
    }
  } finally {
    inbox.close();
  }
}
