import { checkAppList } from '@inro/rules/appList.js';
import { replaceEqualDeep } from '@tanstack/react-query';
import { checkIn, fetchPolicy, reportAppCheck } from '../api/policy.js';
import { readHours } from './hours.js';

// Only the server can lift these, so they stand while it cannot be asked.
export const SERVER_HOLDS = ['contract_inactive', 'outside_usage_hours'];

/** Decides among the session's `outcomes`. The phone alone can close the app; opening it takes the server's word. */
export function createChecks({ device, store, http, idleLock, reachability }, outcomes) {
  // Checks are numbered, and one counts only if nothing newer has: no later check, refusal or sign-out.
  let started = 0;
  let counted = 0;
  let pending = 0;
  let policyOfLastSkip = null;

  const dropPending = () => void (counted = started);

  async function checkApps({ appListMode, appPackages }) {
    const list = { appListMode, appPackages };
    const result = await checkAppList(list, device);
    return result && { ...result, list, platform: device.platform, failed: result.finding !== 'app_check_skipped' };
  }

  function reasonToHold() {
    const { hours, policy } = store.getState();
    const locked = idleLock.check(policy.sessionIdleMinutes);
    if (!hours.isOpen()) return 'outside_usage_hours';
    return locked ? 'locked' : null;
  }

  function reportSkip(appCheck) {
    const { policy } = store.getState();
    if (policy === policyOfLastSkip) return;
    policyOfLastSkip = policy;
    reportAppCheck(http, appCheck).catch(() => (policyOfLastSkip = null));
  }

  async function reportUse() {
    const answer = await checkIn(http);
    idleLock.noteCheckIn();
    return answer;
  }

  async function ask() {
    const userBefore = store.getState().user;
    const checkedIn = idleLock.isAttended();
    const answer = await (checkedIn ? reportUse() : fetchPolicy(http));
    const { user, tenant, idleMs, serverTime, zoneOffsetMs, openPeriods, extraTimeUntil, ...policy } = answer;
    const hours = readHours(answer, device.clock);
    const appCheck = await checkApps(policy);
    await outcomes.wiped();
    return { user, userBefore, tenant, policy, hours, idleMs, appCheck, checkedIn };
  }

  function adopt({ user, userBefore, tenant, policy, hours, idleMs, appCheck }) {
    const known = store.getState();
    reachability.found();
    const overtaken = policy.version < known.policy?.version;
    if (appCheck?.failed && !overtaken) return outcomes.failAppCheck(appCheck);
    store.setState({
      hours: overtaken ? known.hours : hours,
      policy: policy.version <= known.policy?.version ? known.policy : policy,
      tenant: replaceEqualDeep(known.tenant, tenant),
      // A preference saved while this answer travelled is newer than it.
      user: known.user === userBefore ? replaceEqualDeep(known.user, user) : known.user,
    });
    if (appCheck && !overtaken) reportSkip(appCheck);
    idleLock.hear(idleMs, policy.sessionIdleMinutes);
    const reason = reasonToHold();
    return reason ? outcomes.hold(reason) : outcomes.open();
  }

  function bear(error) {
    const { workspace, reason } = store.getState();
    if (error.code === 'unreachable') reachability.lost();
    else reachability.found();
    if (reachability.lostTooLong()) return outcomes.signOut('offline_too_long');
    if (!workspace && !SERVER_HOLDS.includes(reason) && !idleLock.isLocked()) outcomes.hold(error.code);
  }

  /** Fetches the policy and repeats every check. */
  async function recheck() {
    if (!store.getState().token) return;
    const turn = (started += 1);
    pending += 1;
    const result = await ask().catch((error) => ({ error }));
    pending -= 1;
    if (turn <= counted) return;
    counted = turn;
    if (result.error) return bear(result.error);
    await adopt(result);
    // The server has just confirmed that the absence was short, so the idle time starts afresh.
    if (!result.checkedIn && store.getState().token && idleLock.isAttended()) await reportUse().catch(() => {});
  }

  /** Closes the app if the hours or the idle limit in memory say so. */
  function enforce() {
    const { status, reason } = store.getState();
    const due = (status === 'active' || reason === 'locked') && reasonToHold();
    if (due && due !== reason) outcomes.hold(due);
  }

  /** The list in memory is checked at once, because the server may be slow or out of reach. */
  async function enforceAppList() {
    const { policy } = store.getState();
    const appCheck = policy && (await checkApps(policy));
    if (!appCheck || store.getState().policy !== policy) return;
    if (appCheck.failed) await outcomes.failAppCheck(appCheck);
    else reportSkip(appCheck);
  }

  return {
    recheck,
    recheckUnlessBusy: () => pending === 0 && recheck(),
    enforce,
    dropPending,

    /** Takes a `policy` event from the socket. One that does not follow from the version in memory is fetched whole. */
    async onPolicyEvent({ since, changed, hours }) {
      const { policy } = store.getState();
      if (!changed || policy?.version !== since) return recheck();
      store.setState({
        policy: replaceEqualDeep(policy, { ...policy, ...changed }),
        ...(hours && { hours: readHours(hours, device.clock) }),
      });
      enforce();
      await enforceAppList();
      // Extra time moves the hours within one version, so an answer on its way could not be told to be older.
      if (hours && pending > 0) await recheck();
    },

    async onBackground() {
      const lastCheckIn = idleLock.isAttended() && recheck();
      idleLock.leave();
      await lastCheckIn;
    },

    async onForeground() {
      dropPending();
      idleLock.comeBack(store.getState().policy?.sessionIdleMinutes);
      enforce();
      await enforceAppList();
      await recheck();
    },

    onNetwork(connected) {
      reachability.setConnected(connected);
      if (connected && !store.getState().online) recheck();
    },

    async unlock(prompt) {
      if (!(await device.screenLock.unlock(prompt))) return;
      idleLock.release();
      await recheck();
    },

    /** Blocked's Retry. Once the session has ended, a pass leads to Sign-in. */
    async retry() {
      const { token, appCheck: before } = store.getState();
      if (token) return recheck();
      const appCheck = before && (await checkApps(before.list));
      if (store.getState().appCheck !== before) return;
      if (appCheck) store.setState({ reason: appCheck.finding, appCheck });
      else await outcomes.signOut();
    },
  };
}
