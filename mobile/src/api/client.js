import { create } from 'axios';
import { toApiError } from './errors.js';

const TIMEOUT_MS = 40_000;
const REFRESHABLE = ['unauthorized', 'connector_unauthorized'];

const verbsOf = (request) => ({
  get: (url, params, config) => request({ method: 'get', url, params, ...config }),
  post: (url, data, config) => request({ method: 'post', url, data, ...config }),
  put: (url, data, config) => request({ method: 'put', url, data, ...config }),
  patch: (url, data, config) => request({ method: 'patch', url, data, ...config }),
  delete: (url, params, config) => request({ method: 'delete', url, params, ...config }),
});

/** Builds a path whose values stay single segments: path`/rooms/${id}`. */
export const path = (parts, ...values) => String.raw({ raw: parts }, ...values.map(encodeURIComponent));

/** The one HTTP client. Its verbs resolve to the answer's body and reject with an ApiError. */
export function createHttp({ serverUrl, readToken, keepToken, onRefusal }) {
  const axios = create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
  let refreshing = null;

  async function send(config, token) {
    const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
    try {
      return (await axios.request({ ...config, headers })).data;
    } catch (error) {
      throw toApiError(error);
    }
  }

  /** Requests that were refused together share one refresh. */
  async function refresh(refusedToken) {
    if (readToken() !== refusedToken) return;
    refreshing ??= send({ method: 'post', url: '/auth/refresh' }, refusedToken)
      .then(({ token }) => readToken() === refusedToken && keepToken(token))
      .finally(() => (refreshing = null));
    await refreshing;
  }

  async function request(config) {
    let token = readToken();
    try {
      return await send(config, token).catch(async (error) => {
        if (!token || !REFRESHABLE.includes(error.code)) throw error;
        await refresh(token);
        token = readToken();
        if (!token) throw error;
        return send(config, token);
      });
    } catch (error) {
      if (token && token === readToken()) onRefusal(error.code);
      throw error;
    }
  }

  return {
    ...verbsOf(request),
    readToken,
    /** Verbs whose requests all end when `signal` aborts. */
    until: (signal) => verbsOf((config) => request({ ...config, signal })),
    /** Verbs that send just this token, or none, and never touch the session. */
    withToken: (token) => verbsOf((config) => send(config, token)),
    /** A client that goes on with the present token, refreshes and all, after the session has let go of it. */
    detach() {
      let token = readToken();
      return createHttp({ serverUrl, readToken: () => token, keepToken: (next) => (token = next), onRefusal() {} });
    },
  };
}
