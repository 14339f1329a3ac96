import { setTimeout as delay } from 'node:timers/promises';
import { limits, SECOND } from '@inro/rules/limits.js';
import { contributions } from '../platform/process.js';
import { searchPeople } from './search.js';

const SOURCE_PATIENCE_MS = 2 * SECOND;
const COLLEAGUES_FIRST = 5;

/** Addresses to complete what someone is typing. A source that fails or is slow only makes the list shorter. */
export async function suggestPeople(services, actor, q) {
  const ask = (source) =>
    Promise.race([source(services, actor, q).catch(() => []), delay(SOURCE_PATIENCE_MS, [], { ref: false })]);
  const [{ items }, ...others] = await Promise.all([
    actor.policy.features.directory ? searchPeople(services, actor, { q }) : { items: [] },
    ...contributions(services, 'suggestionSources').map(ask),
  ]);

  const byAddress = new Map();
  for (const { name, email } of items.toSpliced(COLLEAGUES_FIRST, 0, ...others.flat().slice(0, limits.pageSize))) {
    if (email && !byAddress.has(email.toLowerCase())) byAddress.set(email.toLowerCase(), { name, email });
  }
  return { items: [...byAddress.values()].slice(0, limits.pageSize), nextCursor: null };
}
