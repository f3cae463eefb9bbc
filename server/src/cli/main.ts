import { Command, InvalidArgumentError, Option } from 'commander';
import { version } from '../../../package.json';
import { FEATURES } from '../all-features';
import { rotateKeys } from '../platform/crypto/rotate';
import { runDemo } from './demo/run';
import { halt } from './failure';
import { runMigrations } from './migrate';
import { withContext } from './operator-context';
import { definePersonal } from './personal/commands';
import { serve, work } from './serve';

function readPort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 1 && port < 65_535) return port;
  throw new InvalidArgumentError('A port is a number from 1 to 65534.');
}

function withPort(command: Command): Command {
  return command.addOption(
    new Option('--port <number>', 'the port to listen on')
      .env('PORT')
      .argParser(readPort)
      .default(3000),
  );
}

function listening(command: Command): Command {
  return withPort(command).option('--host <address>', 'the address to listen on', '127.0.0.1');
}

const program = new Command('credit-score-finance').version(version);

listening(program.command('demo'))
  .description('run everything on fictional data, with the sandbox on the next port up')
  .option('--data <folder>', 'where the demo keeps its data', '.data')
  .option('--public-host <address>', 'the address at which other devices reach this one')
  .action(runDemo);

definePersonal(withPort(program.command('personal')));

listening(program.command('serve'))
  .description('answer the API and serve the web app')
  .action(serve);

program.command('worker').description('run jobs and sweeps').action(work);

program
  .command('migrate')
  .description('bring the database up to date, as its owner')
  .option('--app-role <role>', 'give this role access to rows but not to the schema')
  .action(runMigrations);

program
  .command('keys')
  .description('manage the master key')
  .command('rotate')
  .description('rewrap every data key under NEXT_MASTER_KEY')
  .action((_options, command: Command) =>
    withContext(command, async (context) => {
      await rotateKeys(context);
      console.log('Every key is rewrapped. Make NEXT_MASTER_KEY the MASTER_KEY, and restart.');
    }),
  );

const builtIn = new Set(program.commands);
for (const feature of FEATURES) feature.commands?.(program, withContext);
for (const command of program.commands.filter((each) => !builtIn.has(each))) {
  command.option('--data <folder>', 'work on the folder of a stopped demo or personal');
  for (const subcommand of command.commands) subcommand.configureHelp({ showGlobalOptions: true });
}

await program.parseAsync().catch(halt);
