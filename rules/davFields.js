import { z } from 'zod';
import { text } from './fields.js';

// These cannot travel in XML, so one of them would make a whole calendar or address book unreadable.
const NOT_IN_XML = /[^\P{Cc}\t\n]|[\ufffe\uffff]/gu;
const clean = (value) => value.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, '\n').replace(NOT_IN_XML, '');

export const davNotes = text(100_000).overwrite(clean).trim();

/** One line, which may be empty. */
export const davLine = (maxLength = 200) =>
  text(maxLength)
    .overwrite((value) => clean(value).replaceAll('\n', ' '))
    .trim();

/** Of the item that a change was made to. */
export const version = z.string().min(1).max(100);
