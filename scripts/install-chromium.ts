import { ensureChromium } from './chromium';
import { runScript } from './run';

await runScript(ensureChromium);
