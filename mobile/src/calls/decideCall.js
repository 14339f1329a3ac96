import { blocksUnknownCalls, describeCaller, findCallers } from '@inro/rules/calls.js';
import { enabledConnectors } from '@inro/rules/connectors.js';
import { toE164 } from '@inro/rules/phones.js';
import { lookUpCaller } from '../api/calls.js';
import { recall } from './callerMemory.js';

const JUST_RING = { caller: null, reject: false };

const mayScreen = ({ status, reason }) => status === 'active' || (status === 'held' && reason === 'locked');

async function settledState(session) {
  const wasRunning = session.store.getState().status !== 'starting';
  await session.start();
  // With no screen, nothing else notices that usage hours have ended or begun, or that the network is back.
  session.enforce();
  const state = session.store.getState();
  if (wasRunning && state.status === 'held' && !mayScreen(state)) await session.recheck();
  return session.store.getState();
}

/** Whether memory alone proves that a number it lacks must be rejected. Personal contacts are not in it. */
function rejectsOffline({ list, pause }, policy, now) {
  if (!list || !pause || enabledConnectors(policy, 'contacts').length > 0) return false;
  return blocksUnknownCalls(policy) && !(Date.parse(pause.pausedUntil) > now);
}

/** `{caller, reject}` for an incoming number, which is null when withheld. Whenever Inro cannot tell, the call rings. */
export async function decideCall({ session, device }, number) {
  const state = await settledState(session);
  const { policy, tenant, workspace } = state;
  if (!mayScreen(state)) return JUST_RING;

  const memory = workspace && policy.features.callerId ? recall(workspace) : {};
  const e164 = memory.list && toE164(number, tenant.region);
  const colleague = e164 && describeCaller(findCallers(memory.list, e164));
  if (colleague) return { caller: colleague, reject: false };

  // The server also knows personal contacts, and whoever joined since the list was loaded.
  try {
    return { ...JUST_RING, ...(await lookUpCaller(session.http, number)) };
  } catch (error) {
    return { caller: null, reject: error.code === 'unreachable' && rejectsOffline(memory, policy, device.clock.now()) };
  }
}
