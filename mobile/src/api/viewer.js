import { path } from './client.js';

export const startRender = (http, fileId) => http.post(path`/files/${fileId}/render`);

/** The server holds the answer for a moment, until the job has moved on from this revision. */
export const followRender = (http, { id, revision }) => http.get(path`/render/${id}`, { after: revision });

export const sendPassword = (http, { id, password }) => http.post(path`/render/${id}/password`, { password });

export const listEntries = (http, { id, q, cursor }) => http.get(path`/render/${id}/entries`, { q, cursor });

/** For usePicture. */
export const pagePathOf = (id, page, width) => path`/render/${id}/pages/${page}?width=${width}`;
