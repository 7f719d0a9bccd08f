/**
 * Writes the licence of each runtime dependency in package.json to the file that the licences screen shows.
 * Usage: tsx scripts/generate-licenses.ts [--check]
 * With --check, it writes nothing and fails when that file is out of date.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const OUTPUT_PATH = 'src/features/settings/data/licenses.json';
const LICENSE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

type Manifest = { version: string; license?: string; dependencies?: Record<string, string> };

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Joins the hard-wrapped lines of each paragraph, because a phone wraps them again. */
function readLicenseText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .flatMap(fileName => readFileSync(join(directory, fileName), 'utf8').split(/\n\s*\n/))
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function describePackage(name: string): Record<'name' | 'version' | 'license' | 'text', string> {
  const directory = join('node_modules', name);
  const { version, license } = readManifest(directory);
  if (typeof license !== 'string') {
    throw new Error(`license of ${name} must be a string, received ${JSON.stringify(license)}`);
  }
  return { name, version, license, text: readLicenseText(directory) };
}

const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
const packageNames = Object.keys(readManifest('.').dependencies ?? {}).sort();
const output = `${JSON.stringify(packageNames.map(describePackage), null, 2)}\n`;

if (!options.check) {
  writeFileSync(OUTPUT_PATH, output);
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is out of date. Run: npx tsx scripts/generate-licenses.ts`);
  process.exitCode = 1;
}
