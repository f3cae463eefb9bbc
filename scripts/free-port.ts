import { randomInt } from 'node:crypto';
import { createServer, type Server } from 'node:net';

/** Below the range that systems hand to outgoing connections. */
const LOWEST = 12_000;
const BLOCKS = 6_000;
/** Two ports to use, and a third that tells other callers that they are taken. */
const BLOCK_SIZE = 3;

function listenOn(port: number): Promise<Server | null> {
  return new Promise((resolve) => {
    const server = createServer((socket) => socket.destroy());
    server.once('error', () => resolve(null));
    server.listen(port, '127.0.0.1', () => resolve(server.unref()));
  });
}

async function isFree(port: number): Promise<boolean> {
  const server = await listenOn(port);
  server?.close();
  return server !== null;
}

/**
 * A free loopback port whose next one up, where `demo` puts the sandbox, is free too. No other
 * caller gets them while this process lives, however long its server takes to start or restart.
 */
export async function freePort(): Promise<number> {
  for (let attempt = 0; attempt < 100; attempt += 1) {
    const port = LOWEST + BLOCK_SIZE * randomInt(BLOCKS);
    if ((await listenOn(port + 2)) && (await isFree(port)) && (await isFree(port + 1))) return port;
  }
  throw new Error('No free port on 127.0.0.1.');
}
