import { addMonths } from '@csf/contract/time/seoul';
import { WON } from '../model';
import type { Bank } from './bank';

/** Its bonds are tranches under one number, told apart by `seqno`. */
export const ibk: Bank = {
  currentAccount: '보통예금',
  accountNumber: (random) => random.digits(14),
  addProducts(books, current, random) {
    const number = random.digits(14);
    for (const seqno of ['1', '2']) {
      const openedOn = addMonths(books.firstDay, -Number(seqno));
      const maturesOn = addMonths(openedOn, 36);
      const tranche = books.open({
        institutionId: current.institutionId,
        number,
        seqno,
        name: '중소기업금융채권',
        type: '1002',
        savingMethod: '02',
        rate: 3.1,
        openedOn,
        maturesOn,
        opening: { [WON]: random.stepped(1_000_000, 5_000_000, 500_000) },
      });
      books.mature(tranche, current, maturesOn, 3 * 365);
    }
  },
};
