import { quoted } from '@inro/rules/mail.js';
import escapeHtml from 'escape-html';
import { contentIdOf } from './enclosures.js';
import { readMessage } from './message.js';

const QUOTE_STYLE = 'margin:0;padding-left:1ex;border-left:2px solid #ccc';

const readIfStillThere = (services, actor, id) =>
  readMessage(services, actor, id, { withText: true }).catch((error) => {
    if (error.code !== 'not_found') throw error;
  });

/**
 * People write plain text. While that still ends with the whole of the mail that it answers or forwards, this gives an
 * `html` form in which the original keeps its formatting, and the `inlineIds` of the attachments that it shows.
 */
export async function withFormattedOriginal(services, actor, { body, attachmentIds, answeredId, forwardedId }) {
  const originalId = answeredId ?? forwardedId;
  const original = originalId && (await readIfStillThere(services, actor, originalId));
  const ending = original && (answeredId ? quoted(original.bodyText) : original.bodyText);
  if (!original || !body.endsWith(ending)) return {};

  const inlineIds = [];
  // Sanitised HTML is regular enough for a pattern: no attribute holds a bracket.
  const formatted = original.bodyHtml.replace(/<img [^>]*>/g, (image) => {
    const [source, fileId] = / src="\/files\/([^/"]+)\/picture"/.exec(image) ?? [];
    if (!attachmentIds.includes(fileId)) return '';
    inlineIds.push(fileId);
    return image.replace(source, ` src="cid:${contentIdOf(fileId)}"`);
  });
  const written = escapeHtml(body.slice(0, body.length - ending.length)).replace(/\r?\n/g, '<br>');
  return { html: `<div>${written}</div><blockquote style="${QUOTE_STYLE}">${formatted}</blockquote>`, inlineIds };
}
