// Imported before anything else, this puts the whole process at 09:41 on the coming Thursday in Tokyo. The sample's
// dates count from now, so every tour sees the same working morning.
import { DAY, HOUR, MINUTE } from '@inro/rules/limits.js';

const WEEK = 7 * DAY;
const TOKYO_OFFSET_MS = 9 * HOUR;
// 1 January 1970 was a Thursday.
const TIME_OF_WEEK = 9 * HOUR + 41 * MINUTE - TOKYO_OFFSET_MS;

const realNow = Date.now;
export const morningOffsetMs = WEEK - ((realNow() - TIME_OF_WEEK) % WEEK);

process.env.TZ = 'Asia/Tokyo';
Date.now = () => realNow() + morningOffsetMs;
