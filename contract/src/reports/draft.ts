import type { Language } from '../language';
import { formatWon } from '../money/format';
import { wordPlanStep } from '../raise/plan-words';
import type { PlanStep } from '../raise/schemas';
import { findingsOf, type CreditFacts, type Finding } from './findings';
import type { ReportContent, ReportFactor } from './schemas';

type Words = Record<Language, [name: string, text: string]>;

function wordsOf(finding: Finding): Words {
  switch (finding.kind) {
    case 'clear_arrears': {
      const loansAre = finding.loanCount === 1 ? 'One loan is' : `${finding.loanCount} loans are`;
      return {
        ko: [
          '연체',
          `연체 중인 대출이 ${finding.loanCount}건 있어요. 점수에 가장 크게 영향을 줘요.`,
        ],
        en: ['Arrears', `${loansAre} overdue. Nothing weighs more on a score.`],
      };
    }
    case 'no_arrears':
      return {
        ko: ['상환 이력', '지금 연체 중인 대출이 없어요.'],
        en: ['Repayment record', 'You have no overdue loan.'],
      };
    case 'lower_card_use':
      return {
        ko: ['카드 사용', `카드 한도의 ${finding.usedPercent}%를 쓰고 있어 부담이 커 보여요.`],
        en: ['Card use', `Using ${finding.usedPercent}% of your card limits looks like a strain.`],
      };
    case 'modest_card_use':
      return {
        ko: ['카드 사용', '카드 한도에 여유를 두고 쓰고 있어요.'],
        en: ['Card use', 'You stay well within your card limits.'],
      };
    case 'repay_high_cost':
      return {
        ko: [
          '부담이 큰 대출',
          `금리가 높은 대출이나 카드론이 ${formatWon(finding.outstanding, 'ko')} 남아 있어요.`,
        ],
        en: [
          'Costly borrowing',
          `${formatWon(finding.outstanding, 'en')} is left on a high-rate loan or a card loan.`,
        ],
      };
    case 'no_credit_in_use':
      return {
        ko: ['신용 거래', '이용 중인 대출이나 신용카드가 없어 평가할 기록이 적어요.'],
        en: ['Credit in use', 'With no loan or credit card, the bureau has little to go on.'],
      };
    case 'no_score':
      return {
        ko: ['신용점수', '신청할 때 조회된 점수가 없어 자세히 분석하지 못했어요.'],
        en: ['Credit score', 'No score was on record when you asked, so this analysis is limited.'],
      };
    case 'trend': {
      const [year, month] = finding.since.split('-').map(Number);
      const size = Math.abs(finding.points);
      const points = size === 1 ? '1 point' : `${size} points`;
      const isUp = finding.points > 0;
      const monthName = new Date(finding.since).toLocaleString('en-US', {
        month: 'long',
        timeZone: 'UTC',
      });
      return {
        ko: ['점수 흐름', `${year}년 ${month}월보다 ${size}점 ${isUp ? '올랐어요' : '내렸어요'}.`],
        en: [
          'Score trend',
          `Your score is ${isUp ? 'up' : 'down'} ${points} since ${monthName} ${year}.`,
        ],
      };
    }
  }
}

function helps(finding: Finding): boolean {
  if (finding.kind === 'trend') return finding.points > 0;
  return finding.kind === 'no_arrears' || finding.kind === 'modest_card_use';
}

function factorOf(finding: Finding, language: Language): ReportFactor {
  const [name, text] = wordsOf(finding)[language];
  return { name, effect: helps(finding) ? '+' : '-', text };
}

/** The first draft of a report, for an agent to edit or approve. */
export function draftReport(
  facts: CreditFacts,
  plan: PlanStep[],
  language: Language,
): ReportContent {
  return {
    factors: findingsOf(facts, plan).map((finding) => factorOf(finding, language)),
    tips: plan
      .map((step) => wordPlanStep(step, language))
      .map(({ title, text }) => `${title}. ${text}`),
    agentNote: null,
  };
}
