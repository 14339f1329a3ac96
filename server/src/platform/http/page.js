import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

class Markup extends String {}

function toMarkup(value) {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (value === false || value == null) return '';
  return value instanceof Markup ? value : escapeHtml(value);
}

/** A template in which every value stays text, unless it is itself such a template. */
export const markup = (parts, ...values) => new Markup(String.raw({ raw: parts }, ...values.map(toMarkup)));

const STYLE = new Markup(readFileSync(new URL('page.css', import.meta.url), 'utf8'));

/** `en` or `ja`, as the reader's browser prefers. */
export const languageOf = (req) => (req.headers['accept-language']?.startsWith('ja') ? 'ja' : 'en');

/** One of the few pages that the server shows by itself, in the app's look. */
export const renderPage = ({ language, title, body }) =>
  String(markup`<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>${STYLE}</style>
<main><header>Inro</header><h1>${title}</h1>${body}</main>
</html>`);
