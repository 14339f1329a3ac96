import {
  newMembersSchema,
  newRoomSchema,
  ROOM_FILTERS,
  roomSettingsSchema,
  roomTitleSchema,
} from '@inro/rules/chat.js';
import { cursor, id, text } from '@inro/rules/fields.js';
import { z } from 'zod';
import { listChanges, listMessages } from './history.js';
import { addMembers, createRoom, listMembers, removeMember, renameRoom } from './membership.js';
import { selectUnreadRooms } from './membersSql.js';
import { changeSettings, describeRoom, listRooms } from './rooms.js';
import { searchMessages } from './search.js';

const q = text(200).default('');
const counter = z.coerce.number().int().min(0);
const brief = z.stringbool().default(false);

const ofAllRooms =
  (action) =>
  ({ services, actor, query, body }) =>
    action(services, actor, query ?? body);

const ofRoom =
  (action) =>
  ({ services, actor, params, query, body }) =>
    action(services, actor, params.roomId, query ?? body);

export const routes = [
  { method: 'POST', path: '/rooms', body: newRoomSchema, handle: ofAllRooms(createRoom) },
  {
    method: 'GET',
    path: '/rooms',
    query: z.object({ q, filter: z.enum(ROOM_FILTERS).default('all'), cursor, brief }),
    handle: ofAllRooms(listRooms),
  },
  {
    method: 'GET',
    path: '/rooms/unread',
    handle: async ({ services, actor }) => ({ rooms: await selectUnreadRooms(services.db, actor.user.id) }),
  },
  {
    method: 'GET',
    path: '/messages',
    query: z.object({ q, roomId: id.optional(), cursor }),
    handle: ofAllRooms(searchMessages),
  },
  { method: 'GET', path: '/rooms/:roomId', query: z.object({ brief }), handle: ofRoom(describeRoom) },
  { method: 'PATCH', path: '/rooms/:roomId', body: roomTitleSchema, handle: ofRoom(renameRoom) },
  { method: 'PATCH', path: '/rooms/:roomId/settings', body: roomSettingsSchema, handle: ofRoom(changeSettings) },
  {
    method: 'GET',
    path: '/rooms/:roomId/messages',
    query: z.object({ cursor, after: id.optional(), before: counter.optional() }),
    handle: ofRoom(listMessages),
  },
  {
    method: 'GET',
    path: '/rooms/:roomId/changes',
    query: z.object({ since: counter.default(0), cursor }),
    handle: ofRoom(listChanges),
  },
  {
    method: 'GET',
    path: '/rooms/:roomId/members',
    query: z.object({ q, readOf: id.optional(), cursor }),
    handle: ofRoom(listMembers),
  },
  { method: 'POST', path: '/rooms/:roomId/members', body: newMembersSchema, handle: ofRoom(addMembers) },
  {
    method: 'DELETE',
    path: '/rooms/:roomId/members/:userId',
    handle: ({ services, actor, params }) => removeMember(services, actor, params.roomId, params.userId),
  },
].map((route) => ({ ...route, feature: 'chat' }));
