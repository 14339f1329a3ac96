import { limits } from '@inro/rules/limits.js';
import { z } from 'zod';
import { decodeCursor, PAGE_FETCH, toPage } from '../platform/paging.js';
import { Problem } from '../platform/problem.js';
import { withImap } from './connections.js';
import { BY_UID, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { LARGEST_UID } from './locations.js';
import { fetchPreviews } from './previews.js';
import { hasAttachments, SUMMARY_QUERY, summaryOf } from './summary.js';

const FIRST_SPAN = 2 * limits.pageSize;
const SPAN_GROWTH = 3;
const STRUCTURES_PER_FETCH = 60;

const positionSchema = z.tuple([z.string(), z.int().min(1).max(LARGEST_UID)]);

const FILTERS = {
  unread: { seen: false },
  flagged: { flagged: true },
  // IMAP cannot search for attachments, so this only narrows down whose structure is looked at.
  attachments: { or: ['multipart/', 'application/', 'image/'].map((type) => ({ header: { 'content-type': type } })) },
};

function criteriaOf({ q = '', filter }) {
  const [first, ...others] = q.split(/[\s\p{Cc}]+/u).filter(Boolean);
  return {
    deleted: false,
    ...FILTERS[filter],
    ...(first && { text: first }),
    // An object holds one `text`, so "and all the others" is put as "and none of them missing".
    ...(others.length > 0 && { not: { or: others.map((text) => ({ not: { text } })) } }),
  };
}

/** Matching UIDs below `before`, newest first, from ever wider spans: a page costs the same in a folder of any size. */
async function* searchBackwards(client, criteria, before) {
  let top = before ? before - 1 : LARGEST_UID;
  let bottom = before ?? client.mailbox.uidNext ?? 1;
  for (let span = FIRST_SPAN; top >= 1; span *= SPAN_GROWTH) {
    bottom = Math.max(1, bottom - span);
    yield accepted(await client.search({ uid: `${bottom}:${top}`, ...criteria }, BY_UID)).reverse();
    top = bottom - 1;
  }
}

async function* thoseWithAttachments(client, batches) {
  for await (const uids of batches) {
    for (let start = 0; start < uids.length; start += STRUCTURES_PER_FETCH) {
      const batch = uids.slice(start, start + STRUCTURES_PER_FETCH);
      const mails = await client.fetchAll(batch, { bodyStructure: true }, BY_UID);
      const kept = new Set(mails.filter((mail) => mail.bodyStructure && hasAttachments(mail)).map(({ uid }) => uid));
      yield batch.filter((uid) => kept.has(uid));
    }
  }
}

async function findUids(client, query, before) {
  const batches = searchBackwards(client, criteriaOf(query), before);
  const uids = [];
  for await (const batch of query.filter === 'attachments' ? thoseWithAttachments(client, batches) : batches) {
    if (uids.push(...batch.slice(0, PAGE_FETCH)) >= PAGE_FETCH) break;
  }
  return uids;
}

async function fetchSummaries(client, connector, opened, uids) {
  if (uids.length === 0) return [];
  // A server may slip in news of other mails' flags.
  const mails = (await client.fetchAll(uids, SUMMARY_QUERY, BY_UID)).filter(({ envelope }) => envelope);
  const previews = await fetchPreviews(client, mails);
  return mails
    .sort((a, b) => b.uid - a.uid)
    .map((mail) => ({
      ...summaryOf(connector, { ...opened, uid: mail.uid }, mail),
      preview: previews.get(mail.uid) ?? '',
    }));
}

/** A page of a folder, last in first. A cursor holds a UID, which no arrival or removal shifts. */
export function listMessages(services, actor, { folder, cursor, ...query }) {
  const [uidValidity, before] = decodeCursor(cursor, positionSchema) ?? [];
  return withImap(services, actor, async (client, connector) => {
    const opened = await openFolder(client, { folder });
    if (cursor && uidValidity !== opened.uidValidity) throw new Problem('conflict');
    const page = toPage(await findUids(client, query, before), (uid) => [opened.uidValidity, uid]);
    return { ...page, items: await fetchSummaries(client, connector, opened, page.items) };
  });
}
