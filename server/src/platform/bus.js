import { EventEmitter } from 'node:events';
import pg from 'pg';
import { newId } from './ids.js';

const CHANNEL = 'inro';
const RECONNECT_MS = 250;
const HEARTBEAT_MS = 5000;

/**
 * Tells every server process of a change, over LISTEN/NOTIFY. A payload holds under 8 kB, so send pointers.
 * A process hears its own events at the commit, without the round trip.
 */
export function createBus({ settings, log, onStop }) {
  const topics = new EventEmitter().setMaxListeners(0);
  const gaps = new Set();
  const origin = newId();
  let listener = null;
  let stopped = false;
  let timer;

  function receive(notification) {
    const event = JSON.parse(notification.payload);
    if (event.origin !== origin) topics.emit(event.topic, event.payload);
  }

  function setListener(client) {
    listener = client;
    gaps.forEach((handler) => handler());
  }

  function reconnectSoon() {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => listen().catch(reconnectSoon), RECONNECT_MS);
  }

  async function listen() {
    const client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: HEARTBEAT_MS,
      query_timeout: HEARTBEAT_MS,
    });
    const drop = (error) => {
      client.end();
      if (listener !== client || stopped) return;
      log.warn({ error }, 'bus listener lost');
      setListener(null);
      reconnectSoon();
    };
    client.on('error', drop).on('notification', receive);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      drop(error);
      throw error;
    }
    if (stopped) return drop();
    // A connection cut without a reset would otherwise stay deaf for ever.
    timer = setInterval(() => client.query('SELECT 1').catch(drop), HEARTBEAT_MS);
    setListener(client);
  }

  onStop(() => {
    stopped = true;
    clearTimeout(timer);
    return listener?.end();
  });

  return {
    listen,
    isListening: () => listener !== null,
    subscribe: (topic, handler) => void topics.on(topic, handler),
    /** Called when listening stops and when it resumes: events may have been missed. */
    onGap: (handler) => void gaps.add(handler),
    async publish(db, topic, payload) {
      await db.query('SELECT pg_notify($1, $2)', [CHANNEL, JSON.stringify({ origin, topic, payload })]);
      db.afterCommit(() => topics.emit(topic, payload));
    },
    /** For a statement that notifies by itself, with `{origin, topic, payload}`. Only other processes hear it. */
    envelope: { channel: CHANNEL, origin },
  };
}
