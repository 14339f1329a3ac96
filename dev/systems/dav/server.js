import imapkit from 'imapkit';

/** Someone's own calendar or contacts program, which works on one collection behind Inro's back. */
export function otherProgram(collectionUrl, { username, password }) {
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  async function request(method, name, { body, headers } = {}) {
    const response = await fetch(collectionUrl + name, { method, body, headers: { authorization, ...headers } });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${name} answered ${response.status}: ${text}`);
    return text;
  }
  const typeOf = (name) => `text/${name.endsWith('.vcf') ? 'vcard' : 'calendar'}; charset=utf-8`;
  return {
    url: collectionUrl,
    authorization,
    request,
    put: (name, body) => request('PUT', name, { body, headers: { 'content-type': typeOf(name) } }),
    /** The item's text, unfolded. */
    get: async (name) => (await request('GET', name)).replace(/\r?\n[ \t]/g, '').replaceAll('\r', ''),
    delete: (name) => request('DELETE', name),
  };
}

/** A CalDAV and CardDAV server in memory, which also delivers invitations between its accounts. */
export async function startDavServer({ port = 0 } = {}) {
  const server = imapkit({ users: {}, dav: { port } });
  await server.start(0, '127.0.0.1');
  return {
    url: server.davUrl,
    async addAccount(account) {
      server.control.addUser(account.username, { password: account.password });
      async function firstCollectionIn(home) {
        const homeUrl = `${server.davUrl}/dav/${home}/${account.username}/`;
        const listing = await otherProgram(homeUrl, account).request('PROPFIND', '', { headers: { depth: '1' } });
        return otherProgram(server.davUrl + listing.match(/(?<=<d:response><d:href>)[^<]+/g)[1], account);
      }
      return { calendar: await firstCollectionIn('calendars'), contacts: await firstCollectionIn('addressbooks') };
    },
    stop: () => server.stop(),
  };
}
