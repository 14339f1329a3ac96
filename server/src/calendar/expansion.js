import { limits } from '@inro/rules/limits.js';
import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { createCpuAllowance } from './cpuAllowance.js';
import { compactText } from './wallTime.js';

const STEPS = { maxIterations: 2 * limits.seriesOccurrences, maxCandidateEvaluations: 4 * limits.seriesOccurrences };

// A usual rule takes under a millisecond. Anyone can send an invitation, and some rules take minutes in few steps.
const CPU_MS_PER_ITEM = 250;

/**
 * Gives `expand(rule, {start, from, to})` for one item: the wall times of a rule within a window. It throws once
 * the item has cost too much. UNTIL is the caller's to apply, since it is not always in wall time.
 */
export function createExpander() {
  const run = createCpuAllowance(CPU_MS_PER_ITEM);
  return ({ until, ...rule }, { start, from, to }) => {
    if (to < from || to < start) return [];
    const rruleString = `DTSTART:${compactText(start)}\nRRULE:${ICAL.design.icalendar.value.recur.toICAL(rule)}`;
    return run(() =>
      new RRuleTemporal({ rruleString, ...STEPS })
        .between(new Date(from), new Date(to), true)
        .map((occurrence) => occurrence.epochMilliseconds),
    );
  };
}
