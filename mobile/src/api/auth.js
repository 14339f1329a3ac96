/** A step of signing in. A code that it sends is in `language`. */
const step =
  (url) =>
  (http, { language, ...body }) =>
    http.withToken(null).post(url, body, { headers: { 'Accept-Language': language } });

export const fetchCompany = (http, { tenantCode }) => http.withToken(null).get('/auth/company', { tenantCode });

export const logIn = step('/auth/login');
export const beginSingleSignOn = step('/auth/sso');
export const passSecondStep = step('/auth/second-step');
export const requestPasswordCode = step('/auth/password-code');
export const resetPassword = step('/auth/password-reset');

export const logOut = (http, token) => http.withToken(token).post('/auth/logout');
