import type { BureauName } from '@csf/contract/credit/schemas';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import type { RaiseItem } from '@csf/contract/raise/items';
import { DAY_MS } from '@csf/contract/time/seoul';

/** A single request gets a month, which outlasts any outage that its jobs wait through. */
const VALID_DAYS = { raise: 30, renewal: 365 };

export type RecordsPurpose = keyof typeof VALID_DAYS;

export function recordsValidUntil(purpose: RecordsPurpose, askedAt: Date): Date {
  return new Date(askedAt.getTime() + VALID_DAYS[purpose] * DAY_MS);
}

/** What the member signs so that records may go to the bureau. Its Korean wording is the record. */
export function recordsDocument(
  request: { purpose: RecordsPurpose; items: RaiseItem[] },
  bureau: BureauName,
  askedAt: Date,
): string {
  return JSON.stringify({
    purpose: request.purpose,
    items: request.items,
    recipient: bureau,
    disclosures: disclosuresOf(request.items).map(({ ko }) => ko),
    signedAt: askedAt.toISOString(),
    validUntil: recordsValidUntil(request.purpose, askedAt).toISOString(),
  });
}
