export const suggestRecipients = (http, { q }) => http.get('/people/suggestions', { q });
