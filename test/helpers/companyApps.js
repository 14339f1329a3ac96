import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { generate } from 'selfsigned';

/** A key and a certificate that nobody trusts, in one PEM text. */
export async function selfSignedPem() {
  const made = await generate([{ name: 'commonName', value: 'hinode.example' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  return `${made.private}\n${made.cert}`;
}

/** A web site on this machine, as NAME.hinode.example. It keeps its `requests`, and `pages` answer by path. */
export async function startSite(name, pages = {}, { secure } = {}) {
  const requests = [];
  function answer(req, res) {
    requests.push(req);
    const page = pages[req.url.split('?')[0]] ?? `<title>${name}</title>${name}`;
    if (typeof page === 'function') page(req, res);
    else res.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(page);
  }
  const pem = secure && (await selfSignedPem());
  const server = secure ? https.createServer({ key: pem, cert: pem }, answer) : http.createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `${name}.hinode.example:${server.address().port}`;
  const origin = `${secure ? 'https' : 'http'}://${host}`;
  return { name, host, origin, server, pages, requests, stop: () => server.close().closeAllConnections() };
}

export const answerWith =
  (headers, body = '', status = 200) =>
  (_req, res) =>
    res.writeHead(status, headers).end(body);

/** The policy fields that make each `[site, options]` an allowlisted company app. */
export const appsPolicy = (...apps) => ({
  browserAllowlist: apps.map(([site]) => site.host),
  connectors: apps.map(([{ name, origin }, options]) => ({
    id: name,
    name,
    type: 'webapp',
    baseUrl: `${origin}/`,
    options,
  })),
});

/** Sends a request for `address` to a server on this machine, since only browsers resolve its host. */
export function sendTo({ port }, address, { body, headers, ...options } = {}) {
  const { host, pathname, search } = new URL(address);
  const request = http.request({
    host: '127.0.0.1',
    port,
    path: pathname + search,
    agent: false,
    ...options,
    headers: { host, ...headers },
  });
  return body === null ? request : request.end(body);
}

export async function askFor(server, address, options) {
  const [response] = await once(sendTo(server, address, options), 'response');
  const bytes = await buffer(response);
  return { status: response.statusCode, headers: response.headers, bytes, text: bytes.toString() };
}

export const redeem = (server, { url, ticket }) =>
  askFor(server, url, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `ticket=${ticket}`,
  });

export const ticketFor = async (person, { host }, path) => (await person.post('/auth/web-token', { host, path })).body;

/** Signs on as a web view does. `ask(path, options)` then carries the cookie. */
export async function signOn(server, person, site) {
  const issued = await ticketFor(person, site);
  const [cookie] = (await redeem(server, issued)).headers['set-cookie'][0].split(';');
  const { origin } = new URL(issued.url);
  const ask = (path, options = {}) =>
    askFor(options.server ?? server, new URL(path, origin), { ...options, headers: { cookie, ...options.headers } });
  return { origin, cookie, ask };
}

/** Signs a real Chromium window on, by posting a ticket as the web view does. */
export async function signWindowOn(page, person, site, path) {
  const { url, ticket } = await ticketFor(person, site, path);
  await page.setContent(
    `<form method="post" action="${url}"><button name="ticket" value="${ticket}">Go</button></form>`,
  );
  await page.getByRole('button').click();
  await page.waitForURL((shown) => shown.protocol !== 'about:');
  return new URL(url).origin;
}
