import { routes } from './routes.js';

export const calendarDomain = { routes };
