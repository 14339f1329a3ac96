import { resolveSite } from '@inro/rules/companyApps.js';
import { id, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { newId } from '../platform/ids.js';
import { decodeCursor, toPage } from '../platform/paging.js';
import { found, Problem } from '../platform/problem.js';
import { deleteBookmark, selectBookmarks, upsertBookmark } from './sql.js';

const position = z.tuple([text(200), id]);

export async function listBookmarks({ db }, { user }, { url, cursor }) {
  const rows = await selectBookmarks(db, user.id, url, decodeCursor(cursor, position));
  return toPage(rows, (bookmark) => [bookmark.title, bookmark.id]);
}

export function addBookmark({ db }, { user, policy }, { url, title }) {
  if (!resolveSite(policy, new URL(url))) throw new Problem('site_not_permitted');
  return upsertBookmark(db, { id: newId(), userId: user.id, url, title });
}

export async function removeBookmark({ db }, { user }, bookmarkId) {
  found(await deleteBookmark(db, user.id, bookmarkId));
}
