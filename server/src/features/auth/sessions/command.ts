import type { Command } from 'commander';
import type { Context } from '../../../platform/context';
import { OperatorError } from '../../../platform/errors';
import type { WithContext } from '../../../platform/feature';
import { lockAccount } from '../../../platform/members/member';
import { namedAccountId } from '../../members/service';
import { forgetDevices, forgetEveryDevice } from '../devices/repository';
import { EVERYONE } from './repository';
import { endSessions, endWithReason } from './sessions';

async function signOutMember(context: Context, typed: string): Promise<void> {
  const id = await namedAccountId(context, typed);
  await context.db.transaction(async (tx) => {
    const account = await lockAccount(context, tx, id);
    if (!account) return;
    await endSessions(context, tx, account, 'operator_ended');
    await forgetDevices(tx, account);
  });
}

function signOutEveryone(context: Context): Promise<void> {
  return context.db.transaction(async (tx) => {
    await endWithReason(context, tx, { memberId: EVERYONE }, 'operator_ended');
    await forgetEveryDevice(tx);
  });
}

/** No process caches a session, so this holds from the next request. */
export function defineSessionsCommand(program: Command, withContext: WithContext): void {
  program
    .command('sessions')
    .description('sign members out')
    .command('end')
    .description("end one account's sessions, or everyone's, and forget their devices")
    .argument('[account...]', "the account's verified number, or its email")
    .option('--all', "everyone's")
    .action((words: string[], { all = false }: { all?: boolean }, command: Command) => {
      const typed = words.join(' ');
      if (all === (typed !== ''))
        throw new OperatorError('Give either a number or an email, or --all.');
      return withContext(command, async (context) => {
        await (all ? signOutEveryone(context) : signOutMember(context, typed));
        console.log(
          `${all ? 'Everyone' : 'That account'} is signed out, and no device of theirs is known.`,
        );
      });
    });
}
