import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { returnUrlSchema, routeOfLink } from '../../rules/links.js';

describe('the route of a link', () => {
  const routes = {
    'https://inro.example/chat/Ab1': '/chat/Ab1',
    'HTTPS://Inro.Example/file/a.b-c_d/?from=mail#top': '/file/a.b-c_d',
    'inro://directory/7': '/directory/7',
    'inro:///directory/7': '/directory/7',
    'https://inro.example.elsewhere.example/chat/Ab1': null,
    'https://inro.example@elsewhere.example/chat/Ab1': null,
    'https://inro.example/chat/': null,
    'https://inro.example/chat/Ab1/details': null,
    'inro://chat/newA1': '/chat/newA1',
    'inro://chat/new': null,
    'inro://chat/new-group': null,
    'inro://chat/..': null,
    'inro://chat/%2e%2e': null,
    'inro://mail/compose?to=someone@elsewhere.example': null,
    'inro://auth-return?code=1': null,
  };
  for (const [address, route] of Object.entries(routes)) {
    it(`${address} is ${route}`, () => assert.equal(routeOfLink(address, 'https://inro.example'), route));
  }
});

it('an auth flow returns only to the app or to the same machine', () => {
  const accepts = (address) => returnUrlSchema.safeParse(address).success;
  const own = ['inro://auth-return', 'http://127.0.0.1/', 'http://app.inro.localhost:4001/auth-return'];
  const foreign = ['https://a.example/', 'http://localhost.a.example/', 'http://localhost@a.example/', 'other://x'];
  assert.deepEqual([...own, ...foreign].filter(accepts), own);
});
