import type { Language } from '@csf/contract/language';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ko } from 'date-fns/locale/ko';
import { serverNow } from '@/services/clock';

/** `3분 전`, `in 2 days`. Not for Home: date-fns stays out of the first script. */
export function formatRelative(at: string, language: Language): string {
  const locale = language === 'ko' ? ko : undefined;
  return formatDistanceStrict(at, serverNow(), { addSuffix: true, locale });
}
