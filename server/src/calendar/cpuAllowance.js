import { createContext, Script } from 'node:vm';

// Running a script with a timeout is Node's one way to stop synchronous code. It is no sandbox here.
const runner = new Script('work()');
const context = createContext();

/** Gives `run(work)`, which stops the work and throws once all runs together have used `ms` of processor time. */
export function createCpuAllowance(ms) {
  let leftMs = ms;
  return (work) => {
    // The timeout follows the clock, so work that only had to wait for a busy machine is tried again.
    while (leftMs > 0) {
      const before = process.cpuUsage();
      try {
        return runner.runInContext(Object.assign(context, { work }), { timeout: ms });
      } catch (error) {
        if (error.code !== 'ERR_SCRIPT_EXECUTION_TIMEOUT') throw error;
      } finally {
        // A fifth is added, so that one full timeout uses the allowance up.
        leftMs -= (1.2 * process.cpuUsage(before).user) / 1000;
      }
    }
    throw new Error('Too much work');
  };
}
