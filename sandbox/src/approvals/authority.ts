import { createPublicKey, randomBytes, type X509Certificate } from 'node:crypto';
import { DAY_MS } from '@csf/contract/time/seoul';
import forge from 'node-forge';
import { defineTable } from '../core/store';
import type { World } from '../core/world';
import type { Holder } from '../people/person';
import { keyOf, publicKeyOf } from './keys';

export const CA_CODE = 'ZA00000000';

export type CertificateProblem = 'untrusted' | 'expired' | 'revoked';
export type CertificateCheck =
  { valid: true; ci: string } | { valid: false; reason: CertificateProblem };

export interface Issue {
  holder: Pick<Holder, 'name'> & { ci: string };
  key: forge.pki.rsa.PrivateKey;
  /** Counted from now, so a negative number makes one that has expired. */
  daysLeft: number;
  revoked?: boolean;
}

/** A certificate holds no CI. Only its authority knows whose it is. */
const issued = defineTable<{ ci: string; revoked: boolean }>('approvals-certificates');

export function issueCertificate(world: World, issue: Issue): forge.pki.Certificate {
  const now = world.clock.now().getTime();
  const certificate = forge.pki.createCertificate();
  // The first byte keeps the number positive and its length fixed.
  certificate.serialNumber = `10${randomBytes(11).toString('hex')}`;
  certificate.publicKey = publicKeyOf(issue.key);
  certificate.validity.notBefore = new Date(now + (Math.min(0, issue.daysLeft) - 30) * DAY_MS);
  certificate.validity.notAfter = new Date(now + issue.daysLeft * DAY_MS);
  certificate.setIssuer([{ shortName: 'CN', value: '샌드박스 시험 인증기관' }]);
  certificate.setSubject([{ shortName: 'CN', value: `${issue.holder.name}()0000000000` }]);
  certificate.setExtensions([{ name: 'keyUsage', digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(keyOf(world, 'authority'), forge.md.sha256.create());
  issued(world).set(certificate.serialNumber, {
    ci: issue.holder.ci,
    revoked: issue.revoked ?? false,
  });
  return certificate;
}

export function revokeCertificate(world: World, serialNumber: string): boolean {
  const entry = issued(world).get(serialNumber);
  if (entry) issued(world).set(serialNumber, { ...entry, revoked: true });
  return entry !== undefined;
}

/** The chain, the dates and revocation, in that order. */
export function checkCertificate(world: World, certificate: X509Certificate): CertificateCheck {
  const entry = issued(world).get(certificate.serialNumber.toLowerCase());
  if (!entry) return { valid: false, reason: 'untrusted' };
  const authorityKey = forge.pki.publicKeyToPem(publicKeyOf(keyOf(world, 'authority')));
  if (!certificate.verify(createPublicKey(authorityKey))) {
    return { valid: false, reason: 'untrusted' };
  }
  const now = world.clock.now();
  if (now < new Date(certificate.validFrom) || now > new Date(certificate.validTo)) {
    return { valid: false, reason: 'expired' };
  }
  return entry.revoked ? { valid: false, reason: 'revoked' } : { valid: true, ci: entry.ci };
}
