import { DAY } from '@inro/rules/limits.js';
import { Problem } from '../platform/problem.js';
import { setSpan, spanFrom } from './changes.js';
import { instantOf, readMoments, readTiming, setMoments } from './document.js';
import { timesOf } from './facts.js';
import { isRecurring, overridesOf, slotOf } from './occurrences.js';
import { readRepeat, ruleOf, RULES, writeRule } from './repeats.js';
import { dateText, dayOf, parseWall, timeOfDay, toWall } from './wallTime.js';

const MONTHS_IN = { MONTHLY: 1, YEARLY: 12 };
const DAYS_IN = { DAILY: 1, WEEKLY: 7 };

const refuse = () =>
  new Problem('invalid_request', {
    message: 'start: The rule of this series does not allow that move. Choose how it repeats as well.',
    reason: 'rule_fixes_days',
  });

const monthOf = (wall) => new Date(wall).getUTCFullYear() * 12 + new Date(wall).getUTCMonth();
const dateOf = (wall) => new Date(wall).getUTCDate();
const dayIn = (month, date) => Date.UTC(Math.floor(month / 12), month % 12, date);

/** Gives the day to which each day of a series goes when the day `from` goes to `to`. */
function dayMover(rule, from, to) {
  if (from === to || !MONTHS_IN[rule?.freq]) return (day) => day + to - from;
  return (day) => dayIn(monthOf(day) + monthOf(to) - monthOf(from), dateOf(to));
}

/** The first day from `earliest` on that a plain rule through `day` falls on. */
function firstDayOf({ freq, interval = 1, byday }, day, earliest) {
  const fits = (candidate) => {
    if (byday) return new Date(candidate).getUTCDay() % 6 !== 0;
    if (DAYS_IN[freq]) return (day - candidate) % (DAYS_IN[freq] * interval * DAY) === 0;
    return dateOf(candidate) === dateOf(day) && (monthOf(day) - monthOf(candidate)) % MONTHS_IN[freq] === 0;
  };
  let first = Math.min(earliest, day);
  while (first < day && !fits(first)) first += DAY;
  return first;
}

function checkMove(rule, { movesDay, movesTime }) {
  const parts = Object.keys(rule).join();
  const setsTimes = /byhour|byminute|bysecond/.test(parts) || !(DAYS_IN[rule.freq] || MONTHS_IN[rule.freq]);
  if ((movesDay && /\bby/.test(parts)) || (setsTimes && (movesDay || movesTime))) throw refuse();
}

function endSeries(document, series, span) {
  for (const override of series.overrides.splice(0)) document.calendar.removeSubcomponent(override);
  for (const name of ['rrule', 'rdate', 'exdate']) series.master.removeAllProperties(name);
  setSpan(series.master, span);
}

/** Deleted and changed occurrences stay with their slots, and one that kept the series' times goes on keeping them. */
function moveExceptions(document, series, { moveSlot, spanAt }) {
  const { master } = series;
  const timing = readTiming(document, master);
  for (const override of overridesOf(document, series).values()) {
    const { start, days, ms } = readTiming(document, override.component);
    const isOnSchedule = slotOf(timing.start, start) === override.slot && days === timing.days && ms === timing.ms;
    const span = spanAt(moveSlot(override.slot));
    setMoments(override.component, 'recurrence-id', [span.start]);
    if (isOnSchedule) setSpan(override.component, span);
  }
  for (const name of ['exdate', 'rdate']) {
    const slots = readMoments(document, master, name).map((moment) => slotOf(timing.start, moment));
    const moved = slots.map((slot) => spanAt(moveSlot(slot)).start);
    setMoments(master, name, moved);
  }
}

/**
 * Changes the times or the rule of a whole series, so that `occurrence` lands on the times in `changes`.
 * Gives that occurrence's new slot, or nothing if the event no longer repeats.
 */
export function reschedule(document, series, occurrence, changes) {
  const { master } = series;
  const { start } = readTiming(document, master);
  const before = readRepeat(master, start);
  const repeat = !changes.repeat || changes.repeat === 'custom' ? before.repeat : changes.repeat;
  if (repeat === before.repeat && !changes.start) {
    const rule = ruleOf(master, start);
    if (rule && changes.repeatUntil !== undefined) writeRule(master, start, rule, changes.repeatUntil);
    return isRecurring(series) ? occurrence.slot : undefined;
  }

  const span = spanFrom(document, changes.start ? changes : timesOf(occurrence), start);
  if (repeat === 'none') return endSeries(document, series, span);

  const isNewRule = repeat !== before.repeat;
  const rule = isNewRule ? RULES[repeat] : ruleOf(master, start);
  const [from, time] = [dayOf(occurrence.slot), timeOfDay(span.start.wall)];
  // The series moves by as many days as this occurrence does, even if that had left its own day before.
  const to = from + dayOf(span.start.wall) - dayOf(slotOf(start, occurrence.start));
  const moveDay = dayMover(isNewRule ? undefined : rule, from, to);
  const movedFirstDay = moveDay(dayOf(start.wall));
  const firstDay = isNewRule ? firstDayOf(rule, to, movedFirstDay) : movedFirstDay;
  if (rule && !isNewRule) checkMove(rule, { movesDay: from !== to, movesTime: time !== timeOfDay(occurrence.slot) });
  if (from !== to && MONTHS_IN[rule?.freq] && dateOf(firstDay) !== dateOf(to)) throw refuse();

  const endWall = span.start.isDate ? span.end.wall : toWall(span.start.zone, instantOf(span.end));
  const spanAt = (wall) => ({
    start: { ...span.start, wall },
    end: { ...span.start, wall: wall + endWall - span.start.wall },
  });
  const timeShift = time - timeOfDay(occurrence.slot);
  const moveSlot = (slot) => moveDay(dayOf(slot)) + timeOfDay(slot) + timeShift;
  moveExceptions(document, series, { moveSlot, spanAt });
  if (occurrence.component !== master) setSpan(occurrence.component, span);

  const first = spanAt(firstDay + timeOfDay(start.wall) + timeShift);
  const movedUntil = before.repeatUntil && dateText(parseWall(before.repeatUntil) + to - from);
  setSpan(master, first);
  if (rule) writeRule(master, first.start, rule, changes.repeatUntil === undefined ? movedUntil : changes.repeatUntil);
  return moveSlot(occurrence.slot);
}
