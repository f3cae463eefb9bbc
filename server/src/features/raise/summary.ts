import type { OpenRaise } from '@csf/contract/home/schemas';
import { defineSummary, type Summaries } from '../../platform/summaries';

export const raiseSummary = defineSummary<OpenRaise>('raise');

export function openRaiseOf(summaries: Summaries): OpenRaise | null {
  return summaries.get(raiseSummary) ?? null;
}
