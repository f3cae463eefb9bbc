import { defineFeature } from '../../platform/feature';
import { toUser } from '../../platform/members/member';
import { members } from '../../platform/tables';
import { dropAbandonedAccounts } from './repository';
import { deleteAccount } from './deletion';
import { setStaffFlag } from './staff';

export const membersFeature = defineFeature({
  routes: {
    'GET /me': ({ member }) => toUser(member),
    'DELETE /me': (call) => deleteAccount(call),
  },
  sweeps: [{ name: 'members.abandoned', everyMinutes: 10, run: dropAbandonedAccounts }],
  commands(program, withContext) {
    const agent = program.command('agent').description('give or take the staff flag');
    for (const [verb, isAgent] of Object.entries({ grant: true, revoke: false })) {
      const command = agent.command(verb).argument('<phone...>', "the account's verified number");
      command.action((phone: string[]) =>
        withContext(command, async (context) => {
          await setStaffFlag(context, phone.join(' '), isAgent);
          console.log(
            isAgent ? 'That account is now an agent.' : 'That account is no longer an agent.',
          );
        }),
      );
    }
  },
  exports: [{ name: 'profile', tables: [members], rows: async ({ member }) => [toUser(member)] }],
});
