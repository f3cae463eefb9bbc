import type { Language } from '../language';
import type { Outcome } from './outcomes';

export interface OutcomeWords {
  /** A few words for a badge or a status line. */
  label: string;
  reason: string;
  /** What the member can do about it. The date, where there is one, is shown beside this. */
  action: string;
}

export const OUTCOME_WORDS: Record<Outcome, Record<Language, OutcomeWords>> = {
  counted: {
    ko: {
      label: '반영됐어요',
      reason: '신용평가사가 이 내역을 점수에 반영했어요.',
      action: '가점이 만료되기 전에 알려 드릴게요.',
    },
    en: {
      label: 'Counted',
      reason: 'The bureau counted this record in your score.',
      action: 'We will tell you before the bonus expires.',
    },
  },
  renewed: {
    ko: {
      label: '연장됐어요',
      reason: '받고 있던 가점이 그대로 이어져요.',
      action: '가점이 만료되기 전에 다시 알려 드릴게요.',
    },
    en: {
      label: 'Renewed',
      reason: 'The bonus that you had carries on.',
      action: 'We will tell you again before it expires.',
    },
  },
  already_counted: {
    ko: {
      label: '이미 반영 중',
      reason: '이 내역은 이미 점수에 반영돼 있어요. 다른 앱에서 제출한 내역도 한 번만 인정돼요.',
      action: '가점이 만료될 무렵에 다시 제출하면 연장돼요.',
    },
    en: {
      label: 'Already counted',
      reason: 'This record is in your score already. It counts once, whichever app sent it.',
      action: 'Send it again near its end to extend it.',
    },
  },
  at_top: {
    ko: {
      label: '이미 최고 수준',
      reason: '점수가 이미 최고 수준이라 더 받을 가점이 없어요.',
      action: '지금처럼 관리하면 돼요. 점수가 내려가면 그때 도움이 될 수 있어요.',
    },
    en: {
      label: 'Already at the top',
      reason: 'Your score is so high that there is nothing to add.',
      action: 'Keep doing what you do. This can help if your score ever falls.',
    },
  },
  no_effect: {
    ko: {
      label: '점수 변동 없음',
      reason: '내역은 접수됐지만, 신용 이력이 이미 충분해서 점수가 달라지지 않았어요.',
      action: '납부 내역이 더 쌓이면 결과가 달라질 수 있어요.',
    },
    en: {
      label: 'No change',
      reason:
        'The record was accepted, but your credit history is already long enough that it changed nothing.',
      action: 'A longer record may make a difference later.',
    },
  },
  dependant: {
    ko: {
      label: '피부양자',
      reason: '가족의 피부양자로 등록돼 있어서 본인 명의로 낸 보험료가 없어요.',
      action: '취업이나 세대 분리로 보험료를 직접 내게 되면 제출할 수 있어요.',
    },
    en: {
      label: 'A dependant',
      reason: 'You are insured as a dependant, so no premiums are in your name.',
      action: 'This can help once you pay premiums yourself, such as after starting a job.',
    },
  },
  not_enrolled: {
    ko: {
      label: '납부 내역 없음',
      reason: '가입하지 않았거나 납부를 쉬고 있어서 제출할 내역이 없어요.',
      action: '본인 명의로 가입하거나 납부를 다시 시작하면 제출할 수 있어요.',
    },
    en: {
      label: 'No payments',
      reason: 'You are not enrolled, or your payments are paused, so there is nothing to send.',
      action: 'This can help once you enrol in your own name or resume paying.',
    },
  },
  other_name: {
    ko: {
      label: '다른 사람 명의',
      reason: '휴대폰 요금이 가족이나 회사 명의로 청구되고 있어요.',
      action: '통신사에서 본인 명의로 바꾸면 그때부터 납부 내역이 쌓여요.',
    },
    en: {
      label: 'In another name',
      reason: 'Your phone bill is in a relative’s or a company’s name.',
      action: 'Ask your carrier to move it to your name. Your record starts from then.',
    },
  },
  budget_carrier: {
    ko: {
      label: '알뜰폰 미지원',
      reason: '알뜰폰 요금은 자동으로 가져올 수 없어요.',
      action: '통신사에서 납부확인서를 받아 신용평가사에 직접 제출하면 심사받을 수 있어요.',
    },
    en: {
      label: 'Budget carrier',
      reason: 'Bills from a budget carrier cannot be collected automatically.',
      action: 'Get a payment certificate from your carrier and send it to the bureau yourself.',
    },
  },
  no_income: {
    ko: {
      label: '신고된 소득 없음',
      reason: '국세청에 신고된 소득이 없어요.',
      action: '지난해 소득이 있었다면 새 소득금액증명이 나온 뒤에 제출해 주세요.',
    },
    en: {
      label: 'No income filed',
      reason: 'The tax service has no income on file for you.',
      action: 'If you earned last year, send this once that year’s proof is issued.',
    },
  },
  too_short: {
    ko: {
      label: '기간 부족',
      reason: '납부 기간이 신용평가사 기준(보통 6개월)보다 짧아요.',
      action: '밀리지 않고 계속 내면 돼요.',
    },
    en: {
      label: 'Record too short',
      reason: 'The record is shorter than the bureau’s minimum, usually six months.',
      action: 'Keep paying on time until it is long enough.',
    },
  },
  late_payment: {
    ko: {
      label: '납부 지연 있음',
      reason: '최근에 기한을 넘겨 낸 달이 있어요.',
      action: '자동이체로 기한을 지켜 주세요. 회사가 내지 않은 보험료라면 회사에 확인해 보세요.',
    },
    en: {
      label: 'A late payment',
      reason: 'A recent month was paid late.',
      action: 'Set up automatic payment. If your employer pays it, check with them.',
    },
  },
  overdue: {
    ko: {
      label: '대출 연체로 제외',
      reason: '연체가 있는 동안에는 신용평가사가 가점을 주지 않아요.',
      action: '밀린 금액을 먼저 갚고, 점수를 다시 조회한 뒤에 제출해 주세요.',
    },
    en: {
      label: 'A loan is overdue',
      reason: 'The bureau gives no bonus while a debt is overdue.',
      action: 'Clear the arrears first, check your score, then send this again.',
    },
  },
  not_scorable: {
    ko: {
      label: '평가 대상 아님',
      reason: '신용점수를 매기는 연령대에 해당하지 않아요.',
      action: '점수를 조회해 평가 대상인지 확인한 뒤에 제출해 주세요.',
    },
    en: {
      label: 'Not scored at your age',
      reason: 'The bureau does not score people of your age.',
      action: 'Send this once a score check shows that you can be scored.',
    },
  },
  approval_refused: {
    ko: {
      label: '인증 거절됨',
      reason: '기관에서 인증을 거절했어요. 유효 기간이 지났을 수 있어요.',
      action: '새로 인증하면 바로 다시 제출할 수 있어요.',
    },
    en: {
      label: 'Approval not accepted',
      reason: 'The institution did not accept the approval. It may have run out.',
      action: 'Approve again to send it now.',
    },
  },
  source_unavailable: {
    ko: {
      label: '기관 응답 없음',
      reason: '여러 번 시도했지만 기관에서 내역을 받지 못했어요.',
      action: '신용평가사에 제출된 내역은 없어요. 언제든 다시 제출할 수 있어요.',
    },
    en: {
      label: 'No answer from the source',
      reason: 'We tried several times but could not collect the record.',
      action: 'Nothing went to the bureau. You can send it again at any time.',
    },
  },
  bureau_unavailable: {
    ko: {
      label: '신용평가사 응답 없음',
      reason: '여러 번 시도했지만 신용평가사의 응답을 받지 못했어요.',
      action:
        '이미 접수됐을 수도 있어서, 뒤늦게 결과가 나오면 홈에서 알려 드려요. 다시 제출해도 두 번 반영되지 않아요.',
    },
    en: {
      label: 'No answer from the bureau',
      reason: 'We tried several times but got no answer from the bureau.',
      action:
        'The bureau may have it all the same, and Home tells you if a late answer comes. Sending it again never counts it twice.',
    },
  },
  cancelled: {
    ko: {
      label: '중단됨',
      reason: '동의를 철회하거나 자동 연장을 꺼서 진행을 멈췄어요.',
      action: '이미 신용평가사에 전달된 내역은 반영될 수 있어요. 원할 때 다시 제출할 수 있어요.',
    },
    en: {
      label: 'Stopped',
      reason: 'We stopped because you withdrew consent or turned renewal off.',
      action:
        'What the bureau had already received may still count. Send it again whenever you like.',
    },
  },
};
