export const logIn = (http, credentials) => http.withToken(null).post('/auth/login', credentials);

export const logOut = (http, token) => http.withToken(token).post('/auth/logout');
