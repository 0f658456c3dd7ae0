import path from 'node:path';

import { buildSync } from 'esbuild';

/** Bundles the TypeScript program at `entryPath` for Node and returns the path of the bundle. */
export function bundleTypeScript(entryPath) {
  const outputPath = path.join('.cache', 'bundles', `${path.parse(entryPath).name}.cjs`);
  buildSync({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    platform: 'node',
    logLevel: 'error',
  });
  return outputPath;
}
