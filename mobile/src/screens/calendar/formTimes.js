import { HOUR } from '@inro/rules/limits.js';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { plainDate } from '../../calendar/eventTimes.js';

// The form holds times as the server takes them. People see the last day of an all-day event, not the day after it.

const MORNING = 9;

export const shownTimes = ({ allDay, start, end }) => ({
  start: parseISO(start),
  end: addDays(parseISO(end), allDay ? -1 : 0),
});

const heldTimes = (allDay, start, end) =>
  allDay
    ? { allDay, start: plainDate(start), end: plainDate(addDays(end, 1)) }
    : { allDay, start: new Date(start).toISOString(), end: new Date(end).toISOString() };

export const anHourFrom = (start) => heldTimes(false, start, +start + HOUR);

/** The end moves with the start, unless it was before it. */
export function withStart(times, date) {
  const { start, end } = shownTimes(times);
  if (end < start) return heldTimes(times.allDay, date, end);
  return heldTimes(
    times.allDay,
    date,
    times.allDay ? addDays(date, differenceInCalendarDays(end, start)) : +date + (end - start),
  );
}

export const withEnd = (times, date) => heldTimes(times.allDay, shownTimes(times).start, date);

export function asAllDay(times) {
  const { start, end } = shownTimes(times);
  return heldTimes(true, start, Math.max(start, end - 1));
}

/** The `earlier` hours come back if the days are still theirs. */
export function asTimed(times, earlier) {
  const days = earlier && asAllDay(earlier);
  if (days?.start === times.start && days.end === times.end) return earlier;
  const { start, end } = shownTimes(times);
  return heldTimes(false, setHours(start, MORNING), setHours(end, MORNING + 1));
}
