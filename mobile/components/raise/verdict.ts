import { isRequestOpen, isUnconfirmed } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { sumOf } from '@csf/contract/sums';
import type { IconName } from '@/components/base/Icon';
import { useText } from '@/hooks/useText';
import type { Tone } from '@/theme';
import { headlineText } from './result-words';

export type VerdictKind =
  'open' | 'first_score' | 'gain' | 'kept' | 'no_gain' | 'rejected' | 'failed' | 'unconfirmed';

interface Verdict {
  kind: VerdictKind;
  headline: string;
  icon: IconName;
  tone: Tone;
}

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
  return sumOf(progress, ({ outcome, bonusPoints }) => (outcome === 'renewed' ? bonusPoints : 0));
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

/** Puts a request at one bureau in one line. */
export function useVerdicts(): (request: RaiseRequest) => Verdict {
  const text = useText(headlineText);
  return (request) => {
    const kind = kindOf(request);
    const headline = text[kind]({ gained: request.pointsGained ?? 0, kept: keptPoints(request) });
    return { kind, headline, ...LOOKS[kind] };
  };
}
