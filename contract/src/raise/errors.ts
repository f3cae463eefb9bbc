import type { ErrorTable } from '../error';
import { RAISE_ITEMS } from './items';

export const raiseErrors = {
  raise_items_empty: {
    status: 400,
    ko: '보낼 내역을 하나 이상 골라 주세요.',
    en: 'Choose at least one item to send.',
  },
  raise_item_unknown: {
    status: 400,
    ko: `보낼 수 있는 내역은 ${RAISE_ITEMS.join(', ')} 뿐이에요.`,
    en: `An item must be one of ${RAISE_ITEMS.join(', ')}.`,
  },
  raise_already_open: {
    status: 409,
    ko: '이미 진행 중인 신청이 있어요. 결과가 나오면 다시 신청할 수 있어요.',
    en: 'A request is already in progress. You can send another once it ends.',
  },
} satisfies ErrorTable;
