import { path } from './client.js';

/** Takes the person through the server's page. Resolves to whether they finished it. */
export async function connectAccount(http, { connectorId, authBrowser }) {
  const { url } = await http.post(path`/connectors/${connectorId}/links`, { returnUrl: authBrowser.returnUrl });
  const returnedTo = await authBrowser.open(url);
  const code = returnedTo && new URL(returnedTo).searchParams.get('code');
  if (code) await http.post('/connectors/accounts', { code });
  return Boolean(code);
}
