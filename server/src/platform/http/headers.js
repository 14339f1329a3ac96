import helmet from 'helmet';

// These go out uncompressed with every answer, and helmet's whole set is larger than most bodies.

function forbidCaching(_req, res, next) {
  res.set('Cache-Control', 'no-store');
  next();
}

export const headersForAll = [forbidCaching, helmet.strictTransportSecurity(), helmet.xContentTypeOptions()];

const NONE = "'none'";

/** For routes that need no token, which are the only ones that a browser can open. */
export const headersForBrowsers = [
  // No form-action: it would also stop a form's redirect back to the app.
  helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: { defaultSrc: NONE, styleSrc: "'unsafe-inline'", baseUri: NONE, frameAncestors: NONE },
  }),
  helmet.referrerPolicy(),
  helmet.crossOriginOpenerPolicy(),
];
