import { runExpo } from '../expo.js';
import { BUILT_PREVIEW } from './server.js';

await runExpo('dev/app', ['export', '--platform', 'web', '--no-minify', '--output-dir', BUILT_PREVIEW]);
