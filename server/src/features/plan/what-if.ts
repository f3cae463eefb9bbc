import type { Debt, PlanFacts } from '@csf/contract/plan/facts';
import type { WhatIfInput } from '@csf/contract/plan/input';
import type { WhatIfResult } from '@csf/contract/plan/schemas';
import { cardUseOf } from '@csf/contract/plan/signals';
import {
  type Trial,
  tryBorrowing,
  tryCardUse,
  tryMissing,
  tryMoving,
  tryRepaying,
} from '@csf/contract/plan/what-if';
import { AppError, found } from '../../platform/errors';
import type { ReadCall } from '../../platform/http/call';
import { askBureau, canEstimate, stateOf } from './estimates';
import { factsOf } from './facts';

function trialOf(input: WhatIfInput, facts: PlanFacts): Trial {
  const loanOf = (id: string): Debt => found(facts.loans.find((loan) => loan.id === id));
  switch (input.kind) {
    case 'repay_loan': {
      const loan = loanOf(input.loanId);
      if (input.amount > loan.outstanding)
        throw new AppError('repayment_too_large', { field: 'amount' });
      return tryRepaying(loan, input.amount);
    }
    case 'move_loan':
      return tryMoving(loanOf(input.loanId), input.rate, facts);
    case 'new_loan':
      return tryBorrowing(input);
    case 'card_use': {
      const use = cardUseOf(facts.cards, facts.policy);
      if (!use) throw new AppError('card_use_unknown', { field: 'amount' });
      if (input.amount > use.limit) throw new AppError('card_use_over_limit', { field: 'amount' });
      return tryCardUse(input.amount, use, facts);
    }
    case 'miss_payment':
      return tryMissing(input.days);
  }
}

export async function whatIf(call: ReadCall, input: WhatIfInput): Promise<WhatIfResult> {
  const summaries = await call.summaries();
  const facts = await factsOf(call.context, summaries);
  const { change, ...trial } = trialOf(input, facts);
  const answers =
    change && canEstimate(call.context, summaries) ? await askBureau(call, [[change]]) : [];
  return {
    ...trial,
    score: facts.score && { bureau: facts.score.bureau, score: facts.score.score },
    points: answers?.[0] ?? null,
    estimates: stateOf(answers),
  };
}
