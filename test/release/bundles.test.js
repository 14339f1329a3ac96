import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { projectPath, runExpo } from '../../dev/expo.js';
import { SAMPLE_PASSWORD } from '../../dev/sample/companies.js';

async function exportSourceMap(platform) {
  const folder = projectPath(`build/${platform}`);
  await runExpo('mobile', ['export', '--platform', platform, '--source-maps', '--output-dir', folder], {
    environment: { INRO_SERVER_URL: 'https://inro.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const name = (await readdir(folder, { recursive: true })).find((file) => file.endsWith('.map'));
  return JSON.parse(await readFile(join(folder, name), 'utf8'));
}

for (const platform of ['android', 'ios']) {
  it(`the ${platform} bundle holds the real device, and nothing from dev/, test/ or server/`, async () => {
    const { sources, sourcesContent } = await exportSourceMap(platform);
    const ours = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(ours.some((source) => source.endsWith('mobile/src/device/index.js')));
    assert.deepEqual(
      ours.filter((source) => /^\/?(dev|test|server)\//.test(source)),
      [],
    );
    assert.ok(!sourcesContent.some((content) => content?.includes(SAMPLE_PASSWORD)));
  });
}
