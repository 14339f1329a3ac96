import { destroyCopy, fileIdOf, keepCopy, openCopy } from '../files/index.js';
import { found, Problem } from '../platform/problem.js';
import { isAttachedFor } from './messagesSql.js';
import { selectOwnRoom } from './roomsSql.js';

const SOURCE = 'chat';

/** A sealed copy, read with the sender's rights, so that nobody opens a file with another's credentials. */
export async function keepAttachment(services, actor, { roomId, kind, fileRef }) {
  found(await selectOwnRoom(services.db, actor.user.id, roomId));
  const file = await keepCopy(services, actor, fileRef, SOURCE);
  if (kind === 'file' || file.width) return file;
  await destroyCopy(services.db, file.id);
  throw new Problem('invalid_request', { message: 'fileRef: Not an image' });
}

/** An attachment opens for the room's current members, until its message is deleted. */
export const attachmentSource = {
  name: SOURCE,
  async open(services, { user, policy }, key) {
    if (!policy.features.chat) throw new Problem('feature_disabled');
    found(await isAttachedFor(services.db, user.id, fileIdOf(SOURCE, key)));
    return openCopy(services, key);
  },
};
