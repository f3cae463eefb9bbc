// npm run phone [-- --port 3000 --data DIR --address IP]
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { expo } from './expo';
import { CLI } from './paths';
import { runScript, ScriptError, stopProcess } from './run';
import { becomesReady } from './server-process';

const HOME_NETWORK = '192.168.';

function localNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter((entry) => entry.family === 'IPv4' && !entry.internal)
    .map((entry) => entry.address);
  // A VPN or a container bridge often comes first in the list, and a phone reaches neither.
  const address = addresses.find((each) => each.startsWith(HOME_NETWORK)) ?? addresses[0];
  if (!address)
    throw new ScriptError('This computer is on no network. Join the Wi-Fi of the phone.');
  return address;
}

await runScript(async (args) => {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: '3000' },
      data: { type: 'string' },
      address: { type: 'string' },
    },
  });
  const address = values.address ?? localNetworkAddress();
  const isLoopback = address.startsWith('127.');
  const apiUrl = `http://${address}:${values.port}`;
  const reach = isLoopback ? 'only this computer' : 'everyone on your local network';
  console.log(`The demo will be at ${apiUrl}, where ${reach} can reach it.`);

  const demoArgs = ['demo', '--port', values.port, '--public-host', address];
  demoArgs.push('--host', isLoopback ? address : '0.0.0.0');
  if (values.data) demoArgs.push('--data', values.data);
  const demo = spawn(process.execPath, [CLI, ...demoArgs], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  try {
    const healthUrl = `http://${isLoopback ? address : '127.0.0.1'}:${values.port}/health`;
    if (!(await becomesReady(demo, healthUrl))) throw new ScriptError('The demo did not start.');
    // Without --clear, Metro would keep the address of an earlier run.
    await expo(['start', '--go', '--clear'], {
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
    });
  } finally {
    await stopProcess(demo);
  }
});
