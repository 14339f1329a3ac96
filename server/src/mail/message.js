import { unescape } from 'node:querystring';
import { limits } from '@inro/rules/limits.js';
import { MESSAGE_ID } from '@inro/rules/mail.js';
import { found } from '../platform/problem.js';
import { attachmentIdOf, describeAttachments } from './attachments.js';
import { withImap } from './connections.js';
import { BY_UID, openFolder } from './folders.js';
import { clientIdIn } from './identity.js';
import { locationOf } from './locations.js';
import { bodiesOf, decodeBody, filesOf, findFile, givenNameOf, treeOf, treeOfAttached } from './parts.js';
import { plainTextOf } from './plainText.js';
import { sanitizeMail, withinTagLimit } from './sanitize.js';
import { addressesOf, headerOf, SUMMARY_QUERY, summaryOf } from './summary.js';

const MOST_BODIES = 50;

const messageIdsIn = (header = '') => header.match(new RegExp(MESSAGE_ID, 'g')) ?? [];

/** What SUMMARY_QUERY gives, and the `tree` of parts, for a mail in a folder or attached to another. */
async function fetchOutline(client, { uid, part }) {
  const outer = found(await client.fetchOne(uid, SUMMARY_QUERY, BY_UID));
  const tree = treeOf(outer.bodyStructure);
  if (!part) return { ...outer, tree };
  const attached = findFile(tree, part);
  const [bodyStructure] = found(attached?.envelope && attached.childNodes);
  const { bodyParts } = found(await client.fetchOne(uid, { bodyParts: [`${part}.header`] }, BY_UID));
  const headers = bodyParts.get(`${part}.header`);
  return { ...outer, envelope: attached.envelope, bodyStructure, headers, tree: treeOfAttached(attached) };
}

/** Only the text is fetched, so a mail opens as quickly with large attachments as without. */
async function fetchBodies(client, uid, tree) {
  const all = bodiesOf(tree, 'text/html');
  const wanted = [];
  let budget = limits.mailShownBytes;
  for (const body of all.slice(0, MOST_BODIES)) {
    if (budget > 0) wanted.push({ body, key: body.part, start: 0, maxLength: budget });
    budget -= body.size ?? 0;
  }
  const { bodyParts } = wanted.length > 0 && found(await client.fetchOne(uid, { bodyParts: wanted }, BY_UID));
  return {
    bodies: await Promise.all(wanted.map(({ body, key }) => decodeBody(body, bodyParts?.get(key)))),
    isCut: budget < 0 || wanted.length < all.length,
  };
}

const htmlOf = ({ html, textAsHtml = '' }) => html || `<div style="white-space:pre-wrap">${textAsHtml}</div>`;

async function readContent(client, location) {
  await openFolder(client, location);
  const outline = await fetchOutline(client, location);
  const { bodies, isCut } = await fetchBodies(client, location.uid, outline.tree);
  const files = filesOf(outline.tree);
  const images = new Map(files.filter(({ type }) => type.startsWith('image/')).map((file) => [file.id, file]));
  const whole = bodies.map(htmlOf).join('');
  const shown = withinTagLimit(whole);
  const sanitized = sanitizeMail(shown, (contentId) => {
    const file = images.get(`<${unescape(contentId)}>`) ?? images.get(contentId);
    if (file) file.inline = true;
    return file && `/files/${attachmentIdOf(location, file)}/picture`;
  });
  return { outline, bodies, files, ...sanitized, shortened: isCut || shown.length < whole.length };
}

const textOf = ({ bodies, bodyHtml }) =>
  bodies.some(({ html }) => html) ? plainTextOf(bodyHtml) : bodies.map(({ text }) => text).join('\n');

/** One MailMessage in full. `withText` adds `bodyText`, for quoting. Reading it does not mark it as read. */
export function readMessage(services, actor, id, { withText } = {}) {
  const location = locationOf(id);
  return withImap(services, actor, async (client, connector) => {
    const content = await readContent(client, location);
    const { outline, files, bodyHtml, remoteImages, shortened } = content;
    const listed = files.filter((file) => !file.inline || givenNameOf(file));
    const { envelope } = outline;
    return {
      ...summaryOf(connector, location, outline),
      bcc: addressesOf(envelope.bcc),
      replyTo: addressesOf(envelope.replyTo),
      messageId: messageIdsIn(envelope.messageId)[0] ?? null,
      clientId: clientIdIn(actor, envelope.messageId),
      inReplyTo: messageIdsIn(envelope.inReplyTo)[0] ?? null,
      references: messageIdsIn(headerOf(outline, 'references') ?? envelope.inReplyTo),
      isAttached: Boolean(location.part),
      bodyHtml,
      bodyText: withText ? textOf(content).trimEnd() : undefined,
      shortened,
      remoteImageCount: remoteImages.length,
      attachments: await describeAttachments(client, connector, location, listed),
    };
  });
}

export function readRemoteImageAddresses(services, actor, id) {
  const location = locationOf(id);
  return withImap(services, actor, async (client) => (await readContent(client, location)).remoteImages);
}
