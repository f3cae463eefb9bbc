import { chmodSync, existsSync, readdirSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { basename, dirname, join } from 'node:path';
import { OperatorError } from '../../platform/errors';
import { makeFolder, moveDurably } from '../folder/disk';
import { CLAIM_NAME, type FolderLock, lockFolder } from '../folder/lock';
import { holdsDatabase, PERSONAL_STORE } from '../folder/store';

/** Outside any checkout, where `git clean` or a fresh clone would take it. */
export const DEFAULT_FOLDER = join(homedir(), '.credit-score-finance');

export const storeIn = (folder: string): string => join(folder, PERSONAL_STORE);
/** A checked backup that waits to take the store's place. */
export const restoredStoreIn = (folder: string): string => join(folder, 'restored-store');

/** A folder that holds other things, such as a home folder, keeps its own permissions. */
function keepToOwner(folder: string): void {
  const isOurs = (name: string): boolean =>
    CLAIM_NAME.test(name) || /^(personal-store|restored-store|replaced-|\.gitignore$)/.test(name);
  if (readdirSync(folder).every(isOurs)) {
    chmodSync(folder, 0o700);
    const ignoreFile = join(folder, '.gitignore');
    if (!existsSync(ignoreFile)) writeFileSync(ignoreFile, '*\n');
  }
  if (existsSync(storeIn(folder))) chmodSync(storeIn(folder), 0o700);
}

/** Safe to repeat after a cut at any point. It gives the folder that keeps what was replaced. */
export function finishRestore(folder: string): string | undefined {
  if (!existsSync(restoredStoreIn(folder))) return undefined;
  const stamp = new Date().toISOString().replace(/[:.]/g, '-');
  const keptIn = existsSync(storeIn(folder)) ? join(folder, `replaced-${stamp}`) : undefined;
  if (keptIn) {
    makeFolder(keptIn);
    moveDurably(storeIn(folder), storeIn(keptIn));
  }
  moveDurably(restoredStoreIn(folder), storeIn(folder));
  return keptIn;
}

export async function lockPersonalFolder(folder: string): Promise<FolderLock> {
  if (basename(folder) === PERSONAL_STORE)
    throw new OperatorError(`Pass the folder above that one: --data ${dirname(folder)}`);
  if (holdsDatabase(folder))
    throw new OperatorError(`${folder} holds a demo's fictional data. Pass another --data.`);
  process.umask(0o077);
  const lock = await lockFolder(
    folder,
    ({ processId }) => `${folder} is in use by process ${processId}. Stop that first.`,
  );
  keepToOwner(folder);
  finishRestore(folder);
  return lock;
}
