import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { isNewerVersion, type Place, readVersioned, tableNameOf, writeVersioned } from './versions';

export const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Bytes that open to a JSON value of type `Contents`. */
export type Sealed<Contents> = Uint8Array & { readonly contents?: Contents };

/** A sealed value that is damaged, another row's or key's, or from a later release. */
export class UnreadableValue extends Error {
  constructor(
    readonly table: string,
    readonly rowId: string,
    cause: unknown,
  ) {
    const reason = isNewerVersion(cause) ? ` ${cause.message}` : '';
    super(`The sealed value in ${table}, row ${rowId}, cannot be opened.${reason}`, { cause });
  }
}

export function encrypt(key: Uint8Array, plain: Uint8Array, binding: string): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(binding));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(key: Uint8Array, sealed: Uint8Array, binding: string): Buffer {
  const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, NONCE_BYTES), {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(Buffer.from(binding)).setAuthTag(sealed.subarray(-TAG_BYTES));
  const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
  decipher.final();
  return plain;
}

/** Seals values under one data key, each bound to its row so that it opens nowhere else. */
export class Vault {
  readonly #key: Uint8Array;
  #hashKey: Buffer | undefined;

  constructor(
    key: Uint8Array,
    private readonly onDamage?: (error: UnreadableValue) => void,
  ) {
    this.#key = key;
  }

  seal<Contents>(contents: Contents, place: Place, rowId: string): Sealed<Contents> {
    return this.sealBytes(Buffer.from(writeVersioned(contents, place)), place, rowId);
  }

  /** Bytes have no version, so this is for what can be made again. */
  sealBytes(plain: Uint8Array, place: Place, rowId: string): Uint8Array {
    return encrypt(this.#key, plain, `${tableNameOf(place)}:${rowId}`);
  }

  openBytes(sealed: Uint8Array, place: Place, rowId: string): Buffer {
    const table = tableNameOf(place);
    try {
      return decrypt(this.#key, sealed, `${table}:${rowId}`);
    } catch (cause) {
      throw new UnreadableValue(table, rowId, cause);
    }
  }

  /** Gives today's shape, whichever version was sealed. */
  open<Contents>(sealed: Sealed<Contents>, place: Place, rowId: string): Contents {
    const table = tableNameOf(place);
    try {
      return readVersioned(decrypt(this.#key, sealed, `${table}:${rowId}`).toString(), place);
    } catch (cause) {
      throw new UnreadableValue(table, rowId, cause);
    }
  }

  /**
   * For a row whose loss must not block the member's others. Damage is reported and gives undefined.
   * A later release's value is intact and still throws, so that nothing writes over it.
   */
  openIfIntact<Contents>(
    sealed: Sealed<Contents>,
    place: Place,
    rowId: string,
  ): Contents | undefined {
    const table = tableNameOf(place);
    let plain: Buffer;
    try {
      plain = decrypt(this.#key, sealed, `${table}:${rowId}`);
    } catch (cause) {
      this.onDamage?.(new UnreadableValue(table, rowId, cause));
      return undefined;
    }
    try {
      return readVersioned(plain.toString(), place);
    } catch (cause) {
      throw new UnreadableValue(table, rowId, cause);
    }
  }

  /** The same vault, with one more listener for the damage that it passes over. */
  heardBy(listener: (error: UnreadableValue) => void): Vault {
    return new Vault(this.#key, (error) => {
      this.onDamage?.(error);
      listener(error);
    });
  }

  /** A keyed hash, for finding a row by a value that must not be stored in clear. */
  hash(purpose: string, text: string): Buffer {
    this.#hashKey ??= Buffer.from(hkdfSync('sha256', this.#key, '', 'lookup', 32));
    return createHmac('sha256', this.#hashKey).update(`${purpose}:${text}`).digest();
  }

  /** A UUID that is always the same for the same text and reveals nothing of it. */
  stableId(purpose: string, text: string): string {
    return this.hash(purpose, text)
      .toString('hex')
      .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  }
}
