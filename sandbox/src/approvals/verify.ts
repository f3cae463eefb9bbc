import { hash, verify, X509Certificate } from 'node:crypto';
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

const MESSAGE_DIGEST = forge.asn1.oidToDer('1.2.840.113549.1.9.4').getBytes();

function childrenOf({ value }: forge.asn1.Asn1): forge.asn1.Asn1[] {
  return typeof value === 'string' ? [] : value;
}

/** The content itself, or signed attributes that hold its digest. */
function signedBytes(signer: forge.asn1.Asn1, content: Buffer): Buffer | undefined {
  const attributes = descend(signer, 3);
  const { Class, Type } = forge.asn1;
  if (attributes.tagClass !== Class.CONTEXT_SPECIFIC) return content;
  const digest = childrenOf(attributes).find((each) => descend(each, 0).value === MESSAGE_DIGEST);
  const holds = digest && bytesOf(descend(digest, 1, 0)).equals(hash('sha256', content, 'buffer'));
  return holds ? bytesOf({ ...attributes, tagClass: Class.UNIVERSAL, type: Type.SET }) : undefined;
}

/** Reads SignedData (RFC 5652) with its content and one certificate, which its signer must name. */
function openSigned(signed: string): { content: Buffer; certificate: X509Certificate } | undefined {
  try {
    const root = forge.asn1.fromDer(Buffer.from(signed, 'base64url').toString('binary'));
    const signedData = descend(root, 1, 0);
    const content = bytesOf(descend(signedData, 2, 1, 0));
    const [carried, signer] = [descend(signedData, 3, 0), descend(signedData, -1, 0)];
    const certificate = new X509Certificate(bytesOf(carried));
    const covered = signedBytes(signer, content);
    const holds =
      bytesOf(descend(signer, 1, 0)).equals(bytesOf(descend(carried, 0, 3))) &&
      covered &&
      verify('sha256', covered, certificate.publicKey, bytesOf(descend(signer, -1)));
    return holds ? { content, certificate } : undefined;
  } catch {
    return undefined;
  }
}

export function checkSignature(world: World, signed: string): SignatureCheck {
  const opened = openSigned(signed);
  if (!opened) return { valid: false, reason: 'bad_signature' };
  const check = checkCertificate(world, opened.certificate);
  return check.valid ? { ...check, content: opened.content.toString() } : check;
}

/** Whether the signer's certificate dates from the first release, whose authority had this name. */
export function isFromFirstRelease(signed: string): boolean {
  return openSigned(signed)?.certificate.issuer === 'CN=Sandbox Test CA';
}

/** The nonce in a signed UCPID request, if the certificate that signed `consent` signed it too. */
export function ucpidNonceOf(request: string, consent: string): Buffer | undefined {
  const [asking, consenting] = [openSigned(request), openSigned(consent)];
  if (!asking || asking.certificate.fingerprint256 !== consenting?.certificate.fingerprint256) {
    return undefined;
  }
  try {
    return bytesOf(descend(forge.asn1.fromDer(asking.content.toString('binary')), 1));
  } catch {
    return undefined;
  }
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
  return [document, hash('sha256', document)].includes(check.content)
    ? { person, document }
    : undefined;
}
