import { found } from '../platform/problem.js';

/*
 * A location, `{folder, uidValidity, uid, part?}`, names a mail or one of its parts in the mailbox of whoever asks.
 * Its id needs no table, and means nothing once the server has renumbered the folder.
 */

const ID = /^([\w-]{1,1400})-(\d{1,20})-([1-9]\d{0,9})((?:p[1-9]\d{0,3}){0,20})$/;
export const LARGEST_UID = 2 ** 32 - 1;

export function idOf({ folder, uidValidity, uid, part }) {
  const suffix = part ? `p${part.replaceAll('.', 'p')}` : '';
  return `${Buffer.from(folder).toString('base64url')}-${uidValidity}-${uid}${suffix}`;
}

export function locationOf(id) {
  const [, folder, uidValidity, uid, suffix] = found(ID.exec(id));
  found(Number(uid) <= LARGEST_UID);
  return {
    folder: Buffer.from(folder, 'base64url').toString(),
    uidValidity,
    uid: Number(uid),
    part: suffix.slice(1).replaceAll('p', '.') || undefined,
  };
}

/** For what can be done only to a whole mail, not to one that is attached to another. */
export function wholeMailAt(id) {
  const location = locationOf(id);
  found(!location.part);
  return location;
}
