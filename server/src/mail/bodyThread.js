import { decodeBody } from './parts.js';
import { plainTextOf } from './plainText.js';
import { sanitizeMail, withinTagLimit } from './sanitize.js';

const htmlOf = ({ html, textAsHtml = '' }) => html || `<div style="white-space:pre-wrap">${textAsHtml}</div>`;

const textOf = (bodies, bodyHtml) =>
  bodies.some(({ html }) => html) ? plainTextOf(bodyHtml) : bodies.map(({ text }) => text).join('\n');

/** Decodes and sanitises a mail's `parts`, each `{node, bytes}`. */
export async function prepareBody({ parts, inlinePaths, withText }) {
  const bodies = await Promise.all(parts.map(({ node, bytes }) => decodeBody(node, bytes)));
  const whole = bodies.map(htmlOf).join('');
  const shown = withinTagLimit(whole);
  const sanitized = sanitizeMail(shown, inlinePaths);
  return {
    ...sanitized,
    bodyText: withText ? textOf(bodies, sanitized.bodyHtml).trimEnd() : undefined,
    shortened: shown.length < whole.length,
  };
}
