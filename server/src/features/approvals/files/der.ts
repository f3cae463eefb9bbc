import forge from 'node-forge';

export type Node = forge.asn1.Asn1;
const { Class, Type } = forge.asn1;

export function readDer(bytes: Buffer): Node {
  return forge.asn1.fromDer(bytes.toString('binary'));
}

export function writeDer(node: Node): Buffer {
  return Buffer.from(forge.asn1.toDer(node).getBytes(), 'binary');
}

export function childrenOf({ value }: Node): Node[] {
  return typeof value === 'string' ? [] : value;
}

/** Follows child indexes down the tree. */
export function at(node: Node, ...path: number[]): Node {
  return path.reduce((parent, index) => {
    const child = childrenOf(parent)[index];
    if (!child) throw new Error('A part of the file is missing');
    return child;
  }, node);
}

/** Some writers cut a long string into chunks. */
export function bytesOf({ value }: Node): Buffer {
  return typeof value === 'string'
    ? Buffer.from(value, 'binary')
    : Buffer.concat(value.map(bytesOf));
}

export function oidOf(node: Node): string {
  return forge.asn1.derToOid(forge.util.createBuffer(bytesOf(node).toString('binary')));
}

export function numberOf(node: Node): number {
  return Number.parseInt(bytesOf(node).toString('hex'), 16);
}

export function leaf(type: forge.asn1.Type, bytes: Buffer): Node {
  return forge.asn1.create(Class.UNIVERSAL, type, false, bytes.toString('binary'));
}

export const sequence = (...parts: Node[]): Node =>
  forge.asn1.create(Class.UNIVERSAL, Type.SEQUENCE, true, parts);
export const set = (...parts: Node[]): Node =>
  forge.asn1.create(Class.UNIVERSAL, Type.SET, true, parts);
/** `[0]`, the only tag that our messages need. */
export const tagged = (...parts: Node[]): Node =>
  forge.asn1.create(Class.CONTEXT_SPECIFIC, Type.NONE, true, parts);
export const octets = (bytes: Buffer): Node => leaf(Type.OCTETSTRING, bytes);
export const utf8 = (text: string): Node => leaf(Type.UTF8, Buffer.from(text));
export const smallInteger = (value: number): Node => leaf(Type.INTEGER, Buffer.of(value));
export const oid = (dotted: string): Node =>
  leaf(Type.OID, Buffer.from(forge.asn1.oidToDer(dotted).getBytes(), 'binary'));
