import { type BureauName, bureauName } from '@csf/contract/credit/schemas';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import type { RaiseItem } from '@csf/contract/raise/items';
import { DAY_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';

/** A single request gets a month, which outlasts any outage that its jobs wait through. */
const VALID_DAYS = { raise: 30, renewal: 365 };

export type RecordsPurpose = keyof typeof VALID_DAYS;

export function recordsValidUntil(purpose: RecordsPurpose, askedAt: Date): Date {
  return new Date(askedAt.getTime() + VALID_DAYS[purpose] * DAY_MS);
}

/** What the member signs so that records may go to the bureaus. Its Korean wording is the record. */
export function recordsDocument(
  request: { purpose: RecordsPurpose; items: RaiseItem[] },
  [recipient, ...otherRecipients]: BureauName[],
  askedAt: Date,
): string {
  return JSON.stringify({
    purpose: request.purpose,
    items: request.items,
    recipient,
    otherRecipients,
    disclosures: disclosuresOf(request.items).map(({ ko }) => ko),
    signedAt: askedAt.toISOString(),
    validUntil: recordsValidUntil(request.purpose, askedAt).toISOString(),
  });
}

const recipients = z.object({
  recipient: bureauName,
  otherRecipients: z.array(bureauName).default([]),
});

/** An approval covers the bureaus that its signed text names, whatever the settings say by now. */
export function recipientsOf(document: string): BureauName[] {
  const { recipient, otherRecipients } = recipients.parse(JSON.parse(document));
  return [recipient, ...otherRecipients];
}
