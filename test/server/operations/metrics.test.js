import assert from 'node:assert/strict';
import { it } from 'node:test';
import { freePort } from '../../../dev/ports.js';
import { httpClient, outcome } from '../../helpers/http.js';
import { startInro } from '../../helpers/inro.js';

it('serves metrics on their own port, and not on the public one', async (t) => {
  const port = await freePort();
  const inro = await startInro({ environment: { METRICS_PORT: String(port) } });
  t.after(inro.stop);

  await inro.nobody.get('/health');
  assert.equal(outcome(await inro.nobody.get('/metrics')), '404 not_found');
  const metrics = String((await httpClient(`http://127.0.0.1:${port}`).get('/metrics')).body);
  assert.match(metrics, /^inro_request_duration_seconds_count\{method="GET",route="\/health",status="200"\} 1$/m);
  assert.match(metrics, /^inro_bus_listening 1$/m);
  assert.match(metrics, /^inro_waiting_jobs \d+$/m);
});
