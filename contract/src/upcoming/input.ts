import { z } from 'zod';
import { typedAmount } from '../input/amount';
import { orBlank } from '../input/blank';
import { typedFigure } from '../input/reading';
import { cleanText } from '../input/text';
import { id } from '../route';

const MAX_WON = 100_000_000_000;

/** From `25`, `25일`, `매월 25일`, `25th` or `말일`. */
const typedDayOfMonth = typedFigure(30, (input) => {
  const text = cleanText(String(input)).replace('말일', '31');
  const day = Number(/^(?:매[월달] ?)?(\d{1,2}) ?(?:일|st|nd|rd|th)?$/i.exec(text)?.[1]);
  return day >= 1 && day <= 31
    ? { ok: true, value: day }
    : { ok: false, problem: 'day_of_month_invalid' };
});

/** What is left out stays as it was. */
export const correctionInput = z.object({
  /** Of a regular payment or pay. */
  amount: orBlank(typedAmount({ min: 1, max: MAX_WON })),
  /** Of those, or of a card bill whose issuer gives none. */
  dayOfMonth: orBlank(typedDayOfMonth),
  /** The account that pays a card bill or a loan. */
  accountId: orBlank(id),
  isDismissed: z.boolean().optional(),
});
export type Correction = z.output<typeof correctionInput>;
