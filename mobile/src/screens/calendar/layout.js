import { addDays } from 'date-fns/addDays';
import { fillsDays, touchesDay } from '../../calendar/eventTimes.js';

const DAY_MINUTES = 24 * 60;
// A shorter event would have no room for its title.
const LEAST_MINUTES = 25;

/** By the clock on the wall, so that a day of 23 or 25 hours still lines up with its labels. */
export const minuteOfDay = (instant) => new Date(instant).getHours() * 60 + new Date(instant).getMinutes();

/** Gives each `{start, end}` the first `lane` that is free, and the number of `lanes` in its cluster of overlaps. */
function intoLanes(pieces) {
  const clusters = [];
  for (const piece of pieces.sort((a, b) => a.start - b.start || b.end - a.end)) {
    if (!clusters.at(-1)?.ends.some((end) => end > piece.start)) clusters.push({ ends: [], members: [] });
    const { ends, members } = clusters.at(-1);
    const free = ends.findIndex((end) => end <= piece.start);
    const lane = free < 0 ? ends.length : free;
    ends[lane] = piece.end;
    members.push({ ...piece, lane });
  }
  return clusters.flatMap(({ ends, members }) => members.map((member) => ({ ...member, lanes: ends.length })));
}

/** A day's timed events, with `start` and `end` in minutes. */
export function layOutHours(events, day) {
  const pieces = events
    .filter((event) => !fillsDays(event) && touchesDay(event, day))
    .map((event) => {
      const start = Math.min(event.from < +day ? 0 : minuteOfDay(event.from), DAY_MINUTES - LEAST_MINUTES);
      const end = event.to < +addDays(day, 1) ? minuteOfDay(event.to) : DAY_MINUTES;
      return { event, start, end: Math.max(end, start + LEAST_MINUTES) };
    });
  return intoLanes(pieces);
}

/** The all-day and multi-day events, with `start` and `end` as positions in `days`. */
export function layOutDays(events, days) {
  const pieces = events.filter(fillsDays).map((event) => {
    const touched = days.map((day) => touchesDay(event, day));
    return { event, start: touched.indexOf(true), end: touched.lastIndexOf(true) + 1 };
  });
  return intoLanes(pieces.filter(({ start }) => start >= 0));
}
