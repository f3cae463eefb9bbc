import { readFile, stat } from 'node:fs/promises';
import { seoulMonth } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { OperatorError } from '../../../platform/errors';
import { defineSettings, wholeNumber } from '../../../platform/settings-group';
import { DisclosureError, type Disclosure } from '../../../providers/finlife/disclosure';
import { readDisclosure } from '../../../providers/finlife/read-disclosure';
import { generateDemoCatalogue } from './demo';
import { removeDemoProducts, stockedKinds, storeProducts } from './repository';

export const catalogueSettings = defineSettings({
  CATALOGUE_FILE_LIMIT_MB: wholeNumber(20).describe('One disclosure file'),
});

const KIND_NAMES = { deposit: 'deposits', savings: 'savings plans', loan: 'credit loans' };

async function readCatalogueFile(context: Context, path: string): Promise<Disclosure> {
  const limit = context.read(catalogueSettings).CATALOGUE_FILE_LIMIT_MB;
  const file = await stat(path).catch(() => undefined);
  if (!file) throw new DisclosureError('there is no such file');
  if (!file.isFile()) throw new DisclosureError('it is not a file. Name the files themselves');
  if (file.size > limit * 1024 * 1024) {
    throw new DisclosureError(`it is over the limit of ${limit} MB (CATALOGUE_FILE_LIMIT_MB)`);
  }
  return readDisclosure(await readFile(path));
}

async function importFile(context: Context, path: string): Promise<string> {
  const { kind, products, remarks } = await readCatalogueFile(context, path);
  const { added, updated, older } = await context.db.transaction(async (tx) => {
    // Made-up rates must never be ranked among real ones.
    if (products.length > 0) await removeDemoProducts(tx, kind);
    return storeProducts(tx, products, false);
  });
  const notes = [`${added} added`, `${updated} updated`];
  if (older > 0) notes.push(`${older} left alone, as the catalogue has later figures`);
  return `${products.length} ${KIND_NAMES[kind]} (${[...notes, ...remarks].join('; ')})`;
}

/** Each file goes in whole or not at all, and a refused file does not stop the others. */
export async function importCatalogue(
  context: Context,
  paths: string[],
  print: (line: string) => void,
): Promise<void> {
  const refusals: string[] = [];
  for (const path of paths) {
    try {
      print(`${path}: ${await importFile(context, path)}`);
    } catch (error) {
      if (!(error instanceof DisclosureError)) throw error;
      refusals.push(`${path}: nothing loaded: ${error.message}.`);
    }
  }
  if (refusals.length > 0) throw new OperatorError(refusals.join('\n'));
}

/** Fills only the kinds that have no products, so imported figures survive a restart. */
export async function seedDemoCatalogue({ db, clock }: Context): Promise<void> {
  const stocked = await stockedKinds(db);
  const missing = generateDemoCatalogue(seoulMonth(clock.now())).filter(
    ({ figures }) => !stocked.includes(figures.kind),
  );
  await db.transaction((tx) => storeProducts(tx, missing, true));
}
