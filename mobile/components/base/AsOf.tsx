import { staleness } from '@csf/contract/freshness/age';
import { datesOf } from '@csf/contract/freshness/combine';
import type { Freshness, Gap, SourceKind } from '@csf/contract/freshness/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { serverNow } from '@/services/clock';
import { asOfText } from './as-of-words';
import { Badge } from './Badge';
import { Banner } from './Banner';
import type { ButtonProps } from './Button';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

/** Only the most pressing is shown. Age ranks just before the last, which it often explains. */
const GAP_ORDER = [
  'expired',
  'needs_sign_in',
  'unread',
  'failed',
  'fetching',
  'missing_rows',
] as const;

export interface AsOfProps {
  freshness: Freshness;
  /** In place of the line that names the sources and the date. */
  label?: string;
  /** In place of each source's own allowance. */
  daysCurrent?: number;
  isRefreshing?: boolean;
  /** A screen's own way to renew a source's figures, in place of opening the screen that can. Null for no button. */
  renew?: Partial<Record<SourceKind, (() => void) | null>>;
  /** Badges without a button, where the way to mend is close by: for gaps, or for age as well. */
  brief?: 'gaps' | 'all';
  centred?: boolean;
}

function useCaption(freshness: Freshness, isOld: boolean): string {
  const text = useText(asOfText);
  const format = useFormat();
  const { sources, asOf } = freshness;
  const names = sources.map((source) => text.sources[source]).join(', ');
  if (!asOf) return names;
  const dates = datesOf(freshness);
  const hasTime = !isOld && dates.every(({ source }) => source === 'link' || source === 'bureau');
  const isOneDay = dates.every((date) => seoulDay(date.asOf) === seoulDay(asOf));
  const when = hasTime ? format.dateTime(asOf) : format.day(asOf);
  return `${names} · ${(isOneDay ? text.asOf : text.oldest)(when)}`;
}

function useMending({ freshness, renew }: AsOfProps): {
  ofAge: (source: SourceKind) => ButtonProps | undefined;
  ofGap: (kind: Gap['kind']) => ButtonProps | undefined;
} {
  const text = useText(asOfText);
  const { navigate } = useNavigation();
  const { canOpen, has } = useOffering();

  function ofAge(source: SourceKind): ButtonProps | undefined {
    if ((source === 'link' && !has('mydata')) || (source === 'bureau' && !has('bureau'))) return;
    if (renew?.[source] === null) return;
    const open = (): void =>
      source === 'file' || source === 'app'
        ? navigate('Import')
        : navigate('Tabs', { screen: source === 'bureau' ? 'Credit' : 'Assets' });
    return { label: text.renew[source], needsNetwork: true, onPress: renew?.[source] ?? open };
  }

  function ofGap(kind: Gap['kind']): ButtonProps | undefined {
    const gaps = freshness.gaps.filter((gap) => gap.kind === kind);
    const id = gaps[0]?.linkId;
    if (kind === 'fetching') return;
    const isCheck = kind === 'failed' && !id && freshness.sources.includes('bureau');
    if (isCheck) return ofAge('bureau');
    if (!id) return ofAge(freshness.sources.some((source) => source !== 'link') ? 'file' : 'link');
    if (kind !== 'expired' || !canOpen('LinkConsent')) {
      return { label: text.openLink, onPress: () => navigate('Link', { id }) };
    }
    const institutions = [...new Set(gaps.flatMap((gap) => gap.institutionId ?? []))].join();
    const onPress = (): void => navigate('LinkConsent', { institutions });
    return { label: text.reconnect, needsNetwork: true, onPress };
  }
  return { ofAge, ofGap };
}

/** Goes with every balance, total and score: its source, its age, what it lacks and how to mend that. */
export function AsOf(props: AsOfProps): ReactElement {
  const { freshness, label, daysCurrent, isRefreshing, brief, centred } = props;
  const text = useText(asOfText);
  const mend = useMending(props);
  const stale = staleness(freshness, new Date(serverNow()), daysCurrent);
  const caption = useCaption(freshness, stale !== undefined);
  const age = stale && text.old(stale.days, datesOf(freshness).length > 1);
  const worst = GAP_ORDER.find((kind) => freshness.gaps.some((gap) => gap.kind === kind));
  const gap = stale && worst === 'missing_rows' ? undefined : worst;
  const tone = gap === 'fetching' ? 'primary' : 'warning';

  const tellsGap = gap && !brief;
  const tellsAge =
    stale && !tellsGap && brief !== 'all' && !(stale.source === 'link' && (gap || isRefreshing));
  const hasBadges = (gap && !tellsGap) || (age && !tellsAge);
  return (
    <Stack gap="xs" style={{ maxWidth: '100%' }} align={centred ? 'center' : undefined}>
      <Text variant="caption" color="subtle" align={centred ? 'center' : undefined}>
        {isRefreshing ? text.updating : (label ?? caption)}
      </Text>
      {hasBadges && (
        <Inline wrap gap="xs" justify={centred ? 'center' : undefined}>
          {age && !tellsAge && <Badge tone="warning" icon="time" label={age} />}
          {gap && !tellsGap && <Badge tone={tone} icon="warning" label={text.gaps[gap]} />}
        </Inline>
      )}
      {tellsGap && (
        <Banner
          tone={tone}
          title={text.gaps[gap]}
          message={text.gapHelp}
          action={mend.ofGap(gap)}
        />
      )}
      {tellsAge && (
        <Banner
          tone="warning"
          icon="time"
          title={age}
          message={text.oldHelp}
          action={mend.ofAge(stale.source)}
        />
      )}
    </Stack>
  );
}
