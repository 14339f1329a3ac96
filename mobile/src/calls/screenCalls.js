import { MINUTE } from '@inro/rules/limits.js';
import { runtimeOf } from '../session/runtime.js';
import { callerCard } from './callerCard.js';
import { memorise } from './callerMemory.js';
import { decideCall } from './decideCall.js';

const REFRESH_MS = 15 * MINUTE;

/** Decides on incoming calls for as long as the process lives. An entry point calls it, as no screen may ever mount. */
export function screenCalls(device) {
  if (!device.calls) return;
  const runtime = runtimeOf(device);
  const { store } = runtime.session;

  function refreshMemory() {
    const { workspace } = store.getState();
    if (workspace && device.appState.current() === 'active') memorise(workspace);
  }
  store.subscribe((state, previous) => {
    if (state.workspace !== previous.workspace || state.policy?.version !== previous.policy?.version) refreshMemory();
  });
  device.appState.subscribe(refreshMemory);
  setInterval(refreshMemory, REFRESH_MS);

  device.calls.onCall(async (number) => {
    const { caller, reject } = await decideCall(runtime, number);
    const isStillSignedIn = store.getState().user !== null;
    return { reject, card: caller && isStillSignedIn ? callerCard(runtime, caller, number) : null };
  });
}
