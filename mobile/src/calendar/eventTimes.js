import { DAY } from '@inro/rules/limits.js';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';

export const plainDate = (date) => format(date, 'yyyy-MM-dd');

/** An event with `from` and `to` in milliseconds. Plain dates become the phone's own midnights. */
export const withSpan = (event) => ({ ...event, from: +parseISO(event.start), to: +parseISO(event.end) });

export const touchesDay = ({ from, to }, day) => from < +addDays(day, 1) && (to > +day || from === +day);

/** Such events go above the hours, not among them. */
export const fillsDays = ({ allDay, from, to }) => allDay || to - from >= DAY;

export const isOff = ({ status, response }) => status === 'CANCELLED' || response === 'declined';

export const isWithinOneDay = ({ from, to }) => isSameDay(from, Math.max(from, to - 1));
