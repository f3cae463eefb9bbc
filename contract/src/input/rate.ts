import { typedFigure } from './reading';
import { cleanText } from './text';

const MAX_RATE = 100;

/** Percent a year, from `5.4`, `5,4`, `연 5.4%` or `5.4프로`. */
export const typedRate = typedFigure(30, (input) => {
  const match = /^(?:연 ?)?(\d+(?:\.\d*|,\d{1,2})?|\.\d+) ?(?:%|퍼센트|프로)?$/.exec(
    cleanText(String(input)),
  );
  const rate = Number(match?.[1]?.replace(',', '.'));
  return rate <= MAX_RATE ? { ok: true, value: rate } : { ok: false, problem: 'loan_rate_invalid' };
});
