import { limits } from '@inro/rules/limits.js';
import { startStopwatch } from './stopwatch.js';

/** Keeps `online` in the store, and times how long the server has been out of reach. */
export function createReachability({ appState, clock }, store) {
  let connected = true;
  let offlineMs = null;

  // Phones cut the network of apps in the background, so only what is found in front starts or ends the count.
  const inFront = () => appState.current() !== 'background';

  function found() {
    offlineMs = null;
    store.setState({ online: true });
  }

  function lost() {
    if (inFront() && store.getState().token) offlineMs ??= startStopwatch(clock);
    store.setState({ online: false });
  }

  /** With nobody signed in the server is not asked, so the phone's own view of its network is all there is. */
  function reset() {
    offlineMs = null;
    store.setState({ online: connected });
  }

  return {
    found,
    lost,
    reset,
    lostTooLong: () => inFront() && offlineMs?.() > limits.offlineMs,
    setConnected(value) {
      connected = value;
      if (!store.getState().token) reset();
      else if (!connected) lost();
    },
  };
}
