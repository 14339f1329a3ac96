import { createStore } from 'zustand';
import { logOut } from '../api/auth.js';
import { createHttp } from '../api/client.js';
import { fetchPolicy } from '../api/policy.js';
import { createWorkspace } from './workspace.js';

const NOBODY = { token: null, user: null, tenant: null, policy: null };

/** Who is signed in, and whether they may work. `status` is `starting`, `signedOut`, `held` or `active`. */
export function createSession(device) {
  const store = createStore(() => ({ status: 'starting', reason: null, online: true, workspace: null, ...NOBODY }));
  const http = createHttp({
    serverUrl: device.serverUrl,
    readToken: () => store.getState().token,
    keepToken,
    onRefusal,
  });
  const session = { store, http, start, begin, recheck, signOut, onRefusal };

  async function keepToken(token) {
    await device.keystore.write(token);
    store.setState({ token });
  }

  function leave(state) {
    const { workspace } = store.getState();
    store.setState({ ...state, workspace: null });
    return workspace?.wipe();
  }

  async function signOut(reason = null) {
    logOut(http, store.getState().token).catch(() => {});
    await Promise.all([leave({ status: 'signedOut', reason, ...NOBODY }), device.keystore.erase()]);
  }

  /** Reacts to an error code from the server, whether it came by HTTP or on the socket. */
  function onRefusal(code) {
    if (code === 'unauthorized' || code === 'connector_unauthorized') signOut(code);
    if (code === 'contract_inactive' || code === 'outside_usage_hours') leave({ status: 'held', reason: code });
  }

  async function recheck() {
    try {
      const { user, tenant, ...policy } = await fetchPolicy(http);
      const workspace = store.getState().workspace ?? createWorkspace({ device, session });
      store.setState({ status: 'active', reason: null, user, tenant, policy, workspace });
    } catch (error) {
      const { token, workspace } = store.getState();
      if (token && !workspace) store.setState({ status: 'held', reason: error.code });
    }
  }

  async function start() {
    const token = await device.keystore.read();
    store.setState(token ? { token } : { status: 'signedOut' });
    if (token) await recheck();
  }

  async function begin(token) {
    await keepToken(token);
    await recheck();
  }

  return session;
}
