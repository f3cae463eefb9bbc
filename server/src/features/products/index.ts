import { defineFeature } from '../../platform/feature';
import { catalogueSettings, importCatalogue, seedDemoCatalogue } from './catalogue/import';
import { listProducts } from './search/list';

export const productsFeature = defineFeature({
  routes: { 'GET /products': (call, { query }) => listProducts(call, query) },
  preloadSummaries: ['GET /products'],
  settings: [catalogueSettings],
  seedDemo: seedDemoCatalogue,
  commands(program, withContext) {
    const command = program
      .command('catalog')
      .description('manage the product catalogue')
      .command('import')
      .description('load saved replies of the FSS product disclosure API')
      .argument('<file...>', 'JSON files of deposits, savings plans or credit loans');
    command.action((files: string[]) =>
      withContext(command, (context) => importCatalogue(context, files, console.log)),
    );
  },
});
