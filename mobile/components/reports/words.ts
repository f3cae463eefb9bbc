import { defineText } from '@/utils/text';

export const reportText = defineText({
  ko: {
    title: '신용 리포트',
    detailTitle: '내 리포트',
    request: '리포트 신청',
    requested: '리포트를 신청했어요.',
    emptyTitle: '내 신용을 상담원이 분석해 드려요',
    emptyMessage: '점수에 영향을 주는 요인과 나에게 맞는 관리 팁을 무료로 받아 보세요.',
    shared:
      '상담원은 신용평가사에 등록된 점수·대출·카드 정보로 분석해요. 연결한 계좌나 거래 내역은 볼 수 없어요.',
    oneAtATime: '준비 중인 리포트를 받은 뒤에 다시 신청할 수 있어요.',
    name: (day: string) => `${day} 리포트`,
    preparingTitle: '상담원이 리포트를 준비하고 있어요',
    preparingMessage: '신청한 순서대로 작성해요. 완성되면 홈에서 알려 드릴게요.',
    basis: (score: number, grade: number) => `${score}점 · ${grade}등급`,
    basisNote: (bureau: string, day: string) => `${day} ${bureau} 조회 기준`,
    factors: '점수에 영향을 준 요인',
    tips: '맞춤 관리 팁',
    agentNote: '상담원 한마디',
    effects: { '+': '좋아요', '-': '아쉬워요' },
    statuses: { requested: '신청 완료', drafting: '작성 중', published: '발행 완료' },
  },
  en: {
    title: 'Credit reports',
    detailTitle: 'Your report',
    request: 'Request report',
    requested: 'Report requested.',
    emptyTitle: 'Have an agent go through your credit',
    emptyMessage:
      'See what helps and what hurts your score, with tips written for you. It is free.',
    shared:
      'The agent works from the score, loans and cards that the credit bureau has on file, and never sees your linked accounts or transactions.',
    oneAtATime: 'You can request another once the open one arrives.',
    name: (day) => `Report of ${day}`,
    preparingTitle: 'An agent is preparing your report',
    preparingMessage:
      'Reports are written in order. You will see a notice on Home when yours is ready.',
    basis: (score, grade) => `Score ${score} · grade ${grade}`,
    basisNote: (bureau, day) => `From ${bureau}, checked on ${day}`,
    factors: 'What shapes your score',
    tips: 'Tips for you',
    agentNote: 'The agent’s note',
    effects: { '+': 'Helps', '-': 'Hurts' },
    statuses: { requested: 'Requested', drafting: 'Drafting', published: 'Published' },
  },
});
