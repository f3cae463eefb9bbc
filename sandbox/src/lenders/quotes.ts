import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import { today, type World } from '../core/world';
import { borrowerOf } from './borrower';
import { conductOf } from './conduct';
import { referenceOf } from './offer-reference';
import { PANEL } from './panel';
import { application, decide } from './pricing';

const lenderParams = z.object({ id: z.string().max(100) });

export function mountQuotes(app: FastifyInstance, world: World): void {
  app.get('/v1/lenders', () => ({
    lenders: PANEL.map(({ id, name, kind }) => ({ id, name, kind })),
  }));

  app.post('/v1/lenders/:id/quotes', async (request, reply) => {
    const { id } = lenderParams.parse(request.params);
    const asked = application.parse(request.body);
    const lender = PANEL.find((entry) => entry.id === id);
    if (!lender) throw new Refusal(404, 'unknown_lender', 'No lender has this id');
    const person = world.people.requireByCi(asked.ci);

    const conduct = conductOf(lender, person, today(world));
    if (conduct.mode === 'down') throw new Refusal(503, 'unavailable', 'Closed for maintenance');
    if (conduct.mode === 'garbled') return { decision: 'approved', offer: 'see attachment' };
    if (conduct.mode === 'silent') return once(reply.raw, 'close');
    await delay(conduct.delayMs, undefined, { ref: false });

    const outcome = decide(lender, borrowerOf(world, person), asked);
    if (outcome.decision === 'declined') return outcome;
    const terms = {
      product: outcome.product,
      rate: conduct.rate ?? outcome.rate,
      limit: outcome.limit,
      term_months: asked.term_months,
      repayment: lender.repayment,
      expires_at: new Date(world.clock.now().getTime() + conduct.validForMs).toISOString(),
    };
    const reference = referenceOf({ lender: lender.id, ...terms });
    return { decision: 'approved', offer: { reference, ...terms } };
  });
}
