import path from 'node:path';
import { parseArgs } from 'node:util';
import { script } from './lib/commands.js';
import { buildWeb } from './lib/web-build.js';

await script(() => {
  const { out } = parseArgs({ options: { out: { type: 'string' } } }).values;
  return buildWeb(out && path.resolve(out));
});
