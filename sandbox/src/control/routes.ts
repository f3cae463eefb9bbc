import { DAY_MS } from '@csf/contract/time/seoul';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { fault } from '../core/faults';
import { PROVIDERS, type SandboxPart } from '../core/part';
import type { World } from '../core/world';
import { mountPeopleControl } from './people';

const clockMove = z.object({
  advanceMs: z
    .int()
    .min(0)
    .max(50 * 366 * DAY_MS),
});
const providerParams = z.object({ provider: z.enum(PROVIDERS) });

export function mountControl(
  app: FastifyInstance,
  world: World,
  parts: readonly SandboxPart[],
): void {
  app.get('/clock', () => ({ now: world.clock.now() }));

  app.post('/clock', async (request) => {
    world.clock.advance(clockMove.parse(request.body).advanceMs);
    await world.clock.settled?.();
    return { now: world.clock.now() };
  });

  app.get('/faults', () => {
    return Object.fromEntries(PROVIDERS.map((name) => [name, world.faults.modeOf(name)]));
  });

  app.put('/faults/:provider', (request) => {
    const setting = fault.parse(request.body);
    world.faults.set(providerParams.parse(request.params).provider, setting);
    return { mode: setting.mode };
  });

  mountPeopleControl(app, world, parts);
  for (const part of parts) part.control?.(app, world);
}
