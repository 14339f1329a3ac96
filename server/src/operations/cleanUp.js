import { runTasks } from '../platform/jobs.js';
import { contributions } from '../platform/process.js';

/** Has every domain delete what has expired. One that fails does not hold up the others. */
export async function cleanUp(services) {
  for (const cleanUpDomain of contributions(services, 'cleanUp')) {
    try {
      await cleanUpDomain(services);
    } catch (error) {
      services.log.error({ error }, 'clean-up of expired data failed');
    }
  }
}

export const scheduleCleanUp = (services) => runTasks(services, { cleanUp }, { crontab: '*/5 * * * * cleanUp' });
