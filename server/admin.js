import { runAdminCommand } from './src/cli/program.js';
import { failureLine } from './src/platform/failures.js';

try {
  await runAdminCommand(process.argv);
} catch (error) {
  console.error(failureLine(error));
  process.exitCode = 1;
}
