import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Runs `expo/bin/<programName>` and returns its standard output. Throws on a nonzero status. */
export function runExpoCli(programName, programArguments, projectDirectory = '.') {
  const programPath = require.resolve(`expo/bin/${programName}`);
  return execFileSync(process.execPath, [programPath, ...programArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
