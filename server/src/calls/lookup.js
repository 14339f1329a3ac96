import { blocksUnknownCalls, describeCaller } from '@inro/rules/calls.js';
import { toE164 } from '@inro/rules/phones.js';
import { findPeopleByPhone } from '../directory/index.js';
import { Problem } from '../platform/problem.js';
import { contributions } from '../platform/process.js';
import { currentPause } from './pause.js';

const HAS_NO_CONTACTS = ['connector_missing', 'connector_not_connected'];

/** The actor's own contacts with this number, or null if some could not be asked. */
async function findContacts(services, actor, number) {
  const ask = (source) =>
    source(services, actor, number).catch((error) => {
      if (!(error instanceof Problem)) throw error;
      return HAS_NO_CONTACTS.includes(error.code) ? [] : null;
    });
  const answers = await Promise.all(contributions(services, 'callerSources').map(ask));
  return answers.includes(null) ? null : answers.flat();
}

async function findHolders(services, actor, number) {
  if (!number) return [];
  const colleagues = await findPeopleByPhone(services.db, actor.tenant.id, number);
  return colleagues.length > 0 ? colleagues : findContacts(services, actor, number);
}

/** `{caller}`, with `reject` when the number is certainly unknown and blocking is on. The number is kept nowhere. */
export async function lookUpCaller(services, actor, text) {
  const holders = await findHolders(services, actor, toE164(text, actor.tenant.region));
  const isBlocked = holders?.length === 0 && blocksUnknownCalls(actor.policy);
  const reject = isBlocked && !(await currentPause(services, actor)).pausedUntil;
  return { caller: describeCaller(holders ?? []), ...(reject && { reject }) };
}
