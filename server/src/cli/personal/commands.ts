import { statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { Command } from 'commander';
import { restoreBackup } from './backup';
import { DEFAULT_FOLDER } from './folder';
import { runPersonal } from './run';
import { runTask } from './tasks';

function backupFileAt(target: string): string {
  if (!statSync(target, { throwIfNoEntry: false })?.isDirectory()) return resolve(target);
  const stamp = new Date().toISOString().slice(0, 19).replaceAll(':', '-');
  return resolve(join(target, `credit-score-finance-${stamp}Z.zip`));
}

export function definePersonal(personal: Command): void {
  const folder = (): string => resolve(personal.opts<{ data: string }>().data);
  personal
    .description("keep one person's own money, on this computer alone")
    .option('--data <folder>', 'where your data is kept', DEFAULT_FOLDER)
    .configureHelp({ showGlobalOptions: true })
    .action(runPersonal);

  personal
    .command('reset-password')
    .description('print a new password for your account, and sign it out everywhere')
    .action(async () => console.log(await runTask(folder(), { name: 'reset-password' })));

  personal
    .command('backup')
    .description('save your data and its key in one file')
    .argument('<file>', 'a new file, or a folder to make one in')
    .action(async (target: string) =>
      console.log(await runTask(folder(), { name: 'backup', file: backupFileAt(target) })),
    );

  personal
    .command('restore')
    .description('put a backup in place, and keep what it replaces')
    .argument('<file>', 'a file that `backup` made')
    .action(async (file: string) => {
      const keptIn = await restoreBackup(folder(), resolve(file));
      console.log(`Restored into ${folder()}`);
      if (keptIn) console.log(`What it replaced is kept. To open that, pass --data ${keptIn}`);
    });
}
