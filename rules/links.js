import { z } from 'zod';

export const APP_SCHEME = 'inro://';

/** An app link is /KIND/ID, on the server's address or on the app's own scheme. */
export const linkKinds = ['chat', 'file', 'directory'];

// /chat/new and /chat/new-group are screens, not rooms.
const LINK_PATH = new RegExp(`^/?(${linkKinds.join('|')})/(?!\\.|new\\b)([\\w.~-]+)/?(?:[?#].*)?$`);

/** The route that an app link opens, such as `/chat/abc`, or null for any other address. */
export function routeOfLink(address, serverUrl) {
  const base = [APP_SCHEME, `${serverUrl.toLowerCase().replace(/\/$/, '')}/`].find((candidate) =>
    address.toLowerCase().startsWith(candidate),
  );
  const match = base && LINK_PATH.exec(address.slice(base.length));
  return match ? `/${match[1]}/${match[2]}` : null;
}

export const AUTH_RETURN_URL = `${APP_SCHEME}auth-return`;

/** Where a flow in the auth browser may end: the app's scheme or, as RFC 8252 has it, the same machine. */
export const returnUrlSchema = z.union(
  [
    z.literal(AUTH_RETURN_URL),
    z
      .url()
      .max(200)
      .regex(/^http:\/\/(127\.0\.0\.1|\[::1\]|([a-z\d-]+\.)*localhost)(:\d+)?\/[\w./-]*$/),
  ],
  `Use ${AUTH_RETURN_URL} or a loopback address`,
);
