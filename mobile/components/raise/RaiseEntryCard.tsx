import { RAISE_NEEDS } from '@csf/contract/config/offering';
import { helpfulAnywhere } from '@csf/contract/raise/by-bureau';
import type { RaiseOverview } from '@csf/contract/raise/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuCard } from '@/components/base/MenuCard';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { useRaiseOverviewQuery, useRecordedRaisesQuery } from '@/services/api/raise';
import { entryText } from './choose-words';
import { raiseText } from './words';

type Words = typeof entryText.ko & Pick<typeof raiseText.ko, 'inForce'>;

function describe(overview: RaiseOverview | undefined, text: Words): string {
  if (overview?.bureaus.some(({ openRequestId }) => openRequestId)) return text.open;
  if (overview?.situation === 'overdue') return text.overdue;
  if (!overview?.hasHistory) return text.invite;
  if (overview.bureaus.flatMap(({ items }) => items).some(({ state }) => state === 'renewable'))
    return text.renewable;
  const sendable = helpfulAnywhere(overview.bureaus).length;
  if (sendable > 0) return text.sendable(sendable);
  return overview.pointsInForce > 0 ? text.inForce(overview.pointsInForce) : text.nothing;
}

export function RaiseEntryCard(): ReactElement {
  const { title, inForce } = useText(raiseText);
  const text = { ...useText(entryText), inForce };
  const navigation = useNavigation();
  const { has } = useOffering();
  const overview = useRaiseOverviewQuery().currentData;
  const recorded = useRecordedRaisesQuery(undefined, { skip: has(...RAISE_NEEDS) }).currentData;
  const isLapsing = recorded?.items.some(({ state }) => state === 'renewable');
  const id = overview?.openRequestId;
  return (
    <MenuCard
      icon="trending-up"
      title={title}
      description={isLapsing ? text.renewable : describe(overview, text)}
      onPress={() =>
        id ? navigation.navigate('RaiseRequest', { id }) : navigation.navigate('Raise')
      }
    />
  );
}
