import { DAY } from '@inro/rules/limits.js';

// A wall time is what a clock on the wall shows, held as the milliseconds of that reading in UTC.
// Series repeat in wall time; a zone then turns each reading into an instant.

export function parseWall(text) {
  const wall = Date.parse(text.length === 10 ? text : `${text.slice(0, 19)}Z`);
  if (Number.isNaN(wall)) throw new Error('Not a date');
  return wall;
}

export const dateText = (wall) => new Date(wall).toISOString().slice(0, 10);
export const dateTimeText = (wall) => new Date(wall).toISOString().slice(0, 19);
export const instantText = (instant) => `${dateTimeText(instant)}Z`;
export const compactText = (instant) => instantText(instant).replace(/[-:]/g, '');

export const dayOf = (wall) => Math.floor(wall / DAY) * DAY;
export const timeOfDay = (wall) => wall - dayOf(wall);

export const toWall = (zone, instant) => instant + zone.offsetAt(instant);

/** As RFC 5545 asks, a reading that happens twice means the first, and one that is skipped takes the earlier offset. */
export function toInstant(zone, wall) {
  const [earlier, later] = [wall - zone.offsetAt(wall - DAY), wall - zone.offsetAt(wall + DAY)];
  if (earlier === later || toWall(zone, earlier) === wall) return earlier;
  return toWall(zone, later) === wall ? later : earlier;
}
