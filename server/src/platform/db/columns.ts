import { customType, timestamp } from 'drizzle-orm/pg-core';
import type { Sealed } from '../crypto/vault';

/* eslint-disable @typescript-eslint/explicit-function-return-type -- Drizzle infers row types from the builders' own types. */

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A column that holds `vault.seal(contents, table, rowId)`. */
export function sealed<Contents>() {
  return bytes().$type<Sealed<Contents>>();
}

export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}
