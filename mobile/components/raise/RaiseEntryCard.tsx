import type { RaiseOverview } from '@csf/contract/raise/schemas';
import { helpfulItems } from '@csf/contract/raise/standing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MenuCard } from '@/components/base/MenuCard';
import { useText } from '@/hooks/useText';
import { useRaiseOverviewQuery } from '@/services/api/raise';
import { defineText } from '@/utils/text';
import { englishPoints, raiseText } from './words';

const entryText = defineText({
  ko: {
    invite: '건강보험, 국민연금, 통신비 낸 기록을 보내요',
    open: '진행 중인 신청이 있어요',
    renewable: '곧 끝나는 가점을 연장할 수 있어요',
    sendable: (count: number) => `지금 보낼 수 있는 내역이 ${count}개 있어요`,
    inForce: (points: number) => `가점 ${points}점이 반영되고 있어요`,
    nothing: '다음에 할 일을 확인해 보세요',
  },
  en: {
    invite: 'Send your insurance, pension and phone payments',
    open: 'A request is in progress',
    renewable: 'A bonus is about to lapse. Renew it now',
    sendable: (count) =>
      count === 1 ? '1 record is ready to send' : `${count} records are ready to send`,
    inForce: (points) => `A bonus of ${englishPoints(points)} is in force`,
    nothing: 'See what to do next',
  },
});

function describe(overview: RaiseOverview | undefined, text: typeof entryText.ko): string {
  if (!overview?.hasHistory) return text.invite;
  if (overview.openRequestId) return text.open;
  if (overview.items.some(({ state }) => state === 'renewable')) return text.renewable;
  const sendable = helpfulItems(overview.items).length;
  if (sendable > 0) return text.sendable(sendable);
  return overview.pointsInForce > 0 ? text.inForce(overview.pointsInForce) : text.nothing;
}

export function RaiseEntryCard(): ReactElement {
  const { title } = useText(raiseText);
  const text = useText(entryText);
  const navigation = useNavigation();
  const overview = useRaiseOverviewQuery().currentData;
  const id = overview?.openRequestId;
  return (
    <MenuCard
      icon="trending-up"
      title={title}
      description={describe(overview, text)}
      onPress={() =>
        id ? navigation.navigate('RaiseRequest', { id }) : navigation.navigate('Raise')
      }
    />
  );
}
