import { OUTCOME_WORDS } from '@csf/contract/raise/outcome-words';
import { FINAL_ITEM_STATUSES, type Outcome } from '@csf/contract/raise/outcomes';
import type { ItemProgress } from '@csf/contract/raise/schemas';
import type { ReactElement } from 'react';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Divider, Stack } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { ItemRow } from './ItemRow';
import { outcomeText } from './result-words';
import { raiseText } from './words';

interface Group {
  /** What its items have in common. */
  ending: ItemProgress & { outcome: Outcome };
  items: ItemProgress[];
}

/** Items that ended the same way share one explanation. Good news comes first. */
function groupsOf(progress: ItemProgress[]): Map<string, Group> {
  const groups = new Map<string, Group>();
  const ordered = FINAL_ITEM_STATUSES.flatMap((status) =>
    progress.filter((item) => item.status === status),
  );
  for (const item of ordered) {
    if (!item.outcome) continue;
    const key = [item.outcome, item.retryOn, item.countedUntil, item.bonus].join();
    const group = groups.get(key) ?? { ending: { ...item, outcome: item.outcome }, items: [] };
    groups.set(key, { ...group, items: [...group.items, item] });
  }
  return groups;
}

function Explanation({ ending }: Pick<Group, 'ending'>): ReactElement {
  const text = useText(outcomeText);
  const shared = useText(raiseText);
  const format = useFormat();
  const { status, outcome, countedUntil, retryOn, bonus } = ending;
  const { reason, action } = OUTCOME_WORDS[outcome][useLanguage()];

  if (bonus === 'replaced') return <Badge icon="refresh" label={text.replaced} />;
  if (bonus === 'lapsed' && countedUntil)
    return <Badge icon="time" label={text.lapsed(format.day(countedUntil))} />;
  return (
    <Stack gap="sm">
      {status !== 'applied' && (
        <Text variant="small" weight="600">
          {reason}
        </Text>
      )}
      {countedUntil && (
        <Badge
          tone="success"
          icon="calendar"
          label={shared.countedUntil(format.day(countedUntil))}
        />
      )}
      <Text variant="small" color="muted">
        {action}
      </Text>
      {status !== 'applied' && retryOn && (
        <Badge tone="primary" icon="calendar" label={text.retryOn(format.day(retryOn))} />
      )}
    </Stack>
  );
}

export function OutcomeCards({ progress }: { progress: ItemProgress[] }): ReactElement {
  return (
    <>
      {[...groupsOf(progress)].map(([key, { ending, items }]) => (
        <Card key={key}>
          {items.map((item) => (
            <ItemRow key={item.item} progress={item} />
          ))}
          <Divider />
          <Explanation ending={ending} />
        </Card>
      ))}
    </>
  );
}
