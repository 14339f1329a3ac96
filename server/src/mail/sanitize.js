import { unescape } from 'node:querystring';
import { limits } from '@inro/rules/limits.js';
import sanitizeHtml from 'sanitize-html';

const WORDS = ['a', 'b', 'strong', 'i', 'em', 'u', 's', 'strike', 'del', 'sub', 'sup', 'small', 'code', 'span'];
const BLOCKS = ['p', 'div', 'br', 'hr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'ul', 'ol', 'li'];
const OTHER_BLOCKS = 'address article aside caption center dd dl dt figcaption figure footer header main nav section';
const TABLES = ['table', 'thead', 'tbody', 'tfoot', 'tr', 'td', 'th'];

// No sizes, positions or backgrounds: the text has to fit a narrow screen in both themes.
const STYLES = {
  color: [/^(#[\da-f]{3,8}|rgba?\([\d\s.,%]{5,40}\)|[a-z]{3,20})$/i],
  'font-weight': [/^(bold|normal|[1-9]00)$/],
  'font-style': [/^italic$/],
  'text-decoration': [/^(underline|line-through)$/],
  'text-align': [/^(left|center|right)$/],
  'white-space': [/^pre(-wrap)?$/],
  display: [/^none$/],
};

const EMBEDDED_IMAGE = /^data:image\/(png|jpeg|gif|webp);base64,/i;

// Outlook writes each line as a paragraph without margins.
const isMereLine = (attributes) => /^(x_)?Mso/.test(attributes.class) || /margin(-bottom)?: ?0/.test(attributes.style);

const isHidden = ({ style = '' }) => /display\s*:\s*none/i.test(style);

const STYLED_PIXELS = { width: /(?<![\w-])width\s*:\s*(\d+)px/, height: /(?<![\w-])height\s*:\s*(\d+)px/ };

const pixelsOf = (attributes, side) =>
  (STYLED_PIXELS[side].exec(attributes.style) ?? /^(\d+)(px)?$/.exec(attributes[side]))?.[1];

/** Parsers slow down sharply on endless nesting, so HTML is cut at a number of tags. */
export function withinTagLimit(html) {
  let position = -1;
  for (let tags = 0; tags <= limits.mailShownTags; tags += 1) {
    position = html.indexOf('<', position + 1);
    if (position === -1) return html;
  }
  return html.slice(0, position);
}

/**
 * HTML that can neither run nor fetch anything. `inlinePaths` maps Content-IDs to paths, and `inlined` are those in use.
 * A remote image loses its address to `remoteImages`, and keeps its position there in `data-remote`.
 */
export function sanitizeMail(html, inlinePaths = new Map()) {
  const positions = new Map();
  const inlined = new Set();

  function pathOfInline(written) {
    const contentId = [`<${unescape(written)}>`, written].find((id) => inlinePaths.has(id));
    if (contentId) inlined.add(contentId);
    return contentId && inlinePaths.get(contentId);
  }

  function sourceOf(given) {
    const address = given.src?.trim() ?? '';
    if (isHidden(given)) return {};
    if (/^cid:/i.test(address)) return { src: pathOfInline(address.slice('cid:'.length)) };
    if (EMBEDDED_IMAGE.test(address)) return { src: address };
    const isTracker = pixelsOf(given, 'width') <= 2 || pixelsOf(given, 'height') <= 2;
    if (isTracker || !/^https?:\/\//i.test(address) || !URL.canParse(address)) return {};
    if (!positions.has(address)) positions.set(address, positions.size);
    return { 'data-remote': String(positions.get(address)) };
  }

  function transformImage(tagName, given) {
    const attributes = {
      ...sourceOf(given),
      alt: given.alt,
      width: pixelsOf(given, 'width'),
      height: pixelsOf(given, 'height'),
    };
    return { tagName, attribs: Object.fromEntries(Object.entries(attributes).filter(([, value]) => value)) };
  }

  const bodyHtml = sanitizeHtml(html, {
    allowedTags: [...WORDS, ...BLOCKS, ...TABLES, 'img'],
    allowedAttributes: {
      '*': ['style', 'align'],
      a: ['href'],
      img: ['src', 'data-remote', 'alt', 'width', 'height'],
      ol: ['start'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
      table: ['border', { name: 'role', values: ['presentation'] }],
    },
    allowedStyles: { '*': STYLES },
    allowedSchemes: ['http', 'https', 'mailto', 'tel', 'inro'],
    allowedSchemesByTag: { img: ['data'] },
    nonTextTags: ['script', 'style', 'title', 'textarea', 'option', 'svg', 'template', 'xml'],
    nestingLimit: 100,
    transformTags: {
      ...Object.fromEntries(OTHER_BLOCKS.split(' ').map((tag) => [tag, 'div'])),
      a: (tagName, { href = '', ...attribs }) => ({
        tagName,
        attribs: URL.canParse(href) ? { href: href.trim(), ...attribs } : attribs,
      }),
      font: (_tagName, { color }) => ({ tagName: 'span', attribs: color ? { style: `color:${color}` } : {} }),
      img: transformImage,
      p: (tagName, attribs) => ({ tagName: isMereLine(attribs) ? 'div' : tagName, attribs }),
    },
    exclusiveFilter: ({ tag, attribs }) =>
      isHidden(attribs) || (tag === 'img' && !attribs.src && !attribs['data-remote']),
  });
  return { bodyHtml, inlined, remoteImages: [...positions.keys()] };
}
