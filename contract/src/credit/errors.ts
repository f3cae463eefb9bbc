import type { ErrorTable } from '../error';

export const MAX_TYPED_SCORES = 500;

export const creditErrors = {
  bureau_unknown: {
    status: 400,
    ko: 'KCB와 NICE 중에서 선택해 주세요.',
    en: 'Choose KCB or NICE.',
  },
  score_date_too_old: {
    status: 400,
    ko: '2000년 이후의 날짜를 입력해 주세요.',
    en: 'Enter a date in 2000 or later.',
  },
  score_from_file: {
    status: 409,
    ko: '파일에서 가져온 점수는 수정할 수 없어요. 삭제하고 직접 입력해 주세요.',
    en: 'A score from a file cannot be changed. Delete it and enter your own.',
  },
  too_many_scores: {
    status: 409,
    ko: `점수는 ${MAX_TYPED_SCORES}개까지 기록할 수 있어요. 오래된 기록을 삭제해 주세요.`,
    en: `You can keep ${MAX_TYPED_SCORES} scores. Delete an old one first.`,
  },
} satisfies ErrorTable;
