import { path } from './client.js';

export const listContacts = (http, { q, cursor }) => http.get('/contacts', { q, cursor });

export const fetchContact = (http, id) => http.get(path`/contacts/${id}`);

export const saveContact = (http, { id, ...fields }) =>
  id ? http.patch(path`/contacts/${id}`, fields) : http.post('/contacts', fields);

export const deleteContact = (http, { id, version }) => http.delete(path`/contacts/${id}`, { version });
