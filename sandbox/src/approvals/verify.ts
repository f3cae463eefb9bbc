import { createHash, verify, X509Certificate } from 'node:crypto';
import forge from 'node-forge';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { checkCertificate, type CertificateProblem } from './authority';

export type SignatureCheck =
  | { valid: true; ci: string; content: string }
  | { valid: false; reason: CertificateProblem | 'bad_signature' };

/** Follows child indexes down a DER tree. A negative one counts from the end. */
function descend(node: forge.asn1.Asn1, ...path: number[]): forge.asn1.Asn1 {
  return path.reduce((parent, index) => {
    const child = typeof parent.value === 'string' ? undefined : parent.value.at(index);
    if (!child) throw new Error('Not CMS SignedData');
    return child;
  }, node);
}

function bytesOf(node: forge.asn1.Asn1): Buffer {
  const bytes = typeof node.value === 'string' ? node.value : forge.asn1.toDer(node).getBytes();
  return Buffer.from(bytes, 'binary');
}

/** Reads SignedData (RFC 5652) with its content, one certificate and no signed attributes. */
function openSigned(signed: string): { content: string; certificate: X509Certificate } | undefined {
  try {
    const root = forge.asn1.fromDer(Buffer.from(signed, 'base64url').toString('binary'));
    const signedData = descend(root, 1, 0);
    const content = bytesOf(descend(signedData, 2, 1, 0));
    const certificate = new X509Certificate(bytesOf(descend(signedData, 3, 0)));
    const signature = bytesOf(descend(signedData, -1, 0, -1));
    const holds = verify('sha256', content, certificate.publicKey, signature);
    return holds ? { content: content.toString(), certificate } : undefined;
  } catch {
    return undefined;
  }
}

export function checkSignature(world: World, signed: string): SignatureCheck {
  const opened = openSigned(signed);
  if (!opened) return { valid: false, reason: 'bad_signature' };
  const check = checkCertificate(world, opened.certificate);
  return check.valid ? { ...check, content: opened.content } : check;
}

/**
 * Who signed which consent, or undefined when the signature does not hold. A certificate file
 * signs the document itself. A certificate app signs its SHA-256, so the document comes beside it.
 */
export function verifySignedConsent(
  world: World,
  signature: string,
  document?: string,
): { person: Person; document: string } | undefined {
  const check = checkSignature(world, signature);
  const person = check.valid ? world.people.byCi(check.ci) : undefined;
  if (!check.valid || !person) return undefined;
  if (document === undefined) return { person, document: check.content };
  const hash = createHash('sha256').update(document).digest('hex');
  return check.content === document || check.content === hash ? { person, document } : undefined;
}
