import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Resolves relativePath in REFERENCE_DATA_DIRECTORY. Throws when the variable is unset or the path is missing. */
export function resolveReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error('REFERENCE_DATA_DIRECTORY must name the directory that holds the reference data');
  const absolutePath = path.resolve(directory, relativePath);
  if (!existsSync(absolutePath)) throw new Error(`REFERENCE_DATA_DIRECTORY=${directory} has no ${relativePath}`);
  return absolutePath;
}

export function readReferenceText(relativePath: string): string {
  return readFileSync(resolveReferencePath(relativePath), 'utf8');
}

export function readReferenceJson(relativePath: string) {
  return JSON.parse(readReferenceText(relativePath));
}
