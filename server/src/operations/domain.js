import { scheduleCleanUp } from './cleanUp.js';
import { routes } from './routes.js';

export const operationsDomain = { routes, start: [scheduleCleanUp] };
