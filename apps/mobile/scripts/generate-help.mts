// Bundles the pages of docs/guide, and the licences of the app's dependencies, for the Help screens.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { groups } from 'd3-array';
import { readGuidePages } from './guide-pages.mjs';

/** The app's dependencies, and the development dependencies whose data or fonts it bundles. */
const PACKAGE_SELECTOR = [
  '[name="@skipper/mobile"] .prod:not(.workspace):not(.optional)',
  ...['@expo-google-fonts/inter', 'world-atlas'].map((name) => `[name="${name}"]`),
].join();
const COPYRIGHT_PATTERN = /^\W*copyright (\(c\)|©|\d).*$/gim;

interface PackageRecord {
  readonly name: string;
  readonly path: string;
  readonly license?: string;
}

function readLicense({ name, path: directory, license }: PackageRecord): { notice: string; text: string } {
  const fileNames = readdirSync(directory).filter((candidate) => /^(licen[cs]e|notice)([._-]|$)/i.test(candidate));
  const content =
    fileNames.map((fileName) => readFileSync(path.join(directory, fileName), 'utf8')).join('\n') ||
    `Licence: ${license}`;
  return {
    notice: [name, ...(content.match(COPYRIGHT_PATTERN) ?? [])].map((line) => line.trim()).join(' · '),
    text: content.replace(COPYRIGHT_PATTERN, '').replace(/\s+/g, ' ').trim(),
  };
}

function listLicenses(): { notices: string[]; text: string }[] {
  const output = execFileSync('npm', ['query', PACKAGE_SELECTOR], { maxBuffer: 2 ** 28 });
  const licenses = (JSON.parse(output.toString()) as PackageRecord[]).map(readLicense);
  return groups(licenses, ({ text }) => text).map(([text, members]) => ({
    notices: [...new Set(members.map(({ notice }) => notice))],
    text,
  }));
}

for (const [name, content] of Object.entries({ guide: readGuidePages(), licenses: listLicenses() })) {
  writeFileSync(new URL(`../src/features/help/${name}.generated.json`, import.meta.url), JSON.stringify(content));
}
