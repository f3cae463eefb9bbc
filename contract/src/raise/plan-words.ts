import { findInstitutionByName } from '../institutions/directory';
import type { Language } from '../language';
import { formatRate, formatWon } from '../money/format';
import { nameItems } from './items';
import type { PlanStep } from './schemas';

export interface PlanWords {
  title: string;
  text: string;
}

function inKorean(step: PlanStep): PlanWords {
  switch (step.kind) {
    case 'clear_arrears': {
      const others = step.loanCount > 1 ? ` 연체 중인 대출은 모두 ${step.loanCount}건이에요.` : '';
      return {
        title: '연체부터 갚아요',
        text: `${step.institutionName} 대출이 ${step.daysPastDue}일 밀렸어요.${others} 오래된 연체일수록 점수에 크게 남아요.`,
      };
    }
    case 'lower_card_use':
      return {
        title: `카드 사용을 한도의 ${step.targetPercent}% 안으로 줄여요`,
        text: `지금 한도의 ${step.usedPercent}%를 쓰고 있어요. ${formatWon(step.reduceBy, 'ko')}을 먼저 갚거나 덜 쓰면 돼요.`,
      };
    case 'repay_high_cost': {
      const rate = step.rate === null ? '' : `(${formatRate(step.rate, 'ko')})`;
      return {
        title: '부담이 큰 대출부터 줄여요',
        text: `${step.institutionName} 대출${rate}이 ${formatWon(step.outstanding, 'ko')} 남았어요. 먼저 갚거나 금리가 낮은 대출로 갈아타 보세요.`,
      };
    }
    case 'send_items':
      return {
        title: '도움이 되는 내역을 보내요',
        text: `${nameItems(step.items, 'ko')} 내역을 지금 보낼 수 있어요. 보낸다고 점수가 내려가지는 않아요.`,
      };
    case 'next_grade':
      return {
        title: `${step.grade}등급까지 ${step.points}점 남았어요`,
        text: '대출과 카드 대금을 제때 갚은 기록이 쌓일수록 점수가 올라요.',
      };
    case 'keep_going':
      return { title: '지금처럼 관리해요', text: '당장 고칠 점은 보이지 않아요.' };
  }
}

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

function englishName(institutionName: string): string {
  return findInstitutionByName(institutionName)?.nameEn ?? institutionName;
}

function inEnglish(step: PlanStep): PlanWords {
  switch (step.kind) {
    case 'clear_arrears': {
      const others = step.loanCount > 1 ? ` In all, ${step.loanCount} loans are overdue.` : '';
      return {
        title: 'Clear your arrears first',
        text: `Your loan from ${englishName(step.institutionName)} is ${counted(step.daysPastDue, 'day')} overdue.${others} The longer arrears last, the more they cost your score.`,
      };
    }
    case 'lower_card_use':
      return {
        title: `Keep card use within ${step.targetPercent}% of your limits`,
        text: `You use ${step.usedPercent}% now. Paying off or spending ${formatWon(step.reduceBy, 'en')} less gets you there.`,
      };
    case 'repay_high_cost': {
      const rate = step.rate === null ? '' : ` at ${formatRate(step.rate, 'en')}`;
      return {
        title: 'Pay down your costliest loan',
        text: `You owe ${englishName(step.institutionName)} ${formatWon(step.outstanding, 'en')}${rate}. Repay it first, or move it to a cheaper loan.`,
      };
    }
    case 'send_items':
      return {
        title: 'Send the records that can help',
        text: `Ready to send now: ${nameItems(step.items, 'en')}. Sending them never lowers your score.`,
      };
    case 'next_grade':
      return {
        title: `${counted(step.points, 'point')} to grade ${step.grade}`,
        text: 'Each loan and card bill that you pay on time builds your score.',
      };
    case 'keep_going':
      return { title: 'Keep it up', text: 'We see nothing that needs fixing now.' };
  }
}

export function wordPlanStep(step: PlanStep, language: Language): PlanWords {
  return language === 'ko' ? inKorean(step) : inEnglish(step);
}
