import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runScenario } from '../../../dev/bench/scale/scenario.js';

it('a killed process, cut database connections and restarts lose no message, policy change or revocation', async () => {
  const { faults, messages } = await runScenario({ sockets: 40, perSecond: 20, calmMs: 0 });
  for (const { name, cutOff, caughtUpSeconds, missedChanges } of faults) {
    assert.ok(cutOff > 0, `${name}: nobody was cut off`);
    assert.ok(Number.isFinite(caughtUpSeconds), `${name}: somebody never came back`);
    assert.equal(missedChanges, 0, name);
  }
  const { sent } = messages;
  assert.ok(sent > 0);
  assert.deepEqual(messages, { sent, acknowledged: sent, lost: 0, doubled: 0, phonesOutOfStep: 0 });
});
