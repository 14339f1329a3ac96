/** State that one server process keeps, such as a cache or a pool: made on first use, once for each `services`. */
export function perProcess(create) {
  const instances = new WeakMap();
  return (services) => {
    if (!instances.has(services)) instances.set(services, create(services));
    return instances.get(services);
  };
}

/** What all domains offer under `name`. It lets a lower domain call a higher one without importing it. */
export const contributions = ({ domains }, name) => domains.flatMap((domain) => domain[name] ?? []);

/** Later signals are ignored, because under npm one Ctrl-C arrives twice: from the terminal, and passed on by npm. */
export const whenToldToStop = () =>
  new Promise((resolve) => ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, resolve)));

/** Clean-ups run last first, so that nothing outlives what it depends on. */
export function createLifetime(log) {
  const cleanUps = [];
  let stopping;
  async function runCleanUps() {
    while (cleanUps.length > 0) {
      try {
        await cleanUps.pop()();
      } catch (error) {
        log.warn({ error }, 'clean-up failed');
      }
    }
  }
  return {
    onStop: (cleanUp) => void cleanUps.push(cleanUp),
    stop: () => (stopping ??= runCleanUps()),
  };
}
