import { type Column, getTableName, is, Table } from 'drizzle-orm';

/** Where a sealed value is kept: its table, or the column when it is a table's second sealed one. */
export type Place = Table | Column;

/** Takes the contents of one version and gives those of the next. */
export type Upgrade = (contents: never) => unknown;

const declared = new WeakMap<Place, Upgrade[]>();

/**
 * Declares, beside a table, how its sealed contents have changed. The first upgrade takes version 1,
 * and the last gives today's type. Add one whenever a released shape changes, and edit none.
 */
export function withUpgrades<Where extends Place>(place: Where, upgrades: Upgrade[]): Where {
  declared.set(place, upgrades);
  return place;
}

export function tableNameOf(place: Place): string {
  return getTableName(is(place, Table) ? place : place.table);
}

class NewerVersion extends Error {
  readonly code = 'newer_version';

  constructor(found: number, known: number) {
    super(`A later release wrote it as version ${found}, and this one reads up to ${known}.`);
  }
}

export function isNewerVersion(error: unknown): error is Error {
  return error instanceof NewerVersion;
}

/** Version 1 is bare JSON. A later one is marked `v2:`, as no JSON starts with a v. */
export function writeVersioned(contents: unknown, place: Place): string {
  const upgrades = declared.get(place)?.length;
  return (upgrades ? `v${upgrades + 1}:` : '') + JSON.stringify(contents);
}

export function readVersioned<Contents>(text: string, place: Place): Contents {
  const upgrades = declared.get(place) ?? [];
  const [marker = '', digits = '1'] = /^v(\d+):/.exec(text) ?? [];
  const version = Number(digits);
  if (version > upgrades.length + 1) throw new NewerVersion(version, upgrades.length + 1);
  let contents = JSON.parse(text.slice(marker.length));
  // An array cannot say that each function takes what the one before it gave.
  for (const upgrade of upgrades.slice(version - 1)) contents = upgrade(contents as never);
  return contents;
}
