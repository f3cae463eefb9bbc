import type { ErrorTable } from '../error';
import { REPORT_LIMITS } from './limits';

export const reportsErrors = {
  report_already_open: {
    status: 409,
    ko: '이미 준비 중인 리포트가 있어요. 받은 뒤에 다시 신청할 수 있어요.',
    en: 'A report is already being prepared. You can request another once it arrives.',
  },
  report_changed: {
    status: 409,
    ko: '다른 상담원이 먼저 저장했어요. 최신 초안을 불러온 뒤 이어서 작성해 주세요.',
    en: 'Another agent saved this draft first. Load the latest draft and carry on from it.',
  },
  report_published: {
    status: 409,
    ko: '이미 발행된 리포트는 수정할 수 없어요.',
    en: 'This report is already published and cannot be changed.',
  },
  report_is_own: {
    status: 403,
    ko: '내가 신청한 리포트는 다른 상담원이 맡아요.',
    en: 'Another agent handles a report that you requested.',
  },
  report_consent_withdrawn: {
    status: 403,
    ko: '회원이 개인신용정보 조회 동의를 철회해서 이 리포트를 열 수 없어요.',
    en: 'The member has withdrawn their credit consent, so this report cannot be opened.',
  },
  report_needs_factor: {
    status: 400,
    ko: '요인을 하나 이상 입력해 주세요.',
    en: 'A report needs at least one factor.',
  },
  report_needs_tip: {
    status: 400,
    ko: '관리 팁을 하나 이상 입력해 주세요.',
    en: 'A report needs at least one tip.',
  },
  report_name_too_long: {
    status: 400,
    ko: `요인 이름은 ${REPORT_LIMITS.factorName}자까지 쓸 수 있어요.`,
    en: `A factor’s name has up to ${REPORT_LIMITS.factorName} characters.`,
  },
  report_text_too_long: {
    status: 400,
    ko: `${REPORT_LIMITS.paragraph}자까지 쓸 수 있어요.`,
    en: `You can write up to ${REPORT_LIMITS.paragraph} characters here.`,
  },
} satisfies ErrorTable;
