import type { ErrorTable } from '../error';

export const inquiriesErrors = {
  message_empty: { status: 400, ko: '내용을 입력해 주세요.', en: 'Write something here.' },
  message_too_long: {
    status: 400,
    ko: '2,000자까지 쓸 수 있어요.',
    en: 'You can write up to 2,000 characters.',
  },
  inquiry_category_unknown: {
    status: 400,
    ko: '문의 유형을 선택해 주세요.',
    en: 'Choose one of the listed categories.',
  },
  inquiry_closed: {
    status: 409,
    ko: '회원이 종료한 문의라서 답변할 수 없어요.',
    en: 'The member has closed this inquiry, so it takes no more replies.',
  },
  inquiry_changed: {
    status: 409,
    ko: '그사이 다른 답변이 등록됐어요. 확인한 뒤 필요하면 다시 보내 주세요.',
    en: 'A reply went out meanwhile. Read it, and send yours again if it is still needed.',
  },
  inquiries_waiting: {
    status: 409,
    ko: ({ limit }) =>
      `답변을 기다리는 문의가 ${limit}건이에요. 답변을 받거나 하나를 종료한 뒤 보내 주세요.`,
    en: ({ limit }) => `You have ${limit} inquiries waiting. Wait for a reply, or close one first.`,
  },
} satisfies ErrorTable;
