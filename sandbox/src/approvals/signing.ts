import forge from 'node-forge';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { issueCertificate } from './authority';
import { keyOf } from './keys';

const SHA256_OID = '2.16.840.1.101.3.4.2.1';
const APP_CERTIFICATE_DAYS = 3 * 365;

/** The person's certificate app, unlocked: it turns a text into CMS SignedData in base64url. */
export function appSigner(world: World, person: Person): (content: string) => string {
  const key = keyOf(world, 'app');
  const certificate = issueCertificate(world, {
    holder: person,
    key,
    daysLeft: APP_CERTIFICATE_DAYS,
  });
  return (content) => {
    const message = forge.pkcs7.createSignedData();
    message.content = content;
    message.addCertificate(certificate);
    message.addSigner({ key, certificate, digestAlgorithm: SHA256_OID });
    message.sign();
    const der = forge.asn1.toDer(message.toAsn1()).getBytes();
    return Buffer.from(der, 'binary').toString('base64url');
  };
}

/** A signature that `verifySignedConsent` accepts, without going through an approval. */
export function signForTest(world: World, person: Person, document: string): string {
  return appSigner(world, person)(document);
}
