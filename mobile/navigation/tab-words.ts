import { defineText } from '@/utils/text';

export const tabText = defineText({
  ko: { Home: '홈', Credit: '신용', Assets: '자산', More: '전체' },
  en: { Home: 'Home', Credit: 'Credit', Assets: 'Assets', More: 'More' },
});
