import { SECOND } from '@inro/rules/limits.js';

// These two decide whether the app is offline, so they give up sooner than other requests.
const PROMPTLY = { timeout: 15 * SECOND };

export const fetchPolicy = (http) => http.get('/policy', undefined, PROMPTLY);

export const checkIn = (http) => http.post('/policy/check-in', undefined, PROMPTLY);

export const reportLock = (http) => http.post('/policy/lock');

export const reportAppCheck = (http, { finding, packages, platform }) =>
  http.post('/policy/app-check', { finding, packages, platform });

export const listNotices = (http, { cursor }) => http.get('/admin/policy/notices', { cursor });

export const listVersions = (http, { cursor }) => http.get('/admin/policy/history', { cursor });
