import { accountCheck, calDav } from '../dav/index.js';
import { routes } from './routes.js';

export const calendarDomain = { routes, accountChecks: [accountCheck(calDav)] };
