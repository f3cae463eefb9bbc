import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../core/refusal';
import { defineTable } from '../core/store';
import { browserOrigin, type World } from '../core/world';
import { institutionName } from '../life/institutions';
import { html, type Html } from '../phone/html';
import { STYLE } from '../phone/style';
import { viewOf, type PhoneView } from '../phone/view';
import { termsOf, type OfferedTerms } from './offer-reference';

const handOffRequest = z.object({ offer_reference: z.string().max(1000) });
const ticketParams = z.object({ ticket: z.string().max(100) });

const tickets = defineTable<OfferedTerms>('lender-hand-offs');

function hasExpired(world: World, terms: OfferedTerms): boolean {
  return world.clock.now() >= new Date(terms.expires_at);
}

function offerCard({ say }: PhoneView, terms: OfferedTerms): Html {
  const rate = terms.rate.toFixed(2);
  const limit = terms.limit.toLocaleString('en');
  return html`<h1>${institutionName(terms.lender)}</h1>
    <section class="card">
      <p>${terms.product}</p>
      <p class="code">${rate}%</p>
      <p>${say(`한도 ${limit}원`, `Up to ₩${limit}`)}</p>
      <p>${say(`기간 ${terms.term_months}개월`, `Over ${terms.term_months} months`)}</p>
      <p class="soft">
        ${say(
          '실제 서비스에서는 여기서 금융사의 신청 절차가 이어져요. 데모에서는 대출이 실행되지 않아요.',
          "The lender's own application would go on from here. No loan is made in the demo.",
        )}
      </p>
    </section>`;
}

function applicationPage(view: PhoneView, terms: OfferedTerms | null): Html {
  const gone = view.say(
    '유효 기간이 지났거나 없는 조건이에요',
    'This offer is no longer available',
  );
  return html`<!doctype html>
    <html lang="${view.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${view.say('대출 신청', 'Loan application')}</title>
        ${STYLE}
      </head>
      <body>
        <main>
          <p><span class="badge">${view.say('데모 데이터', 'Demo data')}</span></p>
          ${terms ? offerCard(view, terms) : html`<h1>${gone}</h1>`}
        </main>
      </body>
    </html>`;
}

export function mountHandOff(app: FastifyInstance, world: World): void {
  app.post('/v1/lenders/:id/hand-offs', (request) => {
    const { offer_reference } = handOffRequest.parse(request.body);
    const terms = termsOf(offer_reference);
    if (hasExpired(world, terms)) throw new Refusal(410, 'offer_expired', 'The offer has expired');
    const ticket = randomUUID();
    tickets(world).set(ticket, terms);
    return { url: `${browserOrigin(world, request)}/lenders/apply/${ticket}` };
  });

  app.get('/apply/:ticket', (request, reply) => {
    const terms = tickets(world).get(ticketParams.parse(request.params).ticket);
    const open = terms && !hasExpired(world, terms) ? terms : null;
    const page = applicationPage(viewOf(request), open);
    return reply
      .code(open ? 200 : 410)
      .type('text/html; charset=utf-8')
      .send(page.markup);
  });
}
