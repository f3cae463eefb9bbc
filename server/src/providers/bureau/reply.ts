import { bureauName, reasonCode, score, unscored } from '@csf/contract/credit/schemas';
import { loanKind } from '@csf/contract/loans/schemas';
import { day, month } from '@csf/contract/route';
import { z } from 'zod';

const amount = z.int().min(0);
const holding = z.object({
  reference: z.string().min(1).max(100),
  institution: z.string().min(1).max(100),
  product: z.string().max(200),
});

/** A value that the bureau adds to one of its lists later must not fail the whole check. */
function orOther<Value extends string>(known: z.ZodType<Value>): z.ZodType<Value | 'other'> {
  return z.string().transform((text) => known.safeParse(text).data ?? 'other');
}

export const inquiryReply = z
  .object({
    bureau: bureauName,
    score: score.nullable(),
    unscored_reason: unscored.shape.reason.nullable(),
    history: z.array(z.object({ month, score })).max(1200),
    reasons: z.array(z.object({ code: orOther(reasonCode), month, points: z.int() })).max(1200),
    loans: z
      .array(
        holding.extend({
          kind: orOther(loanKind),
          principal: amount,
          outstanding: amount,
          rate: z.number().min(0).nullable(),
          start_date: day,
          next_due_date: day.nullable(),
          days_past_due: z.int().min(0),
        }),
      )
      .max(500),
    cards: z
      .array(
        holding.extend({
          limit: amount.nullable(),
          used: amount.nullable(),
          opened_on: day.nullable(),
        }),
      )
      .max(500),
  })
  .refine((reply) => (reply.score === null) !== (reply.unscored_reason === null));
