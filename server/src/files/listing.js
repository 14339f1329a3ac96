import { foldForSearch, searchTerms } from '@inro/rules/search.js';
import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';

/** As a file manager sorts: "Report 2" comes before "Report 10". */
export const byName = new Intl.Collator('ja', { numeric: true }).compare;

/** A page of the entries whose text holds every word of `q`, with their `total`. */
export function pageOfFiles(entries, { q = '', cursor }, textOf) {
  const terms = searchTerms(q);
  const matches = entries.filter((entry) => terms.every((term) => foldForSearch(textOf(entry)).includes(term)));
  const start = decodeCursor(cursor, z.int().nonnegative()) ?? 0;
  const page = toPage(matches.slice(start, start + PAGE_FETCH), (last) => matches.indexOf(last, start) + 1);
  return { ...page, total: matches.length };
}
