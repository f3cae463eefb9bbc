import type { SandboxPart } from '../core/part';
import { CATALOGUE } from './catalogue';

export const lendersCardsPart: SandboxPart = {
  provider: 'lenders',

  routes(app) {
    app.get('/v1/cards', () => ({ cards: CATALOGUE }));
  },
};
