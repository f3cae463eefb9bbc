import { z } from 'zod';
import type { World } from '../core/world';
import { verifySignedConsent } from './verify';

const evidenceFields = z.object({ document: z.string(), signature: z.string() });
const documentFields = z.object({
  purpose: z.enum(['raise', 'renewal']),
  items: z.array(z.string()),
  signedAt: z.iso.datetime(),
  validUntil: z.iso.datetime(),
});
type RecordsDocument = z.output<typeof documentFields>;

export interface RecordsConsent extends RecordsDocument {
  ci: string;
}

function readJson<Value>(schema: z.ZodType<Value>, text: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

/** What a member let the record holders send. Its dates and items are the caller's to enforce. */
export function readSignedConsent(world: World, evidence: string): RecordsConsent | null {
  const given = readJson(evidenceFields, evidence);
  const signed = given && verifySignedConsent(world, given.signature, given.document);
  const document = signed && readJson(documentFields, signed.document);
  return signed && document ? { ...document, ci: signed.person.ci } : null;
}
