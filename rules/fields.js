import { z } from 'zod';

// With the u flag, a surrogate matches only when it has no partner.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** PostgreSQL refuses NUL, and UTF-8 has no lone surrogates. */
export const isStorable = (value) => !UNSTORABLE.test(value);

export const text = (maxLength) => z.string().max(maxLength).refine(isStorable, 'Holds characters that are not text');

/** A required single line, such as a name or a title. */
export const line = (maxLength = 200) =>
  text(maxLength)
    .trim()
    .min(1, 'Must not be empty')
    .regex(/^[^\r\n]*$/, 'Must be one line');

export const id = text(2000).min(1);

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const instant = z.iso.datetime({ offset: true }).transform((value) => new Date(value));

export const cursor = text(2000).optional();

export const tenantCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9][A-Z0-9_-]{1,39}$/, 'Use 2 to 40 letters, digits or hyphens');
