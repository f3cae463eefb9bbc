import { isRequestOpen, isUnconfirmed } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { IconName } from '@/components/base/Icon';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { defineText } from '@/utils/text';
import { englishPoints } from './words';

export type VerdictKind =
  'open' | 'first_score' | 'gain' | 'kept' | 'no_gain' | 'rejected' | 'failed' | 'unconfirmed';

export interface Verdict {
  kind: VerdictKind;
  headline: string;
  icon: IconName;
  tone: Tone;
}

const headlines = defineText<Record<VerdictKind, (points: number) => string>>({
  ko: {
    open: () => '진행 중이에요',
    first_score: () => '첫 신용점수가 생겼어요',
    gain: (points) => `${points}점 올랐어요`,
    kept: (points) => `가점 ${points}점을 지켰어요`,
    no_gain: () => '이번에는 점수가 그대로예요',
    rejected: () => '이번에는 반영되지 않았어요',
    failed: () => '끝까지 보내지 못했어요',
    unconfirmed: () => '결과를 확인하지 못했어요',
  },
  en: {
    open: () => 'In progress',
    first_score: () => 'You have your first score',
    gain: (points) => `You gained ${englishPoints(points)}`,
    kept: (points) => `You kept ${englishPoints(points)}`,
    no_gain: () => 'No change this time',
    rejected: () => 'Not counted this time',
    failed: () => 'We could not finish this',
    unconfirmed: () => 'We could not confirm the result',
  },
});

const LOOKS: Record<VerdictKind, Pick<Verdict, 'icon' | 'tone'>> = {
  open: { icon: 'hourglass', tone: 'primary' },
  first_score: { icon: 'sparkles', tone: 'success' },
  gain: { icon: 'trending-up', tone: 'success' },
  kept: { icon: 'shield-checkmark', tone: 'success' },
  no_gain: { icon: 'remove', tone: 'neutral' },
  rejected: { icon: 'document-text', tone: 'warning' },
  unconfirmed: { icon: 'help', tone: 'warning' },
  failed: { icon: 'cloud-offline', tone: 'warning' },
};

function keptPoints({ progress }: RaiseRequest): number {
  return progress
    .filter(({ outcome }) => outcome === 'renewed')
    .reduce((total, { bonusPoints }) => total + bonusPoints, 0);
}

function kindOf(request: RaiseRequest): VerdictKind {
  if (isRequestOpen(request.status)) return 'open';
  if (request.scoreMove?.before === null) return 'first_score';
  if (request.pointsGained) return 'gain';
  if (keptPoints(request) > 0) return 'kept';
  if (request.progress.some(isUnconfirmed)) return 'unconfirmed';
  if (request.status === 'applied') return 'no_gain';
  return request.progress.every(({ status }) => status === 'failed') ? 'failed' : 'rejected';
}

/** A request in one line. */
export function useVerdict(request: RaiseRequest): Verdict {
  const kind = kindOf(request);
  const headline = useText(headlines)[kind](request.pointsGained || keptPoints(request));
  return { kind, headline, ...LOOKS[kind] };
}
