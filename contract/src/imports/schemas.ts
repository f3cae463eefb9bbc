import { z } from 'zod';
import { day, id, instant, won } from '../route';
import { FILES_AT_ONCE } from './limits';

export const filePassword = z.string().max(255);

const importFile = z.object({
  fileName: z.string().trim().min(1).max(255),
  /** In base64. */
  file: z.string(),
  password: filePassword.optional(),
  /** For a file that does not name its institution. */
  institutionId: z.string().max(100).optional(),
});
export type ImportFile = z.output<typeof importFile>;

export const importRequest = importFile.extend({
  /** Answers as the import would, and stores nothing. */
  preview: z.boolean().optional(),
  /** Further files, stored with the first or not at all. Each becomes an import of its own. */
  others: z
    .array(importFile)
    .max(FILES_AT_ONCE - 1)
    .optional(),
});
export type ImportRequest = z.output<typeof importRequest>;

/** Where a file disagrees with itself. None of these stops an import. */
export const finding = z.discriminatedUnion('kind', [
  /** Between the rows of these two days, the balance moved by `amount` more than the rows say. */
  z.object({ kind: z.literal('balance_gap'), from: day, to: day, amount: z.number() }),
  z.object({ kind: z.literal('count_differs'), stated: z.number(), found: z.number() }),
  z.object({
    kind: z.literal('total_differs'),
    of: z.enum(['in', 'out', 'net']),
    stated: z.number(),
    found: z.number(),
  }),
]);
export type Finding = z.output<typeof finding>;

const fileFigures = z.object({
  fileName: z.string(),
  /** An institution's own `file`, or the export of another `app`, which is Banksalad. */
  kind: z.enum(['file', 'app']),
  institutionId: z.string().nullable(),
  period: z.object({ from: day, to: day }),
  /** The file's own, void and foreign rows included. */
  rows: z.int(),
  /** The rows that were new to the ledger. */
  added: z.int(),
  moneyIn: won,
  moneyOut: won,
  score: z.object({ bureau: z.string(), score: z.int() }).nullable(),
  loanCount: z.int(),
  findings: z.array(finding),
});
export type FileFigures = z.output<typeof fileFigures>;

export const importRecord = fileFigures.extend({ id, createdAt: instant });
export type ImportRecord = z.output<typeof importRecord>;

const importedHolding = z.object({
  id,
  name: z.string(),
  last4: z.string().nullable(),
  /** False when the ledger knew it from another source. */
  isNew: z.boolean(),
  rows: z.int(),
  added: z.int(),
});

const importOutcome = fileFigures.extend({
  /** Null in a preview. */
  id: id.nullable(),
  /** Each `balance` is the file's own: below zero for a drawn overdraft, null where it gives none. */
  accounts: z.array(importedHolding.extend({ balance: won.nullable() })),
  cards: z.array(importedHolding),
  loans: z.array(z.object({ name: z.string(), outstanding: won, rate: z.number().nullable() })),
  /** The file's newest few, by which a person knows it. Only a preview has them. */
  latestRows: z.array(
    z.object({ day, memo: z.string().nullable(), currency: z.string(), amount: z.number() }),
  ),
});
export type ImportOutcome = z.output<typeof importOutcome>;

/** A row that two of the files share is `added` by the first of them. */
export const importReply = importOutcome.extend({ others: z.array(importOutcome) });
export type ImportReply = z.output<typeof importReply>;
