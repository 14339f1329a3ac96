import { deleteFailedJobs } from '../platform/jobs.js';
import { scheduleCleanUp } from './cleanUp.js';
import { serveMetrics } from './metrics.js';
import { routes } from './routes.js';

export const operationsDomain = { routes, start: [scheduleCleanUp, serveMetrics], cleanUp: deleteFailedJobs };
