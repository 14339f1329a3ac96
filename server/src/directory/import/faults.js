import { Problem } from '../../platform/problem.js';

const MOST_COLLECTED = 50;
const MOST_IN_MESSAGE = 5;

export const unreadableFile = (message) => new Problem('invalid_request', { message });

/** Gathers what is wrong with a file, so that one attempt names many rows. */
export function collectFaults(columns) {
  const errors = [];

  function throwIfAny() {
    if (errors.length === 0) return;
    const named = errors
      .slice(0, MOST_IN_MESSAGE)
      .map(({ row, column, cause }) => `Row ${row}, column ${column}: ${cause}.`);
    const more = errors.length > named.length ? ' More faults follow.' : '';
    throw new Problem('invalid_request', { message: `${named.join(' ')}${more} Nothing was imported.`, errors });
  }

  /** `field` is a column's field, or the number of a column that has no heading. */
  function add(row, field, cause) {
    errors.push({ row, column: columns[field]?.heading ?? String(field), cause });
    if (errors.length === MOST_COLLECTED) throwIfAny();
  }

  return { add, throwIfAny };
}
