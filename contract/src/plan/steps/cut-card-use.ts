import type { HeldCard } from '../../cards/held-card';
import { lastDayOfMonth } from '../../time/seoul';
import { dueBy, type StepRule } from '../rule';
import { inBoth } from '../say';
import { cardUseChange, cardUseOf } from '../signals';

/** A bureau sees a month's use only once it has been billed. */
const REPORTING_DAYS = 30;

export const cutCardUse: StepRule = {
  kind: 'cut_card_use',
  inArrears: 'shown',
  propose(facts) {
    const { cards, policy, today } = facts;
    const use = cardUseOf(cards, policy);
    const excessOf = (card: HeldCard): number => {
      const own = cardUseOf([card], policy);
      return own ? own.used - own.target : -Infinity;
    };
    const [fullest] = [...cards].sort((first, second) => excessOf(second) - excessOf(first));
    if (!use?.isHigh || !fullest) return [];
    const filed = cardUseOf(facts.filedCards, policy);
    const excess = use.used - use.target;
    const share = `${policy.cardUsePercent}%`;
    // A target needs the card's purchases, which a bureau does not give.
    const isFollowed = !facts.filedCards.some(({ id }) => id === fullest.id);
    return [
      {
        card: {
          id: fullest.id,
          target: Math.max((fullest.used ?? 0) - excess, cardUseOf([fullest], policy)?.target ?? 0),
        },
        amount: use.target,
        by: dueBy(facts, lastDayOfMonth(today.slice(0, 7)), REPORTING_DAYS),
        direction: 'up',
        opens: isFollowed ? 'card_target' : 'card_what_if',
        change: filed?.isHigh ? cardUseChange(filed.target, facts) : null,
        ko: (say) => ({
          title: `카드 사용을 ${say.won(use.target)} 아래로 줄이기`,
          text: `지금 한도의 ${use.usedPercent}%를 쓰고 있어요. ${say.name(fullest)}부터 ${say.won(excess)}을 미리 갚거나 덜 쓰면 돼요.`,
          why: '한도에 여유가 많을수록 상환 부담이 적다고 평가돼요.',
          button: isFollowed ? '사용 목표 설정' : '줄였을 때 점수 보기',
        }),
        en: (say) => ({
          title: `Bring card use under ${say.won(use.target)}`,
          text: `You use ${use.usedPercent}% of your limits. Pay early or spend ${say.won(excess)} less, starting with ${say.name(fullest)}.`,
          why: 'Room under your limits reads as less strain.',
          button: isFollowed ? 'Set a spending target' : 'Try it on my score',
        }),
        working: (say) => [
          say.line('카드 한도 합계', 'All card limits', use.limit),
          say.line('사용 금액', 'In use', use.used),
          say.line(`한도의 ${share}`, `${share} of the limits`, use.target),
          say.line('줄일 금액', 'To cut', excess),
        ],
      },
    ];
  },
  outcome(_shown, { cards, policy }) {
    const use = cardUseOf(cards, policy);
    if (!use || use.isHigh) return null;
    const words = inBoth((say) =>
      say.either(
        `카드 사용이 한도의 ${use.usedPercent}%로 내려왔어요.`,
        `Card use is down to ${use.usedPercent}% of your limits.`,
      ),
    );
    return { words };
  },
};
