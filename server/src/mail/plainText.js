import { compile } from 'html-to-text';

const converter = (linkOptions) =>
  compile({
    wordwrap: false,
    limits: { maxDepth: 100 },
    selectors: [
      { selector: 'a', options: linkOptions },
      ...['img', 'head', 'title'].map((selector) => ({ selector, format: 'skip' })),
      ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({ selector, format: 'paragraph' })),
      { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
      ...['td', 'th'].map((selector) => ({ selector, format: 'inlineSurround', options: { prefix: '', suffix: ' ' } })),
    ],
  });

const withLinks = converter({ hideLinkHrefIfSameAsText: true, linkBrackets: ['<', '>'] });

/** HTML as text to quote, with the addresses of its links. */
export const plainTextOf = (html) =>
  withLinks(html)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();

export const wordsOf = converter({ ignoreHref: true });
