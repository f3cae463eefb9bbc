import { z } from 'zod';
import { readSignedConsent } from '../approvals/records-consent';
import type { SandboxPart } from '../core/part';
import { Refusal } from '../core/refusal';
import { today, type World } from '../core/world';
import { issueDocument, recordKind } from './document';
import { findRecord, recordsTraits } from './find';

const collection = z.object({
  ci: z.string().max(100),
  kind: recordKind,
  months: z.int().min(1).max(60),
  signed_consent: z.string().min(1).max(100_000),
});

function isConsentedTo(world: World, asked: z.output<typeof collection>): boolean {
  const consent = readSignedConsent(world, asked.signed_consent);
  return (
    consent?.ci === asked.ci &&
    consent.items.includes(asked.kind) &&
    world.clock.now() < new Date(consent.validUntil)
  );
}

export const recordsPart: SandboxPart = {
  provider: 'records',
  traits: { records: recordsTraits },

  routes(app, world) {
    app.post('/v1/collections', (request) => {
      const asked = collection.parse(request.body);
      const person = world.people.requireByCi(asked.ci);
      if (!isConsentedTo(world, asked)) {
        throw new Refusal(403, 'consent_refused', 'No consent in date covers this record');
      }

      const finding = findRecord(person, asked.kind, today(world), asked.months);
      if ('absent' in finding) return { result: 'none', reason: finding.absent };
      const { record } = finding;
      return {
        result: 'found',
        months_found: record.income ? null : record.payments.length,
        document: issueDocument(record),
      };
    });
  },
};
