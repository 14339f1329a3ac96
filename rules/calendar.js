import { z } from 'zod';
import { davLine, davNotes, version } from './davFields.js';
import { email, id } from './fields.js';
import { limits } from './limits.js';

export const repeats = ['none', 'daily', 'weekdays', 'weekly', 'fortnightly', 'monthly', 'yearly'];
export const responses = ['accepted', 'tentative', 'declined'];

const inKnownYears = [(value) => value >= '1600' && value < '3000', 'Must lie between the years 1600 and 2999'];
const date = z.iso.date().refine(...inKnownYears);
export const dateOrInstant = z.union([z.iso.date(), z.iso.datetime({ offset: true })]).refine(...inKnownYears);
const isPlainDate = (value) => !value.includes('T');

const fields = z.strictObject({
  title: davLine(1000).min(1, 'Must not be empty'),
  allDay: z.boolean(),
  start: dateOrInstant,
  end: dateOrInstant,
  location: davLine(2000),
  notes: davNotes,
  attendees: z.array(email).max(limits.eventAttendees),
  // `custom` stands for a rule that another program wrote, and leaves it as it is.
  repeat: z.enum([...repeats, 'custom']),
  repeatUntil: date.nullable(),
  timeZone: z.string().max(100),
});

function checkTimes({ allDay = false, start, end }, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  if (!start && !end && !allDay) return;
  if (!start || !end) return refuse('end', 'Give start and end together');
  if (isPlainDate(start) !== allDay || isPlainDate(end) !== allDay) {
    return refuse('start', 'All-day events have plain dates, and other events have instants');
  }
  const length = Date.parse(end) - Date.parse(start);
  if (length < 0 || (allDay && length === 0)) refuse('end', 'Must be after the start');
}

/** An all-day event has plain dates and an exclusive end. */
export const newEventSchema = fields
  .partial()
  .required({ title: true, start: true, end: true })
  .extend({ calendarId: id.optional() })
  .superRefine(checkTimes);

export const eventChangesSchema = fields.partial().superRefine(checkTimes);

/** Which occurrences of a series a change is for. */
export const scope = z.enum(['one', 'all']).default('one');

export const eventPatchSchema = eventChangesSchema.safeExtend({ version, scope });
