import { limits, MINUTE, SECOND } from '@inro/rules/limits.js';
import { Piscina } from 'piscina';
import { found } from '../platform/problem.js';
import { perProcess } from '../platform/process.js';
import { attachmentIdOf } from './attachments.js';
import { withImap } from './connections.js';
import { BY_UID, openFolder } from './folders.js';
import { locationOf } from './locations.js';
import { bodiesOf, filesOf, findFile, givenNameOf, treeOf, treeOfAttached } from './parts.js';
import { SUMMARY_QUERY } from './summary.js';

const MOST_BODIES = 50;
const MOST_FILES = 300;
const LONGEST_PREPARING_MS = 20 * SECOND;

// Anyone can send a mail that takes a second to parse, and nobody else should wait for that.
const threadsOf = perProcess((services) => {
  const threads = new Piscina({
    filename: import.meta.resolve('./bodyThread.js'),
    name: 'prepareBody',
    minThreads: 1,
    maxThreads: 2,
    idleTimeout: 10 * MINUTE,
  });
  services.onStop(() => threads.destroy());
  return threads;
});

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
async function fetchBodyParts(client, uid, tree) {
  const all = bodiesOf(tree, 'text/html');
  const wanted = [];
  let budget = limits.mailShownBytes;
  for (const node of all.slice(0, MOST_BODIES)) {
    if (budget > 0) wanted.push({ node, key: node.part, start: 0, maxLength: budget });
    budget -= node.size ?? 0;
  }
  const { bodyParts } = wanted.length > 0 && found(await client.fetchOne(uid, { bodyParts: wanted }, BY_UID));
  return {
    parts: wanted.map(({ node, key }) => ({ node, bytes: bodyParts?.get(key) })),
    isCut: budget < 0 || wanted.length < all.length,
  };
}

/** A mail's `outline`, body and `files`. An image without a name that the text shows is `unlisted`. */
export async function fetchContent(services, client, location, { withText } = {}) {
  await openFolder(client, location);
  const outline = await fetchOutline(client, location);
  const { parts, isCut } = await fetchBodyParts(client, location.uid, outline.tree);
  const allFiles = filesOf(outline.tree);
  const files = allFiles.slice(0, MOST_FILES).map((file) => ({ ...file, fileId: attachmentIdOf(location, file) }));
  const images = files.filter(({ type }) => type.startsWith('image/'));
  const inlinePaths = new Map(images.map(({ id, fileId }) => [id, `/files/${fileId}/picture`]));
  const { inlined, shortened, ...body } = await threadsOf(services).run(
    { parts, inlinePaths, withText },
    { signal: AbortSignal.timeout(LONGEST_PREPARING_MS) },
  );
  return {
    ...body,
    outline,
    files: files.map((file) => (inlined.has(file.id) ? { ...file, inline: true, unlisted: !givenNameOf(file) } : file)),
    shortened: shortened || isCut || files.length < allFiles.length,
  };
}

export function readContent(services, actor, id, options) {
  const location = locationOf(id);
  return withImap(services, actor, (client) => fetchContent(services, client, location, options));
}
