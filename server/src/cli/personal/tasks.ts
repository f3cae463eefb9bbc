import { existsSync } from 'node:fs';
import { z } from 'zod';
import { resetOwnerPassword } from '../../features/auth/service';
import { OperatorError } from '../../platform/errors';
import { askHolder, holderOf } from '../folder/lock';
import { Shutdown } from '../shutdown';
import { writeBackup } from './backup';
import { lockPersonalFolder, restoredStoreIn, storeIn } from './folder';
import { openPersonal, type Personal } from './open';

export const task = z.discriminatedUnion('name', [
  z.object({ name: z.literal('reset-password') }),
  z.object({ name: z.literal('backup'), file: z.string() }),
]);
export type Task = z.output<typeof task>;

/** Gives what to print. */
export async function performTask(personal: Personal, asked: Task): Promise<string> {
  if (asked.name === 'backup') {
    await writeBackup(personal, asked.file);
    return `Saved ${asked.file}\nIt holds your data and the key to it, so keep it private.`;
  }
  const { email, password } = await resetOwnerPassword(personal.context);
  return `Sign in with these, and then choose your own password in Settings.

  Email      ${email}
  Password   ${password}`;
}

export async function withStoppedPersonal<Result>(
  folder: string,
  work: (personal: Personal) => Promise<Result>,
): Promise<Result> {
  if (![storeIn(folder), restoredStoreIn(folder)].some((store) => existsSync(store)))
    throw new OperatorError(`${folder} holds no personal data. Name its folder with --data.`);
  await lockPersonalFolder(folder);
  const shutdown = new Shutdown();
  try {
    return await work(await openPersonal(storeIn(folder), shutdown));
  } finally {
    await shutdown.run();
  }
}

/** The running process does it if there is one, since only one can have the database open. */
export async function runTask(folder: string, asked: Task): Promise<string> {
  const holder = existsSync(storeIn(folder)) && (await holderOf(folder));
  if (holder) return askHolder(holder, asked);
  return withStoppedPersonal(folder, (personal) => performTask(personal, asked));
}
