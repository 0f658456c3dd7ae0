// Usage: node scripts/runTypeScript.mjs <entry.ts> [arguments]
import { spawnSync } from 'node:child_process';

import { bundleTypeScript } from './bundleTypeScript.mjs';

const [entryPath, ...programArguments] = process.argv.slice(2);
const { status } = spawnSync(process.execPath, [bundleTypeScript(entryPath), ...programArguments], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
