import { setTimeout as pause } from 'node:timers/promises';
import { ApiRefusal } from '../../src/platform/http/api-client';

const POLL_MS = 200;
const PATIENCE_MS = 5 * 60_000;

/** Calls until the answer will do, as an app does through a dead server. A refusal is an error. */
export async function until<Reply>(
  call: () => Promise<Reply>,
  willDo: (reply: Reply) => boolean = () => true,
): Promise<Reply> {
  const deadline = Date.now() + PATIENCE_MS;
  let last: unknown;
  while (Date.now() < deadline) {
    try {
      const reply = await call();
      if (willDo(reply)) return reply;
      last = reply;
    } catch (error) {
      if (error instanceof ApiRefusal && error.status < 500) throw error;
      last = error;
    }
    await pause(POLL_MS);
  }
  throw new Error('The awaited answer never came', { cause: last });
}
