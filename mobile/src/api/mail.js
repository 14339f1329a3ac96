import { MINUTE } from '@inro/rules/limits.js';
import { path } from './client.js';

// The server gathers the attachments and hands them to the mail server before it answers.
const CARRIES_FILES = { timeout: 3 * MINUTE };

export const fetchMailUnread = (http) => http.get('/mail/unread');

export const listMailFolders = (http) => http.get('/mail/folders');

export const listMail = (http, { folder, q, filter, cursor }) =>
  http.get('/mail/messages', { folder, q, filter, cursor });

export const fetchMail = (http, { id, withText }) => http.get(path`/mail/messages/${id}`, { withText });

export const remoteImagePathOf = (id, position) => path`/mail/messages/${id}/images/${position}`;

export const markMail = (http, { id, ...marks }) => http.patch(path`/mail/messages/${id}`, marks);

/** `action` is `archive`, `trash`, or `move` with a `folder`. */
export const moveMail = (http, { id, action, folder }) => http.post(path`/mail/messages/${id}/${action}`, { folder });

export const eraseMail = (http, { id }) => http.delete(path`/mail/messages/${id}`);

export const fetchSender = (http) => http.get('/mail/sender');

export const saveSignature = (http, { signature }) => http.put('/mail/signature', { signature });

export const saveDraft = (http, draft) => http.put('/mail/draft', draft, CARRIES_FILES);

export const discardDraft = (http, { clientId, draftId }) => http.delete('/mail/draft', { clientId, draftId });

export const sendMail = (http, mail) => http.post('/mail/send', mail, CARRIES_FILES);
