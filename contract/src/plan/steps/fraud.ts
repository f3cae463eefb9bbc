import { isOverdue } from '../../loans/overdue';
import { addDays } from '../../time/seoul';
import type { DisputeStanding, PlanFacts } from '../facts';
import { type Draft, dueBy, type Outcome, type ShownStep, type StepRule } from '../rule';

/** How long to leave the lender before asking again. */
const FOLLOW_UP_DAYS = { from: 14, by: 30 };

const REMOVED: Outcome = {
  words: { ko: '더는 내 명의로 조회되지 않아요.', en: 'It is no longer listed in your name.' },
};

const WHY = {
  ko: '본인 것이 아니라고 하셔서 플랜에서는 뺐어요. 금융사가 기록을 지울 때까지 점수와 합계에는 남아 있어요.',
  en: 'You said it is not yours, so the plan leaves it out. It counts in your score and totals until the lender removes it.',
};

function hasArrears({ listed }: DisputeStanding): boolean {
  return listed?.loan !== undefined && isOverdue(listed.loan);
}

function needsReport(dispute: DisputeStanding): boolean {
  return dispute.listed !== null && (dispute.reportedOn === null || hasArrears(dispute));
}

function disputeOf(shown: ShownStep, { disputes }: PlanFacts): DisputeStanding | undefined {
  return disputes.find(({ id }) => shown.id === `${shown.kind}:${id}`);
}

function reporting(dispute: DisputeStanding, { today }: PlanFacts): Draft {
  const isLate = hasArrears(dispute);
  return {
    variant: dispute.id,
    by: today,
    direction: 'up',
    opens: 'not_me',
    ko: (say) => ({
      title: `${say.name(dispute)} ${dispute.reportedOn ? '연체 기록 삭제 요청하기' : '명의도용 신고하기'}`,
      text: isLate
        ? '내 명의로 연체까지 등록됐어요. 금융사에 명의도용이라고 알리고 연체 기록 삭제를 요청해 주세요.'
        : '금융사와 경찰에 알리고, 내 명의로 대출이나 카드가 더 생기지 않게 막아 주세요.',
      why: WHY.ko,
      button: '대처 방법 보기',
    }),
    en: (say) => ({
      title: dispute.reportedOn
        ? `Have the arrears on ${say.name(dispute)} removed`
        : `Report ${say.name(dispute)} as fraud`,
      text: isLate
        ? 'It is now overdue in your name. Tell the lender that it is fraud, and ask it to remove the arrears.'
        : 'Tell the lender and the police, and block more loans and cards in your name.',
      why: WHY.en,
      button: 'See what to do',
    }),
  };
}

function confirming(dispute: DisputeStanding, reportedOn: string, facts: PlanFacts): Draft {
  const from = addDays(reportedOn, FOLLOW_UP_DAYS.from);
  const by = dueBy(facts, addDays(reportedOn, FOLLOW_UP_DAYS.by));
  return {
    variant: dispute.id,
    from: from < by ? from : null,
    by,
    direction: 'up',
    opens: 'not_me',
    ko: (say) => ({
      title: `${say.name(dispute)} 기록이 지워졌는지 확인하기`,
      text: `${say.day(reportedOn)}에 조치를 마쳤다고 알려 주셨어요. 계속 조회되면 금융사에 처리 상황을 물어보세요.`,
      why: WHY.ko,
      button: '연락처 보기',
    }),
    en: (say) => ({
      title: `Check that ${say.name(dispute)} is removed`,
      text: `You dealt with it on ${say.day(reportedOn)}. If it stays listed, ask the lender how the case stands.`,
      why: WHY.en,
      button: 'See who to call',
    }),
  };
}

export const reportFraud: StepRule = {
  kind: 'report_fraud',
  inArrears: 'first',
  propose: (facts) => facts.disputes.filter(needsReport).map((each) => reporting(each, facts)),
  outcome(shown, facts) {
    const dispute = disputeOf(shown, facts);
    if (!dispute || needsReport(dispute)) return null;
    return dispute.listed
      ? { words: { ko: '조치를 마쳤어요.', en: 'You dealt with it.' } }
      : REMOVED;
  },
};

export const confirmRemoval: StepRule = {
  kind: 'confirm_removal',
  inArrears: 'shown',
  propose: (facts) =>
    facts.disputes.flatMap((each) =>
      each.listed && each.reportedOn && !needsReport(each)
        ? confirming(each, each.reportedOn, facts)
        : [],
    ),
  outcome: (shown, facts) => (disputeOf(shown, facts)?.listed === null ? REMOVED : null),
};
