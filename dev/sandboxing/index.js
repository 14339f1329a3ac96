import { fileURLToPath } from 'node:url';
import { findSandboxing } from '../../server/src/sandbox/index.js';

const here = (name) => fileURLToPath(new URL(name, import.meta.url));

export const plainRunner = [process.execPath, here('plainRunner.js')];

export const withRoughOffice = () => findSandboxing(here('roughOffice.js'));

/** The real sandbox, with a stand-in for bubblewrap or LibreOffice where one is not installed. */
export function devSandboxing() {
  const real = findSandboxing();
  const found = real.programs.libreOffice ? real : withRoughOffice();
  return { ...found, confinement: found.confinement ?? plainRunner };
}
