import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { needsSetup } from '../../features/auth/service';
import { AppError } from '../../platform/errors';
import { defineFeature } from '../../platform/feature';
import { buildApp } from '../../platform/http/app';
import { startWorker } from '../../platform/jobs/worker';
import { Shutdown } from '../shutdown';
import { lockPersonalFolder, storeIn } from './folder';
import { openPersonal } from './open';
import { performTask, task } from './tasks';

const LOOPBACK = '127.0.0.1';
/** No other process has jobs for it, and it may run all day on a battery. */
const POLL_MS = 5_000;

export async function runPersonal({ port, data }: { port: number; data: string }): Promise<void> {
  const folder = resolve(data);
  const lock = await lockPersonalFolder(folder);
  const shutdown = new Shutdown();
  const publicUrl = `http://${LOOPBACK}:${port}`;
  const setupCode = randomBytes(18).toString('hex');
  const invitation = `To make your account, open this link:\n\n  ${publicUrl}/setup?code=${setupCode}\n`;
  const invitingAgain = defineFeature({ onMemberDeleted: async () => console.log(invitation) });
  const personal = await openPersonal(storeIn(folder), shutdown, {
    publicUrl,
    setupCode,
    features: [invitingAgain],
  });
  const { context } = personal;
  const isNew = await needsSetup(context);

  const app = await buildApp(context);
  // A web page could otherwise point a name of its own at this address, and read the replies.
  const ownHosts = [LOOPBACK, 'localhost'].map((name) => new URL(`http://${name}:${port}`).host);
  app.addHook('onRequest', async ({ headers }) => {
    if (!ownHosts.includes(String(headers.host).toLowerCase())) throw new AppError('wrong_host');
  });
  await app.listen({ host: LOOPBACK, port });
  const worker = startWorker(context, POLL_MS);
  shutdown.add(() => Promise.all([app.close(), worker.stop()]));
  shutdown.runOnSignal();
  lock.answerWith((request) => performTask(personal, task.parse(request)));

  console.log(`Credit Score Finance is running on your own data, on this computer alone.

  App    ${publicUrl}
  Data   ${personal.embedded ? folder : `DATABASE_URL, with its key in ${folder}`}
${isNew ? `\n${invitation}` : ''}`);
}
