/** Logs in at the stand-in identity provider as a browser would, and gives the address that it sends one on to. */
export async function logInAtProvider(authorizationUrl, { email, password }) {
  const { origin } = new URL(authorizationUrl);
  const cookies = new Map();
  let url = new URL(authorizationUrl);
  while (url.origin === origin) {
    const form = url.pathname.startsWith('/interaction/') && {
      method: 'POST',
      body: new URLSearchParams({ email, password }),
    };
    const headers = { cookie: [...cookies.values()].join('; ') };
    const response = await fetch(url, { redirect: 'manual', headers, ...form });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
    if (!response.headers.has('location')) throw new Error(`The provider answered ${await response.text()}`);
    url = new URL(response.headers.get('location'), url);
  }
  return url;
}
