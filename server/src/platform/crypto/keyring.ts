import { randomBytes } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import { OperatorError } from '../errors';
import type { CoreSettings } from '../settings';
import { serviceKeys } from '../tables';
import { masterKeyId, MasterKeys, wrapperOf } from './master-keys';
import { UnreadableValue, Vault } from './vault';

export const SERVICE_KEY = 'service';

export interface Keyring {
  masters: MasterKeys;
  /** For rows that belong to no member, and for hashes that are looked up across members. */
  service: Vault;
  vaultOf(memberId: string, wrappedKey: Uint8Array): Vault;
  createMemberKey(tx: Db, memberId: string): Promise<Uint8Array>;
  /** Drops a deleted member's key from this process's memory. */
  forget(memberId: string): void;
}

export async function openKeyring(
  db: Db,
  settings: CoreSettings,
  onDamage?: (memberId: string, error: UnreadableValue) => void,
): Promise<Keyring> {
  const masters = new MasterKeys(settings);
  const firstKey = masters.wrap(randomBytes(32), SERVICE_KEY, masterKeyId(settings.MASTER_KEY));
  await db
    .insert(serviceKeys)
    .values({ name: SERVICE_KEY, wrappedKey: firstKey })
    .onConflictDoNothing();
  const [stored] = await db.select().from(serviceKeys);
  if (stored?.retiringMasterId && !masters.ids.includes(stored.retiringMasterId)) {
    throw new OperatorError(
      'A key rotation is unfinished. Set both keys and run `keys rotate` again.',
    );
  }
  const vaults = new LRUCache<string, Vault>({ max: 10_000, ttl: 60_000 });

  function memberKey(memberId: string, wrappedKey: Uint8Array): Buffer {
    try {
      return masters.unwrap(wrappedKey, memberId);
    } catch (cause) {
      throw new UnreadableValue('members.wrapped_key', memberId, cause);
    }
  }

  return {
    masters,
    service: new Vault(masters.unwrap(stored?.wrappedKey ?? firstKey, SERVICE_KEY)),
    vaultOf(memberId, wrappedKey) {
      const known = vaults.get(memberId);
      if (known) return known;
      const vault = new Vault(memberKey(memberId, wrappedKey), (error) =>
        onDamage?.(memberId, error),
      );
      vaults.set(memberId, vault);
      return vault;
    },
    forget: (memberId) => vaults.delete(memberId),
    async createMemberKey(tx, memberId) {
      // The shared lock makes a rotation wait, so no new key is left under the old master.
      const [current] = await tx.select().from(serviceKeys).for('share');
      return masters.wrap(randomBytes(32), memberId, wrapperOf(current?.wrappedKey ?? firstKey));
    },
  };
}
