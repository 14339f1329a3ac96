import { MINUTE, SECOND } from '@inro/rules/limits.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { startStopwatch } from './stopwatch.js';

const OFFLINE_RETRY_MS = 5 * SECOND;

function followAppState({ device: { appState }, session }) {
  // The process may have been started with no screen, to identify a call.
  let away = session.store.getState().status !== 'starting';
  function follow(state) {
    if (away === (state === 'background')) return;
    away = !away;
    if (away) session.onBackground();
    else session.onForeground();
  }
  follow(appState.current());
  return appState.subscribe(follow);
}

/** Looks at the clock every second and at closing time. Asks the server every minute, and at opening and closing. */
function followClock({ device: { appState, clock }, session }) {
  let sinceAsked = startStopwatch(clock);
  let last = {};
  let timer;
  function tick() {
    session.enforce();
    const { hours, online } = session.store.getState();
    const open = hours?.isOpen();
    const turned = hours === last.hours && open !== last.open;
    last = { hours, open };
    if (appState.current() !== 'background' && (turned || sinceAsked() >= (online ? MINUTE : OFFLINE_RETRY_MS))) {
      sinceAsked = startStopwatch(clock);
      session.recheck();
    }
    timer = setTimeout(tick, open ? Math.min(SECOND, hours.remainingMs()) : SECOND);
  }
  tick();
  const unsubscribe = session.store.subscribe(({ hours }) => {
    if (hours !== last.hours) last = { hours, open: hours?.isOpen() };
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function informQueries({ device: { appState }, session: { store } }) {
  onlineManager.setEventListener((setOnline) => {
    setOnline(store.getState().online);
    return store.subscribe(({ online }) => setOnline(online));
  });
  focusManager.setEventListener((setFocused) => {
    const follow = (state) => setFocused(state !== 'background');
    follow(appState.current());
    return appState.subscribe(follow);
  });
}

/** Runs the session's checks on the phone's events, for as long as the app has a screen. Returns its undoing. */
export function supervise(runtime) {
  const stops = [
    followAppState(runtime),
    followClock(runtime),
    runtime.device.network.subscribe(runtime.session.onNetwork),
  ];
  informQueries(runtime);
  return () => stops.forEach((stop) => stop());
}
