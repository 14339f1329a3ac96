export const listColleagues = (http, { q, cursor }) => http.get('/users', { q, cursor });
