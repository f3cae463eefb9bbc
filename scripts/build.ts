// npm run build [-- server|web]
import { serverStep } from './build/server';
import { webStep } from './build/web';
import { buildWhenChanged } from './build/when-changed';
import { runScript, ScriptError } from './run';

await runScript(async ([only]) => {
  const steps = [serverStep, webStep].filter((step) => !only || step.name === only);
  if (steps.length === 0) throw new ScriptError(`Cannot build "${only}": choose server or web.`);
  for (const step of steps) await buildWhenChanged(step);
});
