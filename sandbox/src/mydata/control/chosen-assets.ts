import { addMonths } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { accountKey, WON, type Asset, type Entry, type Purchase } from '../ledger/model';
import { editsOf, type LedgerEdits } from './edits';

export const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

const day = z.iso.date();
const bulk = z.int().min(1).max(1_000_000).optional();

export const chosenEntry = z.object({
  amount: z.number(),
  at: instant.optional(),
  memo: z.string().default('이체'),
  currency: z.string().length(3).default(WON),
  numbered: z.boolean().default(true),
  number: z.string().max(64).optional(),
});

export const chosenPurchase = z.object({
  amount: z.int(),
  at: instant.optional(),
  merchant: z.string().default('스타벅스 강남R점'),
  approvalNumber: z.string().max(21).optional(),
  instalments: z.int().min(2).optional(),
  unapproved: z.boolean().optional(),
  abroad: z
    .object({
      country: z.string().length(2).default('US'),
      currency: z.string().length(3).default('USD'),
      amount: z.number(),
      wonKnown: z.boolean().default(true),
    })
    .optional(),
});

const paidFrom = z.object({ institutionId: z.string(), number: z.string().max(20) }).optional();

const account = z.object({
  number: z.string().max(20).optional(),
  seqno: z.string().max(7).optional(),
  openedOn: day.optional(),
  maturesOn: day.optional(),
});

const chosenAccount = account.extend({
  name: z.string().default('입출금통장'),
  type: z.string().length(4).default('1001'),
  rate: z.number().default(0.1),
  /** Before the first entry: won, or an amount for each currency. */
  opening: z
    .union([z.number().transform((won) => ({ [WON]: won })), z.record(z.string(), z.number())])
    .default({ [WON]: 0 }),
  overdraftLimit: z.int().optional(),
  entries: z.array(chosenEntry).default([]),
  bulk,
});

const chosenLoan = account.extend({
  name: z.string().default('신용대출'),
  type: z.string().length(4).default('3100'),
  rate: z.number().default(5.5),
  principal: z.int(),
  outstanding: z.int(),
  nextDueOn: day.optional(),
  paidFrom,
});

const chosenCard = z.object({
  id: z.string().max(64).optional(),
  name: z.string().default('체크카드'),
  type: z.enum(['credit', 'debit']).default('debit'),
  issuedOn: day.optional(),
  paidFrom,
  revolving: z.int().min(0).optional(),
  cashAdvances: z
    .array(z.object({ takenOn: day, amount: z.int().min(1), rate: z.number().default(18.5) }))
    .default([]),
  purchases: z.array(chosenPurchase).default([]),
  bulk,
});

export const chosenAssets = z.object({
  accounts: z.array(chosenAccount).default([]),
  loans: z.array(chosenLoan).default([]),
  cards: z.array(chosenCard).default([]),
});

/** Where and when a control acts. */
export interface Editing {
  edits: LedgerEdits;
  institutionId: string;
  now: number;
  today: string;
}

function nextSerial({ edits }: Editing): number {
  edits.serial += 1;
  return edits.serial;
}

export function entryFrom(chosen: z.output<typeof chosenEntry>, editing: Editing): Entry {
  const { numbered, at = editing.now, ...rest } = chosen;
  const number = chosen.number ?? (numbered ? `C${nextSerial(editing)}` : undefined);
  return { ...rest, at, number, balance: 0, channel: '모바일' };
}

export function purchaseFrom(chosen: z.output<typeof chosenPurchase>, editing: Editing): Purchase {
  const { at = editing.now, approvalNumber = String(90_000_000 + nextSerial(editing)) } = chosen;
  return { ...chosen, at, approvalNumber };
}

const SAVING_METHODS: Record<string, string> = { '1002': '02', '1003': '04' };

export function addChosenAssets(chosen: z.output<typeof chosenAssets>, editing: Editing): void {
  const { edits, institutionId, now, today } = editing;
  const twoYearsAgo = addMonths(today, -24);
  const inAYear = addMonths(today, 12);
  const newNumber = (): string => String(999_900_000_000 + nextSerial(editing));
  const add = (asset: Asset): number => edits.added.push(asset);

  for (const { entries, bulk: count, overdraftLimit, ...given } of chosen.accounts) {
    const { number = newNumber(), openedOn = twoYearsAgo } = given;
    const overdraft = overdraftLimit
      ? { limit: overdraftLimit, rate: 6.5, openedOn, endsOn: inAYear }
      : undefined;
    const savingMethod = SAVING_METHODS[given.type] ?? '01';
    const known = { institutionId, number, openedOn, overdraft, savingMethod };
    add({ ...given, ...known, kind: 'deposit', entries: [] });
    const rows = editsOf(edits, accountKey(number, given.seqno));
    rows.entries = entries.map((entry) => entryFrom(entry, editing));
    rows.bulk = count ? { count, until: now } : undefined;
  }
  for (const given of chosen.loans) {
    const { number = newNumber(), openedOn = twoYearsAgo, maturesOn = inAYear } = given;
    const { nextDueOn = addMonths(today, 1) } = given;
    const known = { institutionId, number, openedOn, maturesOn, nextDueOn };
    add({ ...given, ...known, kind: 'loan', repayMethod: '04', entries: [] });
  }
  for (const { purchases, bulk: count, ...given } of chosen.cards) {
    const number = `9999${newNumber()}`;
    const { id = `card${number.slice(-4)}`, issuedOn = twoYearsAgo } = given;
    add({
      ...given,
      institutionId,
      id,
      number,
      issuedOn,
      kind: 'card',
      annualFee: 0,
      purchases: [],
    });
    const rows = editsOf(edits, id);
    rows.purchases = purchases.map((purchase) => purchaseFrom(purchase, editing));
    rows.bulk = count ? { count, until: now } : undefined;
  }
}
