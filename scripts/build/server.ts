import { chmod, cp, readdir, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import manifest from '../../package.json' with { type: 'json' };
import { CLI, DIST, ROOT } from '../paths';
import type { BuildStep } from './when-changed';

/** CommonJS libraries inside an ES module still expect these three. */
const COMMONJS_GLOBALS = `
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __filename = import.meta.filename;
const __dirname = import.meta.dirname;`;

/** Folders of the server's that it reads while it runs. */
const BESIDE_BUNDLE = ['migrations', 'demo-documents'];

const THREADS = join(DIST, 'threads');

const BUNDLE: BuildOptions = {
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // These need files of their own while they run, so they are the package's only dependencies.
  external: Object.keys(manifest.dependencies),
  banner: { js: `#!/usr/bin/env node${COMMONJS_GLOBALS}` },
};

/** What `platform/threads` runs. */
async function threadFiles(): Promise<Record<string, string>> {
  const source = join(ROOT, 'server/src');
  const paths = await readdir(source, { recursive: true });
  return Object.fromEntries(
    paths
      .filter((path) => path.endsWith('.thread.ts'))
      .map((path) => [basename(path, '.ts'), join(source, path)]),
  );
}

export const serverStep: BuildStep = {
  name: 'server',
  inputs: ['server/src', 'sandbox/src', ...BESIDE_BUNDLE.map((folder) => `server/${folder}`)],
  output: CLI,
  async build() {
    await build({ ...BUNDLE, entryPoints: [join(ROOT, 'server/src/cli/main.ts')], outfile: CLI });
    await rm(THREADS, { recursive: true, force: true });
    // Split, so that a thread starts without reading the libraries that its file does not need.
    await build({ ...BUNDLE, entryPoints: await threadFiles(), outdir: THREADS, splitting: true });
    await chmod(CLI, 0o755);
    for (const folder of BESIDE_BUNDLE) {
      await rm(join(DIST, folder), { recursive: true, force: true });
      await cp(join(ROOT, 'server', folder), join(DIST, folder), { recursive: true });
    }
  },
};
