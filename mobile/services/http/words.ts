import { defineText } from '@/utils/text';

export const failureText = defineText({
  ko: {
    network: '서버에 연결하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
    timeout: '응답이 늦어지고 있어요. 다시 시도해 주세요.',
    internal: '문제가 생겼어요. 다시 시도해 주세요.',
  },
  en: {
    network: 'We could not reach the server. Check your connection and try again.',
    timeout: 'That took too long. Please try again.',
    internal: 'Something went wrong. Please try again.',
  },
});
