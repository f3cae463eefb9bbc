import { createPrivateKey, hash, sign, X509Certificate } from 'node:crypto';
import { promisify } from 'node:util';
import forge from 'node-forge';
import {
  at,
  childrenOf,
  leaf,
  type Node,
  octets,
  oid,
  readDer,
  sequence,
  set,
  smallInteger,
  tagged,
  writeDer,
} from './der';
import type { Credential } from './open';

const DATA = '1.2.840.113549.1.7.1';
const SIGNED_DATA = '1.2.840.113549.1.7.2';
const CONTENT_TYPE = '1.2.840.113549.1.9.3';
const MESSAGE_DIGEST = '1.2.840.113549.1.9.4';
const SIGNING_TIME = '1.2.840.113549.1.9.5';
const SHA256 = '2.16.840.1.101.3.4.2.1';
const SHA256_WITH_RSA = '1.2.840.113549.1.1.11';

const { Class, Type } = forge.asn1;
const signOffLoop = promisify(sign);

/** Turns content into CMS SignedData (RFC 5652) in base64url. The key lives only as long as this function. */
export type Signer = (content: Buffer | string) => Promise<string>;

/** Copied as they are. forge's own signer encodes the name again, which garbles a Hangul one. */
function issuerAndSerial(certificate: Node): Node {
  const fields = childrenOf(at(certificate, 0));
  const afterVersion = sequence(...fields.filter(({ tagClass }) => tagClass === Class.UNIVERSAL));
  return sequence(at(afterVersion, 2), at(afterVersion, 0));
}

export function signerOf(credential: Credential, signedAt: Date): Signer {
  const key = createPrivateKey(credential.key);
  const certificate = readDer(new X509Certificate(credential.certificate).raw);
  const time = leaf(Type.UTCTIME, Buffer.from(forge.asn1.dateToUtcTime(signedAt)));

  return async (content) => {
    const bytes = Buffer.from(content);
    const attributes = [
      sequence(oid(CONTENT_TYPE), set(oid(DATA))),
      sequence(oid(SIGNING_TIME), set(time)),
      sequence(oid(MESSAGE_DIGEST), set(octets(hash('sha256', bytes, 'buffer')))),
    ];
    const signerInfo = sequence(
      smallInteger(1),
      issuerAndSerial(certificate),
      sequence(oid(SHA256)),
      tagged(...attributes),
      sequence(oid(SHA256_WITH_RSA), leaf(Type.NULL, Buffer.of())),
      octets(await signOffLoop('sha256', writeDer(set(...attributes)), key)),
    );
    const signedData = sequence(
      smallInteger(1),
      set(sequence(oid(SHA256))),
      sequence(oid(DATA), tagged(octets(bytes))),
      tagged(certificate),
      set(signerInfo),
    );
    return writeDer(sequence(oid(SIGNED_DATA), tagged(signedData))).toString('base64url');
  };
}
