import { fileURLToPath } from 'node:url';
import { findSandboxing } from '../../server/src/sandbox/index.js';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

export const plainRunner = { confinement: [process.execPath, here('plainRunner.js')] };

/** The real sandbox where this machine has it, and a stand-in for each part that it lacks. */
export function devSandboxing() {
  const real = findSandboxing();
  return real.confinement ? real : { ...real, ...plainRunner };
}
