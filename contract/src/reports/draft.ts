import type { Language } from '../language';
import { formatWon, formatWonRoughly } from '../money/format';
import type { PlanFacts } from '../plan/facts';
import { outlineOf } from '../plan/outline';
import { briefOf, proposalsOf, rank } from '../plan/plan';
import { findingsOf, type Finding } from './findings';
import type { ReportContent, ReportFactor } from './schemas';

const MAX_STEP_TIPS = 5;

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

function stepTips(facts: PlanFacts, language: Language): string[] {
  return rank(proposalsOf(facts), facts, () => null)
    .slice(0, MAX_STEP_TIPS)
    .map(briefOf)
    .map(({ words, wonPerYear }) => {
      const { title, text } = words[language];
      const won = wonPerYear && formatWonRoughly(wonPerYear, language);
      const saved = { ko: ` 1년에 약 ${won}을 아껴요.`, en: ` It saves about ${won} a year.` };
      return `${title}. ${text}${won ? saved[language] : ''}`;
    });
}

const LAST_TIP: Record<Language, string> = {
  ko: '대출과 카드 대금을 제때 갚은 기록이 쌓일수록 점수가 올라요.',
  en: 'Each loan and card bill that you pay on time builds your score.',
};

/** The first draft of a report, for an agent to edit or approve. Give it `factsOfFile`. */
export function draftReport(facts: PlanFacts, language: Language): ReportContent {
  return {
    factors: findingsOf(facts, outlineOf(facts)).map((finding) => factorOf(finding, language)),
    tips: [...stepTips(facts, language), LAST_TIP[language]],
    agentNote: null,
  };
}
