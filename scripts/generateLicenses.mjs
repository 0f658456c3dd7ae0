// Collects the license of every font and of every package in the bundles. Run `npm run build` first.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const BUILD_DIRECTORY = 'dist';
const OUTPUT_PATH = 'src/features/settings/about/licenses.generated.json';
const FONT_PACKAGE_PREFIX = '@expo-google-fonts/';
const FONT_LICENSE = 'OFL-1.1';

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Splits a license into paragraphs that a narrow screen can wrap. */
function readParagraphs(filePath) {
  return readFileSync(filePath, 'utf8')
    .split(/\r?\n\s*\n|[-=]{5,}/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
}

function listBundledPackageDirectories() {
  const sources = readdirSync(BUILD_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => readJson(path.join(BUILD_DIRECTORY, fileName)).sources);
  return [
    ...new Set(
      sources.flatMap((source) => source.match(/^\/(.*node_modules\/(@[^/]+\/)?[^/]+)/)?.[1] ?? []),
    ),
  ];
}

function describeLibrary(directory) {
  const { name, license, author } = readJson(path.join(directory, 'package.json'));
  const licenseFileName = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const paragraphs = licenseFileName
    ? readParagraphs(path.join(directory, licenseFileName))
    : [author?.name ?? author, `https://spdx.org/licenses/${license}.html`].filter(Boolean);
  return { name, license, paragraphs };
}

function describeFont(packageName) {
  const directory = path.join('node_modules', packageName);
  return {
    name: readJson(path.join(directory, 'metadata.json')).family,
    license: FONT_LICENSE,
    paragraphs: readParagraphs(path.join(directory, 'LICENSE_FONT')),
  };
}

const fonts = [
  ...Object.keys(readJson('package.json').dependencies)
    .filter((packageName) => packageName.startsWith(FONT_PACKAGE_PREFIX))
    .map(describeFont),
  {
    name: 'DSEG',
    license: FONT_LICENSE,
    paragraphs: readParagraphs('node_modules/dseg/DSEG-LICENSE.txt'),
  },
];
const librariesByName = new Map(
  listBundledPackageDirectories()
    .map(describeLibrary)
    .map((library) => [library.name, library]),
);
const libraries = [...librariesByName.values()].filter(
  ({ name }) => !name.startsWith(FONT_PACKAGE_PREFIX),
);

// Most licenses differ only in their copyright line, so each paragraph is stored once.
const paragraphs = [...new Set([...fonts, ...libraries].flatMap((entry) => entry.paragraphs))];

function indexEntries(entries) {
  return entries
    .sort((left, right) => left.name.localeCompare(right.name, 'en'))
    .map((entry) => ({
      name: entry.name,
      license: entry.license,
      paragraphIndexes: entry.paragraphs.map((paragraph) => paragraphs.indexOf(paragraph)),
    }));
}

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ fonts: indexEntries(fonts), libraries: indexEntries(libraries), paragraphs })}\n`,
);
console.log(`Wrote ${fonts.length} fonts and ${libraries.length} libraries to ${OUTPUT_PATH}`);
