import { createHash } from 'node:crypto';
import { OperatorError } from '../errors';
import type { CoreSettings } from '../settings';
import { decrypt, encrypt } from './vault';

const ID_BYTES = 4;

export function masterKeyId(key: Uint8Array): string {
  return createHash('sha256').update(key).digest().toString('hex', 0, ID_BYTES);
}

/** A wrapped key starts with the id of the master key that wrapped it. */
export function wrapperOf(wrapped: Uint8Array): string {
  return Buffer.from(wrapped.subarray(0, ID_BYTES)).toString('hex');
}

/** The master key, and during a rotation its successor. */
export class MasterKeys {
  readonly #keys: Map<string, Uint8Array>;

  constructor({ MASTER_KEY, NEXT_MASTER_KEY }: CoreSettings) {
    const keys = NEXT_MASTER_KEY ? [MASTER_KEY, NEXT_MASTER_KEY] : [MASTER_KEY];
    this.#keys = new Map(keys.map((key) => [masterKeyId(key), key]));
  }

  get ids(): string[] {
    return [...this.#keys.keys()];
  }

  wrap(key: Uint8Array, owner: string, masterId: string): Buffer {
    return Buffer.concat([Buffer.from(masterId, 'hex'), encrypt(this.#find(masterId), key, owner)]);
  }

  unwrap(wrapped: Uint8Array, owner: string): Buffer {
    return decrypt(this.#find(wrapperOf(wrapped)), wrapped.subarray(ID_BYTES), owner);
  }

  #find(id: string): Uint8Array {
    const key = this.#keys.get(id);
    if (!key) throw new OperatorError('The master key is not the one that sealed this database.');
    return key;
  }
}
