import { defineText } from '@/utils/text';

export const requestText = defineText({
  ko: { leave: '홈에서 기다리기', resend: '남은 내역 다시 제출하기', done: '내 점수 보기' },
  en: { leave: 'Wait on Home', resend: 'Send the unfinished ones again', done: 'See my score' },
});

export const waitText = defineText({
  ko: {
    collecting: '납부 내역을 가져오고 있어요',
    submitting: (bureau: string) => `${bureau}에 내역을 제출하고 있어요`,
    reviewing: (bureau: string) => `${bureau}가 심사하고 있어요`,
    wait: '보통 1분이면 끝나지만 며칠 걸릴 수도 있어요. 앱을 닫아도 계속되고, 끝나면 홈에서 알려 드려요.',
    progress: '진행률',
  },
  en: {
    collecting: 'Collecting your records',
    submitting: (bureau) => `Sending your records to ${bureau}`,
    reviewing: (bureau) => `${bureau} is reviewing your records`,
    wait: 'This usually takes a minute, but can take days. It carries on if you leave, and Home tells you when it ends.',
    progress: 'Progress',
  },
});

export const rowText = defineText({
  ko: {
    stages: {
      collecting: '내역을 가져오고 있어요',
      submitting: '신용평가사에 제출하고 있어요',
      reviewing: '심사 중이에요',
    },
    months: (count: number) => `${count}개월 확인`,
    retrying: (time: string) => `기관의 응답이 없어 ${time}에 다시 시도해요`,
  },
  en: {
    stages: {
      collecting: 'Collecting the record',
      submitting: 'Sending to the bureau',
      reviewing: 'Under review',
    },
    months: (count) => (count === 1 ? '1 month found' : `${count} months found`),
    retrying: (time) => `No answer yet. We try again at ${time}`,
  },
});

export const recordText = defineText({
  ko: {
    title: '진행 기록',
    consent: '동의한 내용',
    approvedAt: '동의한 날짜',
    standingSince: '자동 연장에 동의한 날짜',
    validUntil: '동의 만료일',
    method: '인증 방법',
  },
  en: {
    title: 'Timeline',
    consent: 'What you approved',
    approvedAt: 'Approved',
    standingSince: 'Renewal approved',
    validUntil: 'Given until',
    method: 'Signed with',
  },
});

export const timelineText = defineText({
  ko: {
    submitted: '신청 접수',
    processing: '내역 수집과 심사',
    ending: '결과',
    applied: '반영 완료',
    rejected: '반영되지 않음',
    failed: '결과 없이 종료',
    now: '진행 중',
  },
  en: {
    submitted: 'Submitted',
    processing: 'Processing',
    ending: 'Result',
    applied: 'Applied',
    rejected: 'Rejected',
    failed: 'Ended without a result',
    now: 'Now',
  },
});
