import { nameItems } from '../../raise/items';
import { estimatedBonusDates } from '../../raise/recorded';
import { sumOf } from '../../sums';
import { addDays, addMonths } from '../../time/seoul';
import type { PlanFacts, RecordStanding } from '../facts';
import { type Draft, dueBy, type StepRule } from '../rule';
import { counted, inBoth } from '../say';

/** A bureau can take this long to count a record. */
const DECISION_DAYS = 14;
/** A record sent this long before a day is in force on it, with a month to spare. */
const SAFE_MONTHS = 5;
const SOON_DAYS = 7;

function goalDateOf({ goal, today }: PlanFacts): string | null {
  return goal && goal.kind !== 'less_interest' && goal.date > today ? goal.date : null;
}

function sending(facts: PlanFacts): Draft[] {
  const { today } = facts;
  const items = facts.records
    .filter(({ canHelp, countedUntil }) => canHelp && countedUntil === null)
    .map(({ item }) => item);
  if (items.length === 0) return [];
  const goalDate = goalDateOf(facts);
  const wouldLapse = goalDate !== null && estimatedBonusDates(today).countedUntil < goalDate;
  const from = wouldLapse ? addMonths(goalDate, -SAFE_MONTHS) : null;
  return [
    {
      variant: `send:${items.join()}`,
      items,
      from,
      by: dueBy(facts, (from && goalDate) ?? addDays(today, SOON_DAYS), DECISION_DAYS),
      direction: 'up',
      opens: 'raise',
      change: { kind: 'send_records', items },
      ko: (say) => ({
        title: '납부 내역 제출하기',
        text: `${nameItems(items, 'ko')} 내역을 제출할 수 있어요. 가점은 6개월 동안 유지돼요.${from ? ` ${say.day(from)}부터 제출해야 목표일까지 유지돼요.` : ''}`,
        why: '꾸준히 납부한 내역은 가점이 돼요. 제출한다고 점수가 내려가지는 않아요.',
        button: '내역 제출하기',
      }),
      en: (say) => ({
        title: 'Send your payment records',
        text: `Ready to send: ${nameItems(items, 'en')}. A bonus lasts six months.${from ? ` Send them from ${say.day(from)} to have it on your goal’s date.` : ''}`,
        why: 'Steady payments earn a bonus. Sending them never lowers your score.',
        button: 'Send records',
      }),
    },
  ];
}

/** The bonuses that can be renewed now, or else the first to lapse before the goal's date. */
function renewing(facts: PlanFacts): Draft[] {
  const { renewal, today } = facts;
  const goalDate = goalDateOf(facts) ?? today;
  const lapseOf = ({ countedUntil }: RecordStanding): string => countedUntil ?? '';
  const due = facts.records
    .filter((record) => record.countedUntil !== null && record.state !== 'in_progress')
    .filter((record) => record.canHelp || (record.retryOn !== null && lapseOf(record) < goalDate))
    .filter((record) => !renewal?.items.includes(record.item) || renewal.until < lapseOf(record))
    .sort((first, second) => lapseOf(first).localeCompare(lapseOf(second)));
  const [first] = due;
  if (!first) return [];
  const together = due.filter(({ retryOn }) => retryOn === first.retryOn);
  const items = together.map(({ item }) => item);
  const held = sumOf(together, ({ bonusPoints }) => bonusPoints);
  const by = lapseOf(first);
  return [
    {
      variant: `renew:${items.join()}`,
      items,
      from: first.retryOn,
      by,
      direction: 'steady',
      opens: 'raise',
      ko: (say) => ({
        title: '가점 만료 전에 다시 제출하기',
        text: `${nameItems(items, 'ko')} 가점이 ${say.day(by)}에 만료돼요.`,
        why: `다시 제출하면 지금 받는 가점${held > 0 ? ` ${held}점` : ''}을 지킬 수 있어요.`,
        button: '내역 다시 제출하기',
      }),
      en: (say) => ({
        title: 'Renew your records before they expire',
        text: `The bonus for ${nameItems(items, 'en')} ends on ${say.day(by)}.`,
        why: `Sending them again keeps ${held > 0 ? `the ${counted(held, 'point')}` : 'the bonus'} that you have.`,
        button: 'Renew records',
      }),
    },
  ];
}

export const sendRecords: StepRule = {
  kind: 'send_records',
  inArrears: 'blocked',
  propose: (facts) => (facts.hasLooked ? [...renewing(facts), ...sending(facts)] : []),
  outcome(shown, { records }) {
    const sent = records.filter(({ item }) => shown.items.includes(item));
    const formerEnd = shown.id.includes('renew:') ? shown.by : '';
    const items = sent
      .filter(({ countedUntil }) => (countedUntil ?? '') > formerEnd)
      .map(({ item }) => item);
    if (items.length === 0 || sent.some(({ state }) => state === 'in_progress')) return null;
    const words = inBoth((say) => {
      const names = nameItems(items, say.language);
      return say.either(`${names} 내역이 반영됐어요.`, `Counted: ${names}.`);
    });
    return { words };
  },
};
