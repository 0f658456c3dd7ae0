export type LicenseGroup = 'fonts' | 'libraries';

export interface LicenseEntry {
  name: string;
  /** An SPDX identifier. */
  license: string;
  paragraphIndexes: number[];
}

interface LicenseTable extends Record<LicenseGroup, LicenseEntry[]> {
  paragraphs: string[];
}

/** The `require` call keeps the table out of startup. */
export function loadLicenses(): LicenseTable {
  return require('./licenses.generated.json') as LicenseTable;
}

export function getLicenseText({ paragraphIndexes }: LicenseEntry): string {
  const { paragraphs } = loadLicenses();
  return paragraphIndexes.map((index) => paragraphs[index]).join('\n\n');
}
