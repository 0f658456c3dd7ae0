// Exports the production bundles with their source maps to dist/, then checks their content and size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpoCli } from './runExpoCli.mjs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_BYTES = 9_000_000;

/** Source maps name each file by its path from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.tsx';
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.tsx?$/;

const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatMegabytes(byteCount) {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportCheck(hasPassed, description) {
  console.log(`${hasPassed ? 'PASS' : 'MISS'} ${description}`);
  if (!hasPassed) {
    process.exitCode = 1;
  }
}

/** A bytecode source map lists only code. ESLint's import rules cover JSON and asset files. */
function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_SOURCE}: its path format has changed`);
  }
  const forbiddenSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  reportCheck(
    forbiddenSources.length === 0,
    `${platform}: ${sources.length} modules; from dev/ or tests: ${forbiddenSources.join(', ') || 'none'}`,
  );
}

function checkBytecodeSize(platform, bundlePath) {
  if (!hasHermesCompiler) {
    console.log(`SKIP ${platform}: bytecode size (the Hermes compiler has no Arm Linux build)`);
    return;
  }
  const { size } = statSync(bundlePath);
  reportCheck(
    size < MAX_BYTECODE_BYTES,
    `${platform}: Hermes bytecode ${formatMegabytes(size)}, budget ${formatMegabytes(MAX_BYTECODE_BYTES)}`,
  );
}

console.log(`Exporting ${PLATFORMS.join(' and ')} to ${OUTPUT_DIRECTORY}/`);
runExpoCli('cli', [
  'export',
  '--output-dir',
  OUTPUT_DIRECTORY,
  '--source-maps',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ...(hasHermesCompiler ? [] : ['--no-bytecode']),
]);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  checkSources(platform, bundlePath);
  checkBytecodeSize(platform, bundlePath);
}
