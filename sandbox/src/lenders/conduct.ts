import { daysBetween } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { readTraits, type Person } from '../people/person';
import { PANEL, type Lender } from './panel';

const conduct = z
  .strictObject({
    /** `silent` never answers, `down` answers 503, and `garbled` answers nonsense. */
    mode: z.enum(['answer', 'silent', 'down', 'garbled']),
    delayMs: z.int().min(0).max(600_000),
    validForMs: z.int().min(0),
    /** Replaces the rate of an approval, also with one above the legal limit. */
    rate: z.number().min(0).max(100),
  })
  .partial();

/** How lenders treat one person: all of them, and then each by its id. */
export const lenderTraits = z.strictObject({
  all: conduct.optional(),
  each: z.record(z.string(), conduct).optional(),
});

type Conduct = Required<Omit<z.output<typeof conduct>, 'rate'>> & { rate?: number };

/** Each day one lender is closed for maintenance, in turn. */
function isClosedOn(lender: Lender, day: string): boolean {
  return PANEL.at(-1 - (daysBetween('2020-01-01', day) % PANEL.length)) === lender;
}

export function conductOf(lender: Lender, person: Person, day: string): Conduct {
  const { all, each } = readTraits(person, 'lenders', lenderTraits);
  return {
    mode: isClosedOn(lender, day) ? 'down' : 'answer',
    delayMs: lender.delayMs,
    validForMs: lender.validForMs,
    ...all,
    ...each?.[lender.id],
  };
}
