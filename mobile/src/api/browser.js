import { path } from './client.js';

export const fetchSites = (http) => http.get('/browser/sites');
export const requestTicket = (http, target) => http.post('/auth/web-token', target);
export const fetchBookmarks = (http, params) => http.get('/browser/bookmarks', params);
export const addBookmark = (http, { url, title }) => http.post('/browser/bookmarks', { url, title });
export const removeBookmark = (http, { id }) => http.delete(path`/browser/bookmarks/${id}`);
