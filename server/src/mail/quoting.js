import { quoted } from '@inro/rules/mail.js';
import escapeHtml from 'escape-html';
import { readContent } from './content.js';
import { contentIdOf } from './enclosures.js';

const QUOTE_STYLE = 'margin:0;padding-left:1ex;border-left:2px solid #ccc';

async function readIfStillThere(services, actor, id) {
  try {
    return await readContent(services, actor, id, { withText: true });
  } catch (error) {
    if (error.code !== 'not_found') throw error;
  }
}

/** The original's HTML with sources that its next reader can load. Of the images in its files, `carriedIds` stay. */
function withOutgoingImages({ bodyHtml, remoteImages }, carriedIds) {
  const inlineIds = [];
  // Sanitised HTML is regular enough for a pattern: no attribute holds a bracket or a quotation mark.
  const html = bodyHtml.replace(/<img (src|data-remote)="([^"]*)"([^>]*)>/g, (image, kind, source, rest) => {
    if (kind === 'data-remote') return `<img src="${escapeHtml(remoteImages[source])}"${rest}>`;
    const fileId = /^\/files\/([^/]+)/.exec(source)?.[1];
    if (!fileId) return image;
    if (!carriedIds.includes(fileId)) return '';
    inlineIds.push(fileId);
    return `<img src="cid:${contentIdOf(fileId)}"${rest}>`;
  });
  return { html, inlineIds };
}

/**
 * People write plain text. While that still ends with the whole of the mail that it answers or forwards, this gives an
 * `html` form in which the original keeps its formatting, and the `inlineIds` of the files that it shows.
 */
export async function withFormattedOriginal(services, actor, { body, attachmentIds, answeredId, forwardedId }) {
  const originalId = answeredId ?? forwardedId;
  const original = originalId && (await readIfStillThere(services, actor, originalId));
  const ending = original && (answeredId ? quoted(original.bodyText) : original.bodyText);
  if (!original || !body.endsWith(ending)) return {};

  const unlistedIds = original.files.filter(({ unlisted }) => unlisted && !answeredId).map(({ fileId }) => fileId);
  const { html, inlineIds } = withOutgoingImages(original, [...attachmentIds, ...unlistedIds]);
  const written = escapeHtml(body.slice(0, body.length - ending.length))
    .replace(/(?<=^| ) /gm, '&nbsp;')
    .replace(/\r?\n/g, '<br>');
  return { html: `<div>${written}</div><blockquote style="${QUOTE_STYLE}">${html}</blockquote>`, inlineIds };
}
