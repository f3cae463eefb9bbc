import { z } from 'zod';
import { cleanText } from './text';

const MAX_RATE = 100;

/** Percent a year, from `5.4`, `5,4`, `연 5.4%` or `5.4프로`. */
export const typedRate = z.union([z.number(), z.string().max(30)]).transform((input, context) => {
  const match = /^(?:연 ?)?(\d+(?:\.\d*|,\d{1,2})?|\.\d+) ?(?:%|퍼센트|프로)?$/.exec(
    cleanText(String(input)),
  );
  const rate = Number(match?.[1]?.replace(',', '.'));
  if (rate <= MAX_RATE) return rate;
  context.addIssue({ code: 'custom', message: 'loan_rate_invalid' });
  return z.NEVER;
});
