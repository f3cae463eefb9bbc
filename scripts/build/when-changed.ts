import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { CACHE, ROOT } from '../paths';

const NOT_AN_INPUT =
  /^(node_modules|dist|android|ios|\.expo|\.cache)$|\.test\.tsx?$|\.tsbuildinfo$/;
const COMMON_INPUTS = ['package-lock.json', 'scripts/build', 'contract/src'];

export interface BuildStep {
  name: string;
  /** Files and folders, from the repository's root. */
  inputs: string[];
  output: string;
  build(): Promise<void>;
}

function filesUnder(path: string): string[] {
  const location = join(ROOT, path);
  if (NOT_AN_INPUT.test(basename(path)) || !existsSync(location)) return [];
  if (!statSync(location).isDirectory()) return [path];
  return readdirSync(location).flatMap((name) => filesUnder(join(path, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const path of inputs.flatMap(filesUnder).sort()) {
    hash.update(path).update(readFileSync(join(ROOT, path)));
  }
  return hash.digest('hex');
}

export async function buildWhenChanged(step: BuildStep): Promise<void> {
  const stamp = join(CACHE, `${step.name}.sha256`);
  const current = fingerprint([...COMMON_INPUTS, ...step.inputs]);
  const previous = existsSync(stamp) ? readFileSync(stamp, 'utf8') : null;
  if (current === previous && existsSync(step.output)) return;

  console.log(`Building: ${step.name}`);
  await rm(stamp, { force: true });
  await step.build();
  await mkdir(CACHE, { recursive: true });
  await writeFile(stamp, current);
}
