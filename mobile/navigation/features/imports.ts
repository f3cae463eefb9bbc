import type { Places } from '../place';

export type ImportsParams = {
  Import: undefined;
};

export const importsPlaces: Places<ImportsParams> = {
  Import: { path: 'import' },
};
