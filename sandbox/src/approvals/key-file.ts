import { createPrivateKey, pbkdf2Sync, randomBytes } from 'node:crypto';
import { KISA_SEED_CBC } from 'kisa-seed';
import forge from 'node-forge';

const PBES2 = '1.2.840.113549.1.5.13';
const PBKDF2 = '1.2.840.113549.1.5.12';
const SEED_CBC = '1.2.410.200004.1.4';
const ROUNDS = 2048;

type Node = forge.asn1.Asn1;
const { Class, Type } = forge.asn1;
const leaf = (type: forge.asn1.Type, bytes: string): Node =>
  forge.asn1.create(Class.UNIVERSAL, type, false, bytes);
const sequence = (...parts: Node[]): Node =>
  forge.asn1.create(Class.UNIVERSAL, Type.SEQUENCE, true, parts);
const oid = (dotted: string): Node => leaf(Type.OID, forge.asn1.oidToDer(dotted).getBytes());
const octets = (bytes: Uint8Array): Node =>
  leaf(Type.OCTETSTRING, Buffer.from(bytes).toString('binary'));

/** `signPri.key`: the key as PKCS#8, under SEED. */
export function keyFileOf(keyPem: string, password: string): Buffer {
  const plain = createPrivateKey(keyPem).export({ type: 'pkcs8', format: 'der' });
  const [salt, iv] = [randomBytes(8), randomBytes(16)];
  const secret = pbkdf2Sync(password, salt, ROUNDS, 16, 'sha1');
  const rounds = leaf(Type.INTEGER, forge.asn1.integerToDer(ROUNDS).getBytes());
  const derivation = sequence(oid(PBKDF2), sequence(octets(salt), rounds));
  const file = sequence(
    sequence(oid(PBES2), sequence(derivation, sequence(oid(SEED_CBC), octets(iv)))),
    octets(KISA_SEED_CBC.SEED_CBC_Encrypt(secret, iv, plain, 0, plain.length)),
  );
  return Buffer.from(forge.asn1.toDer(file).getBytes(), 'binary');
}
