import { createSession } from '../../mobile/src/session/session.js';
import { createTestDevice } from '../mobile/testDevice.js';
import { startFaultyNetwork } from './faultyNetwork.js';

/** A phone without a screen, holding `person`'s token. Each `launch()` is a cold start of the app's session. */
export async function createHandset(test, inro, person, parts) {
  const network = await startFaultyNetwork(inro.url);
  test.after(network.stop);
  const device = createTestDevice({ serverUrl: network.url, clock: inro.clock, ...parts });
  await device.keystore.write(person.token);

  async function launch() {
    const session = createSession(device);
    await session.start();
    const state = session.store.getState;
    return {
      ...session,
      state,
      /** Such as "active" or "held locked". */
      standing: () => [state().status, state().reason].filter(Boolean).join(' '),
      leave() {
        device.appState.change('background');
        return session.onBackground();
      },
      comeBack() {
        device.appState.change('active');
        return session.onForeground();
      },
    };
  }

  return { device, network, launch };
}
