import { after, before } from 'node:test';
import { startDavServer } from '../../../dev/systems/dav/server.js';
import { addDavPerson } from '../dav.js';
import { startInro } from '../inro.js';
import { startPhones } from '../phones.js';

/** Runs Inro and a CalDAV and CardDAV server around a suite. `inro` and `dav` are there once it has started. */
export function setUpDav(startServer = startDavServer) {
  const running = { addPerson: (options) => addDavPerson(running.inro, running.dav, options) };
  before(async () => {
    [running.inro, running.dav] = await Promise.all([startInro(), startServer()]);
  });
  after(async () => {
    await running.inro?.stop();
    await running.dav?.stop();
  });
  return running;
}

/** The same, with `phones`. */
export function setUpDavPhones() {
  after(() => running.phones?.stop());
  const running = setUpDav();
  before(async () => {
    running.phones = await startPhones(running.inro);
  });
  return running;
}
