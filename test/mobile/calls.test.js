import { packCallers } from '@inro/rules/calls.js';
import { HOUR, MINUTE } from '@inro/rules/limits.js';
import { initialPolicy } from '@inro/rules/policy.js';
import axios from 'axios';
import { AppRegistry } from 'react-native';
import { screenCalls } from '../../mobile/src/calls/screenCalls.js';
import { callAdapters } from '../../mobile/src/device/calls.js';
import { runtimeOf } from '../../mobile/src/session/runtime.js';
import { createTestDevice } from './testDevice.js';

const KEN = '0312345678';
const STRANGER = '0399990000';
const ken = { name: 'Ken Mori', company: 'Hinode' };

const fromNow = (ms) => new Date(Date.now() + ms).toISOString();

/** A server that knows Ken and blocks the rest. A test may replace its `answers`, by path. */
function answerRequests(policy) {
  const server = {
    isReachable: true,
    policy: { ...initialPolicy, version: 1, blockUnknownCalls: true, openPeriods: null, idleMs: 0, ...policy },
    answers: {
      '/calls/callers': () => packCallers([{ ...ken, unitPath: ['Sales'], phones: ['+81312345678'] }]),
      '/calls/pause': () => ({ pausedUntil: null }),
      '/calls/lookup': ({ number }) =>
        number === KEN ? { caller: { ...ken, unit: 'Sales' } } : { caller: null, reject: true },
    },
  };
  const signedIn = () => ({
    ...server.policy,
    serverTime: fromNow(0),
    user: { preferences: {} },
    tenant: { region: 'JP' },
  });
  axios.defaults.adapter = async ({ url, data }) => {
    if (!server.isReachable) throw new Error('Network Error');
    return { status: 200, data: (server.answers[url] ?? signedIn)(data && JSON.parse(data)) };
  };
  return server;
}

/** A process as Android starts it, with no screen. `ring` runs the Headless JS task and tells what the module heard. */
async function startProcess({ appState = 'background', token = 'token' } = {}) {
  const native = { answer: jest.fn(), holdsScreeningRole: () => true, canDrawOverlay: () => true };
  const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation(() => {});
  const { calls } = callAdapters(native);
  const device = createTestDevice({ calls: { ...calls, permissions: async () => ({ screening: true }) } });
  device.appState.change(appState);
  await device.keystore.write(token);
  screenCalls(device);
  const task = register.mock.lastCall[1]();

  async function ring(number) {
    await task({ callId: 7, number });
    const [, reject, card] = native.answer.mock.lastCall;
    return reject ? 'rejected' : (card?.title ?? 'rang');
  }
  return { ...runtimeOf(device), native, ring };
}

async function openApp() {
  const app = await startProcess({ appState: 'active' });
  await app.session.start();
  await jest.advanceTimersByTimeAsync(0);
  return app;
}

beforeEach(() => jest.useFakeTimers());

describe('a call to a process with no screen', () => {
  it('is decided by the server', async () => {
    answerRequests();
    const { ring, native } = await startProcess();
    await ring(KEN);
    const card = { initials: 'KM', title: 'Ken Mori', subtitle: 'Hinode\nSales', footnote: '03-1234-5678' };
    expect(native.answer).toHaveBeenLastCalledWith(7, false, expect.objectContaining(card));
    expect(await ring(null)).toBe('rejected');
  });

  it('is identified and blocked while the app is locked, which it stays', async () => {
    answerRequests({ idleMs: HOUR });
    const { ring, session } = await startProcess();
    expect([await ring(KEN), await ring(STRANGER)]).toEqual(['Ken Mori', 'rejected']);
    expect(session.store.getState()).toMatchObject({ reason: 'locked', workspace: null });
  });

  it('rings when nobody is signed in', async () => {
    answerRequests();
    expect(await (await startProcess({ token: null })).ring(STRANGER)).toBe('rang');
  });

  it('rings while offline, and is screened again once the network is back', async () => {
    const server = answerRequests();
    server.isReachable = false;
    const { ring } = await startProcess();
    expect(await ring(STRANGER)).toBe('rang');
    server.isReachable = true;
    expect(await ring(STRANGER)).toBe('rejected');
  });
});

describe('a call with the directory in memory', () => {
  it('is identified and blocked offline', async () => {
    const server = answerRequests();
    const { ring } = await openApp();
    server.isReachable = false;
    expect([await ring(KEN), await ring(STRANGER), await ring(null)]).toEqual(['Ken Mori', 'rejected', 'rejected']);
  });

  it('is put to the server when memory has no match', async () => {
    const server = answerRequests();
    server.answers['/calls/lookup'] = () => ({ caller: { name: 'A Newcomer', company: null, unit: null } });
    expect(await (await openApp()).ring(STRANGER)).toBe('A Newcomer');
  });

  it.each([
    ['blocking is off', { blockUnknownCalls: false }],
    ['call features are off', { features: { callerId: false } }],
    ['it may be a personal contact', { connectors: [{ type: 'contacts', enabled: true }] }],
  ])('rings offline when %s', async (_why, policy) => {
    const server = answerRequests(policy);
    const { ring } = await openApp();
    server.isReachable = false;
    expect(await ring(STRANGER)).toBe('rang');
  });

  it('rings offline until a pause ends', async () => {
    const server = answerRequests();
    server.answers['/calls/pause'] = () => ({ pausedUntil: fromNow(5 * MINUTE) });
    const { ring } = await openApp();
    server.isReachable = false;
    expect(await ring(STRANGER)).toBe('rang');
    jest.advanceTimersByTime(5 * MINUTE);
    expect(await ring(STRANGER)).toBe('rejected');
  });

  it('is not screened between usage hours, though no screen saw them end or begin', async () => {
    const period = (start) => ({ start: fromNow(start), end: fromNow(start + HOUR) });
    answerRequests({ openPeriods: [period(0), period(2 * HOUR)] });
    const { ring } = await openApp();
    jest.advanceTimersByTime(HOUR);
    expect([await ring(KEN), await ring(STRANGER)]).toEqual(['rang', 'rang']);
    jest.advanceTimersByTime(HOUR);
    expect(await ring(KEN)).toBe('Ken Mori');
  });

  it('finds memory wiped once the app has locked', async () => {
    const server = answerRequests();
    const { ring, session, device } = await openApp();
    server.isReachable = false;
    device.appState.change('background');
    session.onBackground();
    await jest.advanceTimersByTimeAsync(16 * MINUTE);
    expect([await ring(KEN), await ring(STRANGER)]).toEqual(['rang', 'rang']);
  });
});
