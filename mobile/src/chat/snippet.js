import { markWordBreaks } from '@inro/rules/chat.js';
import { foldForSearch, searchTerms } from '@inro/rules/search.js';

const LEAD_CHARACTERS = 20;

// A voicing mark folds together with the kana before it.
const charactersOf = (text) => text.match(/[^][\u3099\u309a\uff9e\uff9f]?/gu) ?? [];

/** A body as `[before, match, after]` around the first word of a query, cut so that the match shows on a short line. */
export function snippetOf(body, q) {
  const line = body.replace(/\s+/g, ' ');
  const characters = charactersOf(line);
  const folded = charactersOf(markWordBreaks(line)).map(foldForSearch);
  const sourceOfUnit = folded.flatMap((units, index) => Array(units.length).fill(index));
  const [term] = searchTerms(q);
  const found = term ? folded.join('').indexOf(term) : -1;
  if (found < 0) return [characters.join(''), '', ''];
  const [start, end] = [sourceOfUnit[found], sourceOfUnit[found + term.length - 1] + 1];
  const slice = (from, to) => characters.slice(from, to).join('');
  const before = start > LEAD_CHARACTERS ? `…${slice(start - LEAD_CHARACTERS, start)}` : slice(0, start);
  return [before, slice(start, end), slice(end)];
}
