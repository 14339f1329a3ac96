import { path } from './client.js';

export const listRooms = (http, { q, filter, cursor }) => http.get('/rooms', { q, filter, cursor, brief: true });

export const fetchRoom = (http, roomId) => http.get(path`/rooms/${roomId}`, { brief: true });

export const fetchMemberIds = async (http, roomId) => (await http.get(path`/rooms/${roomId}`)).memberIds;

export const fetchUnreadRooms = async (http) => (await http.get('/rooms/unread')).rooms;

export const createRoom = (http, { title, memberIds }) => http.post('/rooms', { title, memberIds });

export const renameRoom = (http, { roomId, title }) => http.patch(path`/rooms/${roomId}`, { title });

export const changeRoomSettings = (http, { roomId, ...settings }) =>
  http.patch(path`/rooms/${roomId}/settings`, settings);

export const listMembers = (http, { roomId, ...query }) => http.get(path`/rooms/${roomId}/members`, query);

export const addMembers = (http, { roomId, memberIds }) => http.post(path`/rooms/${roomId}/members`, { memberIds });

export const removeMember = (http, { roomId, userId }) => http.delete(path`/rooms/${roomId}/members/${userId}`);

export const listMessages = (http, { roomId, ...query }) => http.get(path`/rooms/${roomId}/messages`, query);

export const listChanges = (http, { roomId, ...query }) => http.get(path`/rooms/${roomId}/changes`, query);

export const searchMessages = (http, { q, roomId, cursor }) => http.get('/messages', { q, roomId, cursor });
