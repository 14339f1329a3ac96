import ICAL from 'ical.js';
import { RRuleTemporal } from 'rrule-temporal';
import { compactText } from './wallTime.js';

const STEPS_PER_ITEM = 100_000;
// A step in the Chinese or Hebrew calendar costs about this many Gregorian ones.
const OTHER_CALENDAR_COST = 20;

/**
 * Gives `expand(rule, {start, from, to}, steps)`: the wall times of a rule within a window. An item's rules share one
 * allowance of steps, and a rule that needs more than its own throws, so no item can hold the server up.
 * UNTIL is the caller's to apply, since it is not always in wall time.
 */
export function createExpander() {
  let stepsLeft = STEPS_PER_ITEM;
  return ({ until, ...rule }, { start, from, to }, steps) => {
    if (to < from || to < start) return [];
    stepsLeft -= steps;
    if (stepsLeft < 0) throw new Error('Too many rules');
    const maxIterations = /^(gregorian)?$/i.test(rule.rscale ?? '') ? steps : Math.ceil(steps / OTHER_CALENDAR_COST);
    const rruleString = `DTSTART:${compactText(start)}\nRRULE:${ICAL.design.icalendar.value.recur.toICAL(rule)}`;
    return new RRuleTemporal({ rruleString, maxIterations, maxCandidateEvaluations: 2 * maxIterations })
      .between(new Date(from), new Date(to), true)
      .map((occurrence) => occurrence.epochMilliseconds);
  };
}
