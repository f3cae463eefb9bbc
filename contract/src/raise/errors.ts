import type { ErrorTable } from '../error';
import { RAISE_ITEMS } from './items';
import { MAX_RECORDED_RAISES } from './recorded';

export const raiseErrors = {
  raise_items_empty: {
    status: 400,
    ko: '제출할 내역을 하나 이상 선택해 주세요.',
    en: 'Choose at least one item to send.',
  },
  raise_item_unknown: {
    status: 400,
    ko: `제출할 수 있는 내역은 ${RAISE_ITEMS.join(', ')}뿐이에요.`,
    en: `An item must be one of ${RAISE_ITEMS.join(', ')}.`,
  },
  raise_already_open: {
    status: 409,
    ko: '이미 진행 중인 신청이 있어요. 결과가 나오면 다시 신청할 수 있어요.',
    en: 'A request is already in progress. You can send another once it ends.',
  },
  raise_points_invalid: {
    status: 400,
    ko: '오른 점수를 숫자로 입력해 주세요. 그대로였다면 0을 입력하면 돼요.',
    en: 'Enter the points gained as a whole number, or 0 for no change.',
  },
  raise_records_full: {
    status: 409,
    ko: `제출 기록은 ${MAX_RECORDED_RAISES}개까지 보관할 수 있어요. 오래된 기록을 삭제해 주세요.`,
    en: `Up to ${MAX_RECORDED_RAISES} raises can be recorded. Delete an old one first.`,
  },
} satisfies ErrorTable;
