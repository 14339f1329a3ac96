import { found } from '../platform/problem.js';
import { withImap } from './connections.js';
import { BY_UID, folderWithRole, openFolder } from './folders.js';
import { accepted } from './imap.js';
import { idOf, wholeMailAt } from './locations.js';

function withMail(services, actor, id, work) {
  const location = wholeMailAt(id);
  return withImap(services, actor, async (client) => {
    await openFolder(client, location);
    found(await client.fetchOne(location.uid, { uid: true }, BY_UID));
    return work(client, location);
  });
}

export const markMessage = (services, actor, id, { unread, flagged, answered }) =>
  withMail(services, actor, id, async (client, { uid }) => {
    const flags = {
      '\\Seen': unread === undefined ? undefined : !unread,
      '\\Flagged': flagged,
      '\\Answered': answered,
    };
    for (const [flag, isSet] of Object.entries(flags)) {
      if (isSet === true) accepted(await client.messageFlagsAdd(uid, [flag], BY_UID));
      if (isSet === false) accepted(await client.messageFlagsRemove(uid, [flag], BY_UID));
    }
  });

/** Moves a mail to `folder`, or to the one with `role`. Its new `id` is null if the server does not tell it. */
export const moveMessage = (services, actor, id, { folder, role }) =>
  withMail(services, actor, id, async (client, location) => {
    const target = role
      ? await folderWithRole(client, role)
      : found((await client.list()).find(({ path }) => path === folder)).path;
    if (target === location.folder) return { id, folder: target };
    const { uidValidity, uidMap } = accepted(await client.messageMove(location.uid, target, BY_UID));
    const uid = uidMap?.get(location.uid);
    return { id: uid ? idOf({ folder: target, uidValidity, uid }) : null, folder: target };
  });

export const eraseMessage = (services, actor, id) =>
  withMail(services, actor, id, async (client, { uid }) => void accepted(await client.messageDelete(uid, BY_UID)));
