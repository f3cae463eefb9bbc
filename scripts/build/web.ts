import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from '../expo';
import { MOBILE, WEB } from '../paths';
import { addEarlyScript } from './early-script';
import { splitEntry } from './split-entry';
import type { BuildStep } from './when-changed';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|webmanifest)$/;
/** Levels 10 and 11 take many times longer for a slightly smaller file. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function compressBeside(file: string): Promise<void> {
  const content = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content, BROTLI));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export const webStep: BuildStep = {
  name: 'web',
  inputs: ['mobile'],
  output: join(WEB, 'index.html'),
  async build() {
    // The web app calls the server that serves it, whatever address a phone build is given.
    await expo(['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: undefined });
    await rm(WEB, { recursive: true, force: true });
    await cp(join(MOBILE, 'dist'), WEB, { recursive: true });
    await rm(join(MOBILE, 'dist'), { recursive: true });

    await splitEntry(WEB);
    await addEarlyScript(WEB);

    const files = await readdir(WEB, { recursive: true });
    const compressible = files.filter((file) => COMPRESSIBLE.test(file));
    await Promise.all(compressible.map((file) => compressBeside(join(WEB, file))));
  },
};
