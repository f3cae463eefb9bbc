import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Language } from '@csf/contract/language';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { defineSettings } from '../../platform/settings-group';

const REQUIRED_FILES = ['terms.ko.txt', 'privacy.ko.txt'];

export const documentSettings = defineSettings({
  DOCUMENTS_DIR: z
    .string()
    .refine(
      (folder) => REQUIRED_FILES.every((file) => existsSync(join(folder, file))),
      `needs a folder that holds ${REQUIRED_FILES.join(' and ')}`,
    )
    .describe('Holds `terms.ko.txt`, `privacy.ko.txt` and, optionally, their `.en.txt`'),
});

/** The Korean text is the binding one, and stands in where the operator has no translation. */
export function readDocument(
  context: Context,
  name: 'terms' | 'privacy',
  language: Language,
): string {
  const folder = context.read(documentSettings).DOCUMENTS_DIR;
  const translated = join(folder, `${name}.${language}.txt`);
  return readFileSync(existsSync(translated) ? translated : join(folder, `${name}.ko.txt`), 'utf8');
}
