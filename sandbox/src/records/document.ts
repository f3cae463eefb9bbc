import { createHmac } from 'node:crypto';
import { z } from 'zod';

export const recordKind = z.enum(['health_insurance', 'pension', 'telecom', 'income']);
export type RecordKind = z.output<typeof recordKind>;

const payment = z.object({ month: z.string(), amount: z.int(), on_time: z.boolean() });
export type Payment = z.output<typeof payment>;

const contents = z.object({
  kind: recordKind,
  ci: z.string(),
  /** Oldest first. Empty for proof of income. */
  payments: z.array(payment),
  income: z.object({ year: z.int(), amount: z.int() }).nullable(),
});
export type RecordContents = z.output<typeof contents>;

// It stands in for the issuers' signatures, and guards nothing but the simulation's own honesty.
const ISSUER_KEY = 'sandbox record issuers';

function sealOf(body: string): string {
  return createHmac('sha256', ISSUER_KEY).update(body).digest('base64url');
}

/** A record as its issuer hands it over: text that the bureau can tell was not altered. */
export function issueDocument(record: RecordContents): string {
  const body = Buffer.from(JSON.stringify(record)).toString('base64url');
  return `${body}.${sealOf(body)}`;
}

/** Null when the document is not one that an issuer sealed. */
export function readDocument(document: string): RecordContents | null {
  const [body = '', seal] = document.split('.');
  if (seal !== sealOf(body)) return null;
  return contents.parse(JSON.parse(Buffer.from(body, 'base64url').toString()));
}
