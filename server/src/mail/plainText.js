import { compile } from 'html-to-text';
import { Parser } from 'htmlparser2';

const UNSEEN = ['style', 'script', 'title'];
const PARTS_WORDS = /^(p|div|br|li|t[dh]|h\d|blockquote)$/;

const convert = compile({
  wordwrap: false,
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['<', '>'] } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { prefix: '', suffix: ' ' } })),
  ],
});

/** Sanitised HTML as text to quote, with the addresses of its links. */
export const plainTextOf = (html) =>
  convert(html)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();

/** The bare words of any HTML, even if it is cut off or nested without end. */
export function wordsOf(html) {
  let words = '';
  let isUnseen = false;
  const onTag = (opens) => (name) => {
    isUnseen = opens && UNSEEN.includes(name);
    if (PARTS_WORDS.test(name)) words += ' ';
  };
  const ontext = (text) => (words += isUnseen ? '' : text);
  new Parser({ onopentagname: onTag(true), onclosetag: onTag(false), ontext }).write(html);
  return words;
}
