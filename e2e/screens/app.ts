import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import type { Language } from '@csf/contract/language';

const MOBILE = join(import.meta.dirname, '../../mobile');
// The app's folder is CommonJS.
const fromApp = createRequire(join(MOBILE, 'index.ts'));
const { places, tabPaths } = fromApp('./navigation/routes');

/** Every screen that the app registers, with its address. */
export const PATHS: Record<string, string> = {
  ...tabPaths,
  ...Object.fromEntries(Object.keys(places).map((name) => [name, places[name].path])),
};

/** Every sheet, by the name of the file that draws it. */
export const SHEETS = ['app', 'components']
  .flatMap((folder) =>
    readdirSync(join(MOBILE, folder), { recursive: true }).map((file) => `${folder}/${file}`),
  )
  .filter((file) => /(?<!\.test|base.Sheet)\.tsx$/.test(file))
  .filter((file) => /<(Confirm)?Sheet\b/.test(readFileSync(join(MOBILE, file), 'utf8')))
  .map((file) => basename(file, '.tsx'));

/** The app's own words, as `('links/link-words', 'linkText.unlink')`, so rewording breaks no tour. */
export function wordsOf(language: Language, file: string, path: string, ...args: string[]): string {
  const [dictionary, ...keys] = path.split('.');
  const words = [dictionary, language, ...keys].reduce(
    (within, key) => within?.[key],
    fromApp(`./components/${file}`),
  );
  if (!words) throw new Error(`components/${file} has no ${path}.`);
  return typeof words === 'function' ? words(...args) : words;
}
