import { MINUTE } from '@inro/rules/limits.js';
import { LRUCache } from 'lru-cache';
import { Cookie, cookieCompare, defaultPath, pathMatch } from 'tough-cookie';
import { hashSecret, newId } from '../../platform/ids.js';
import { perProcess } from '../../platform/process.js';
import { PASS_COOKIE } from '../tickets.js';
import { deleteCookie, selectCookies, upsertCookie } from './jarSql.js';

const TOPIC = 'web cookies';
// As many as Chromium keeps for one host.
const MOST_COOKIES = 180;

export const sealedCookies = { table: 'web_cookies', column: 'sealed_cookie', purpose: 'web cookie' };

const slotOf = (cookie) => `${cookie.key};${cookie.path}`;
const nameOf = (pair) => pair.slice(0, pair.indexOf('='));

/** One session's HttpOnly cookies for one origin. Cookies that scripts may read stay with the page. */
async function loadJar({ db, bus, clock, sealer }, key) {
  const [sessionId, origin] = key.split(' ');
  const stored = await selectCookies(db, sessionId, origin);
  const opened = stored.map((sealed) => Cookie.fromJSON(sealer.openJson(sealedCookies.purpose, sealed)));
  const cookies = new Map(opened.map((cookie) => [slotOf(cookie), cookie]));
  const isLive = (cookie) => cookie.expiryTime(cookie.creation) > clock.now();
  const id = newId();

  /** Whether the jar changed. */
  function keep(cookie) {
    const slot = slotOf(cookie);
    const known = cookies.get(slot);
    if (!cookie.httpOnly || !isLive(cookie)) return cookies.delete(slot);
    // Many apps renew a cookie in every answer, which is worth a write only now and then.
    const moved = Math.abs(cookie.expiryTime(cookie.creation) - known?.expiryTime(known.creation)) > MINUTE;
    if (known?.value === cookie.value && !moved) return false;
    return Boolean(cookies.set(slot, cookie));
  }

  function dropOldest() {
    const oldestFirst = [...cookies.values()].sort(
      (one, other) => isLive(one) - isLive(other) || one.creation - other.creation,
    );
    return oldestFirst.slice(0, -MOST_COOKIES).filter((cookie) => cookies.delete(slotOf(cookie)));
  }

  const save = (slots) =>
    db.transaction(async (tx) => {
      for (const slot of slots.sort()) {
        const place = { sessionId, origin, slot: hashSecret(slot) };
        if (cookies.has(slot)) await upsertCookie(tx, place, sealer.sealJson(sealedCookies.purpose, cookies.get(slot)));
        else await deleteCookie(tx, place);
      }
      await bus.publish(tx, TOPIC, { key, id });
    });

  return {
    id,

    /** The Cookie header for the app: the jar's cookies, then the page's, never the pass. */
    cookieHeader(path, fromPage) {
      const [pathname] = path.split('?', 1);
      const own = [...cookies.values()].filter((cookie) => isLive(cookie) && pathMatch(pathname, cookie.path));
      const isPages = (name) => name !== PASS_COOKIE && !own.some((cookie) => cookie.key === name);
      const pairs = own.sort(cookieCompare).map((cookie) => cookie.cookieString());
      return [...pairs, ...fromPage.split(/;\s*/).filter((pair) => isPages(nameOf(pair)))].join('; ') || undefined;
    },

    /** Takes the cookies in an answer's headers. Gives those `forPage`, and a promise `saved` if the jar changed. */
    take({ 'set-cookie': lines }, path) {
      if (!lines) return { forPage: [] };
      const received = [lines]
        .flat()
        .map((line) => Cookie.parse(line))
        .filter((cookie) => cookie && cookie.key !== PASS_COOKIE);
      for (const cookie of received) {
        cookie.path ??= defaultPath(path.split('?', 1)[0]);
        // With a domain, it would reach the other apps.
        cookie.domain = null;
        cookie.creation = new Date(clock.now());
      }
      const changed = [...received.filter(keep), ...dropOldest()];
      return {
        forPage: received.filter((cookie) => !cookie.httpOnly).map(String),
        saved: changed.length > 0 ? save(changed.map(slotOf)) : null,
      };
    },
  };
}

const jarsOf = perProcess((services) => {
  const jars = new LRUCache({ max: 50_000, ttl: 30 * MINUTE, ttlAutopurge: true });
  services.bus.subscribe(TOPIC, ({ key, id }) => jars.peek(key)?.id !== id && jars.delete(key));
  services.bus.onGap(() => jars.clear());
  services.onStop(() => jars.clear());
  return jars;
});

/** The jar, or a promise of it. Processes drop their copy when another changes it. */
export function jarOf(services, sessionId, origin) {
  const jars = jarsOf(services);
  const key = `${sessionId} ${origin}`;
  const known = jars.get(key);
  if (known) return known;
  const loading = loadJar(services, key);
  jars.set(key, loading);
  loading.then(
    (jar) => jars.peek(key) === loading && jars.set(key, jar),
    () => jars.delete(key),
  );
  return loading;
}
