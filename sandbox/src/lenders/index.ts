import type { SandboxPart } from '../core/part';
import { lenderTraits } from './conduct';
import { mountHandOff } from './hand-off';
import { mountQuotes } from './quotes';

export const lendersPart: SandboxPart = {
  provider: 'lenders',
  traits: { lenders: lenderTraits },

  routes(app, world) {
    mountQuotes(app, world);
    mountHandOff(app, world);
  },
};
