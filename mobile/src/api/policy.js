export const fetchPolicy = (http) => http.get('/policy');
