import { z } from 'zod';
import { davLine, davNotes, version } from './davFields.js';
import { email, id } from './fields.js';

export const phoneKinds = ['mobile', 'work', 'home', 'fax', 'other'];

const MOST_ENTRIES = 30;

// A row of the form that was left empty is no entry.
const isEmptyOr = (isValid) => (value) => value === '' || isValid(value);
const number = davLine(100).refine(
  isEmptyOr((value) => /\p{Nd}/u.test(value)),
  'Write a phone number',
);
const address = davLine(254).refine(
  isEmptyOr((value) => email.safeParse(value).success),
  'Write an email address',
);

export const contactChangesSchema = z
  .strictObject({
    name: davLine().min(1, 'Must not be empty'),
    reading: davLine(),
    company: davLine(),
    department: davLine(),
    title: davLine(),
    numbers: z
      .array(z.strictObject({ number, kind: z.enum(phoneKinds).default('work') }))
      .max(MOST_ENTRIES)
      .overwrite((rows) => rows.filter((row) => row.number)),
    emails: z
      .array(address)
      .max(MOST_ENTRIES)
      .overwrite((rows) => rows.filter(Boolean)),
    notes: davNotes,
    /** The file id of an image to keep as the business card; null removes it. */
    cardImageRef: id.nullable(),
  })
  .partial();

export const newContactSchema = contactChangesSchema.required({ name: true });

export const contactPatchSchema = contactChangesSchema.extend({ version });
