import forge from 'node-forge';
import { MAX_ROUNDS } from '../../src/features/approvals/files/refusals';
import type { TestCertificate } from './approve';

/** The same certificate, exported with the most key stretching that the server accepts. */
export function costlyCopyOf({ file, password }: TestCertificate): string {
  const { safeContents } = forge.pkcs12.pkcs12FromAsn1(forge.asn1.fromDer(atob(file)), password);
  const bags = safeContents.flatMap(({ safeBags }) => safeBags);
  const key = bags.find((bag) => bag.key)?.key ?? null;
  const certificates = bags.flatMap(({ cert }) => cert ?? []);
  const options = { algorithm: '3des', count: MAX_ROUNDS } as const;
  const archive = forge.pkcs12.toPkcs12Asn1(key, certificates, password, options);
  return btoa(forge.asn1.toDer(archive).getBytes());
}
