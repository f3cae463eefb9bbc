// npm test [-- --all]: the checks, side by side. Each prints its output whole when it ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { ROOT } from './paths';
import { runScript, ScriptError } from './run';
import { SIDE_BY_SIDE } from './side-by-side';

interface Outcome {
  script: string;
  hasPassed: boolean;
  seconds: number;
}

// The longest starts first. Those with many workers come last, so that no core idles at the end.
const USUAL = ['test:journeys', 'lint', 'types', 'test:node', 'test:screens'];
const ALL = [
  'test:journeys',
  'lint',
  'types',
  'test:package',
  'test:native',
  'test:postgres',
  'test:screens',
  'test:node -- --mode beside-postgres',
];
const NEED_NO_BUILD = ['lint', 'types', 'test:screens'];

function describe({ script, hasPassed, seconds }: Outcome): string {
  return `${hasPassed ? 'passed' : 'FAILED'} ${String(seconds).padStart(5)} s  ${script}`;
}

const secondsSince = (start: number): number => Math.round((performance.now() - start) / 1000);

async function check(script: string): Promise<Outcome> {
  console.log(`started         ${script}`);
  const start = performance.now();
  const child = spawn(`npm run --silent ${script} 2>&1`, {
    cwd: ROOT,
    shell: true,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [output] = await Promise.all([child.stdout.toArray(), once(child, 'exit')]);
  const outcome = { script, hasPassed: child.exitCode === 0, seconds: secondsSince(start) };
  console.log(`${Buffer.concat(output)}${describe(outcome)}`);
  return outcome;
}

await runScript(async (args) => {
  const { all } = parseArgs({ args, options: { all: { type: 'boolean' } } }).values;
  const start = performance.now();
  const building = check('build');
  const checkOnceBuilt = async (script: string): Promise<Outcome[]> =>
    NEED_NO_BUILD.includes(script) || (await building).hasPassed ? [await check(script)] : [];
  const limit = pLimit(SIDE_BY_SIDE);
  const checked = await Promise.all((all ? ALL : USUAL).map((it) => limit(checkOnceBuilt, it)));

  const outcomes = [await building, ...checked.flat()];
  console.log(`\n${outcomes.map(describe).join('\n')}\n${secondsSince(start)} s in all`);
  const failed = outcomes.filter(({ hasPassed }) => !hasPassed).map(({ script }) => script);
  if (failed.length > 0) throw new ScriptError(`Failed: ${failed.join(', ')}`);
});
