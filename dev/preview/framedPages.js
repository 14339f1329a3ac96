import { readFileSync } from 'node:fs';
import { CLIPBOARD_GUARD, REFUSAL_REPORTER } from '@inro/rules/pageScripts.js';

const steering = readFileSync(new URL('steering.js', import.meta.url), 'utf8');

// Only a frame directly inside the preview plays a web view. In a real window the script does nothing.
const script = `if (location.ancestorOrigins[0]?.startsWith('http://app.inro.localhost:')) (() => {
${steering.replace('export ', '')}
steer(() => { ${CLIPBOARD_GUARD} });
${REFUSAL_REPORTER}
})();`;

/** A blank page of a gateway origin, which the pages of that origin may open as a window. */
const sparePages = {
  matches: (_services, req) => req.url === '/.inro/spare',
  request: (_services, _req, res) =>
    res.writeHead(200, { 'content-type': 'text/html' }).end(`<script>${script}</script>`),
  closeSockets() {},
};

const allowFraming = ({ 'x-frame-options': _refusal, 'content-security-policy': policies, ...headers }) => ({
  ...headers,
  'content-security-policy': policies.map((policy) => policy.replace(/frame-ancestors[^;]*;?/, '')),
});

/** What the server must do besides, for frames to stand in for web views. */
export const framedPagesDomain = { listeners: [sparePages], pageScripts: [script], pageHeaderEdits: [allowFraming] };
