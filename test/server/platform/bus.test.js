import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { eventually } from '../../helpers/eventually.js';
import { startInro } from '../../helpers/inro.js';

describe('the bus', () => {
  let inro, other;
  before(async () => {
    inro = await startInro();
    other = await inro.addServer();
  });
  after(() => inro.stop());

  function record({ services }, topic) {
    const heard = [];
    services.bus.subscribe(topic, (payload) => heard.push(payload));
    return heard;
  }

  it('tells each process once of what was committed, and never of what was rolled back', async () => {
    const { db, bus } = inro.services;
    const heard = [record(inro, 'news'), record(other, 'news')];
    const failing = db.transaction(async (tx) => {
      await bus.publish(tx, 'news', 'rolled back');
      await tx.query('SELECT 1 / 0');
    });
    await assert.rejects(failing, /division by zero/);
    await db.transaction((tx) => bus.publish(tx, 'news', 'committed'));
    await eventually(() => assert.equal(heard[1].length, 1));
    await other.services.bus.publish(other.services.db, 'news', 'last');
    await eventually(() => heard.forEach((events) => assert.deepEqual(events, ['committed', 'last'])));
  });

  it('reports a gap and listens again after every connection is cut', async () => {
    const { db, bus } = inro.services;
    const states = [];
    other.services.bus.onGap(() => states.push(other.services.bus.isListening()));
    const heard = record(other, 'later');
    await inro.cutDatabaseConnections();
    await eventually(() => assert.deepEqual(states, [false, true]));
    await bus.publish(db, 'later', 'back');
    await eventually(() => assert.deepEqual(heard, ['back']));
  });
});
