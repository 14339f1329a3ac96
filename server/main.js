import { failureLine } from './src/platform/failures.js';
import { migrate } from './src/platform/migrate.js';
import { whenToldToStop } from './src/platform/process.js';
import { readSettings } from './src/platform/settings.js';
import { createServer } from './src/server.js';
import { createServices } from './src/services.js';

try {
  const services = createServices(readSettings(process.env));
  await migrate(services);
  const server = await createServer(services);
  await whenToldToStop();
  await server.stop();
} catch (error) {
  console.error(failureLine(error));
  process.exit(1);
}
