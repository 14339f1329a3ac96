import { path } from './client.js';

export const listColleagues = (http, { q, cursor }) => http.get('/users', { q, cursor });

export const fetchAccount = (http) => http.get('/me');

export const savePreferences = (http, preferences) => http.patch('/me/preferences', preferences);

export const changePassword = (http, passwords) => http.post('/me/password', passwords);

export const listDevices = (http, { cursor }) => http.get('/me/sessions', { cursor });

export const revokeDevice = (http, id) => http.delete(path`/me/sessions/${id}`);
