import { WORD_BREAK } from '@inro/rules/chat.js';

// Search looks inside words, so the index holds hashes of short runs of characters: up to four narrow ones, or two of
// a script such as Japanese, where two already make a word.
const GRAM_WIDTH = 4;
const FIRST_WIDE_UNIT = 0x2e80;
const HASH_BITS = 20;

/** Calls `visit(hash, end)` for each gram that begins at `start`, shortest first. */
function visitGramsAt(text, start, visit) {
  let hash = 0;
  let width = 0;
  for (let index = start; index < text.length; index += 1) {
    const unit = text.charCodeAt(index);
    width += unit < FIRST_WIDE_UNIT ? 1 : 2;
    if (width > GRAM_WIDTH) return;
    hash = Math.imul(hash ^ unit, 0x9e3779b1);
    visit(hash >>> (32 - HASH_BITS), index + 1);
  }
}

export function gramsOfTexts(texts) {
  const grams = new Set();
  const add = (gram) => grams.add(gram);
  // No term spans a word break, and leaving those grams out halves the index.
  for (const word of new Set(texts.join(WORD_BREAK).split(WORD_BREAK))) {
    for (let start = 0; start < word.length; start += 1) visitGramsAt(word, start, add);
  }
  return [...grams];
}

/** The longest grams of a term. Any text that holds the term has all of them. */
export function gramsOfTerm(term) {
  const grams = [];
  let covered = 0;
  for (let start = 0; covered < term.length; start += 1) {
    visitGramsAt(term, start, (gram, end) => {
      grams[start] = gram;
      covered = end;
    });
  }
  return grams;
}
