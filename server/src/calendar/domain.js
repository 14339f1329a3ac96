export const calendarDomain = {};
