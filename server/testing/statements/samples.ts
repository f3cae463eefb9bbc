// Invented values in the layouts of real exports, with the figures that each should give.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { StatementFile } from '../../src/providers/statements/types';
import expected from './files/expected.json' with { type: 'json' };

export const SAMPLES = expected;

export function samplePath(fileName: string): string {
  return fileURLToPath(new URL(`files/${fileName}`, import.meta.url));
}

/** A sample by its file's name, with its password if it has one. */
export function readSample(fileName: string): StatementFile & { bytes: Buffer } {
  const bytes = readFileSync(samplePath(fileName));
  return { fileName, bytes, password: SAMPLES.find(({ file }) => file === fileName)?.password };
}
