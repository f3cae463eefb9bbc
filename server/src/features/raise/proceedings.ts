import type { Proceedings } from '../../platform/proceeding';
import { addNotice } from '../notices/service';
import { startRenewal } from './bonuses/renewal';
import { startRaise } from './requests/requests';

export const raiseProceedings: Proceedings = {
  raise: {
    carryOut: (errand, { approvalId, request: { items } }) =>
      startRaise(errand, { items, approvalId }),
    tellFailure: (context, tx, member, { approvalId, request: { items } }) =>
      addNotice(context, tx, member, { kind: 'raise_not_sent', targetId: approvalId, items }),
  },
  renewal: {
    carryOut: (errand, { approvalId }) => startRenewal(errand, approvalId),
    tellFailure: (context, tx, member, { approvalId }) =>
      addNotice(context, tx, member, { kind: 'renewal_not_started', targetId: approvalId }),
  },
};
