import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { MOBILE } from '../paths';

/** Puts `mobile/renew-early.ts` ahead of the app's scripts. Metro makes only one entry an export. */
export async function addEarlyScript(folder: string): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: [join(MOBILE, 'renew-early.ts')],
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    bundle: true,
    minify: true,
    write: false,
  });
  const script = outputFiles.map(({ text }) => text).join('');
  // Named as Metro names its own, so that it is cached and kept for offline use like them.
  const source = `/_expo/static/js/web/early-${createHash('md5').update(script).digest('hex')}.js`;
  await writeFile(join(folder, source), script);

  const pageFile = join(folder, 'index.html');
  const page = await readFile(pageFile, 'utf8');
  await writeFile(pageFile, page.replace('<script', `<script src="${source}" async></script>$&`));
}
