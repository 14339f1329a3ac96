import { createStore } from 'zustand';
import { logOut } from '../api/auth.js';
import { createHttp } from '../api/client.js';
import { reportAppCheck, reportLock } from '../api/policy.js';
import { createChecks, SERVER_HOLDS } from './checks.js';
import { createIdleLock } from './idleLock.js';
import { createReachability } from './reachability.js';
import { createWorkspace } from './workspace.js';

const NOBODY = { token: null, user: null, tenant: null, policy: null, hours: null, appCheck: null };

/**
 * Who is signed in, and whether they may work. `status` is `starting`, `signedOut`, `held` or `active`, and only
 * `active` has a workspace. A held session's `reason` is `locked`, a finding of the app-list check or an error code.
 */
export function createSession(device) {
  const store = createStore(() => ({ status: 'starting', reason: null, online: true, workspace: null, ...NOBODY }));
  const readToken = () => store.getState().token;
  const http = createHttp({ serverUrl: device.serverUrl, readToken, keepToken, onRefusal });
  const idleLock = createIdleLock(device, () => reportLock(http).catch(() => {}));
  const reachability = createReachability(device, store);
  let starting;
  let keystoreWork = Promise.resolve();
  let wiping = Promise.resolve();

  const outcomes = { open, hold, signOut, failAppCheck, wiped: () => wiping };
  const checks = createChecks({ device, store, http, idleLock, reachability }, outcomes);
  const session = { ...checks, store, http, start, begin, signOut, onRefusal };

  // One at a time, so that a slow write cannot bring back a token that was erased after it.
  const inKeystore = (work) => (keystoreWork = keystoreWork.then(work, work));

  // On disk before its first use, which is what retires the token that it replaces.
  async function keepToken(token) {
    const replaced = readToken();
    await inKeystore(() => device.keystore.write(token));
    if (readToken() === replaced) store.setState({ token });
  }

  function open() {
    const workspace = store.getState().workspace ?? createWorkspace({ device, session });
    store.setState({ status: 'active', reason: null, workspace });
  }

  /** The one wipe. */
  function leave(state) {
    const { workspace } = store.getState();
    store.setState({ ...state, workspace: null });
    if (workspace) wiping = workspace.wipe();
  }

  function hold(reason) {
    leave({ status: 'held', reason });
  }

  async function forget(state) {
    checks.dropPending();
    leave({ ...NOBODY, ...state });
    reachability.reset();
    await Promise.all([wiping, inKeystore(() => device.keystore.erase())]);
  }

  function signOut(reason = null) {
    if (readToken()) logOut(http, readToken()).catch(() => {});
    return forget({ status: 'signedOut', reason });
  }

  function failAppCheck(appCheck) {
    const parting = http.detach();
    reportAppCheck(parting, appCheck)
      .finally(() => logOut(http, parting.readToken()))
      .catch(() => {});
    return forget({ status: 'held', reason: appCheck.finding, appCheck });
  }

  /** Reacts to an error code from the server, whether it came by HTTP or on the socket. */
  function onRefusal(code) {
    // Sign-in, too, can learn that the contract is inactive.
    if (!readToken() && code !== 'contract_inactive') return;
    if (code === 'unauthorized' || code === 'connector_unauthorized') signOut(code);
    if (SERVER_HOLDS.includes(code)) {
      checks.dropPending();
      reachability.found();
      hold(code);
    }
    if (code === 'outside_usage_hours') checks.recheck();
    if (code === 'unreachable' || code === 'feature_disabled' || code === 'forbidden') checks.recheckUnlessBusy();
  }

  async function resume() {
    // A keystore that the phone has reset cannot be read, which is the same as an empty one.
    const token = await device.keystore.read().catch(() => null);
    store.setState(token ? { token } : { status: 'signedOut' });
    await checks.recheck();
  }

  /** Takes up the stored session, once. It needs no screen, and does not count as use. */
  function start() {
    return (starting ??= resume());
  }

  async function begin(token) {
    checks.dropPending();
    await keepToken(token);
    idleLock.release();
    await checks.recheck();
  }

  return session;
}
