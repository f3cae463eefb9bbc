import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { SandboxPart } from '../core/part';
import type { World } from '../core/world';
import { phoneNumber, type Person } from '../people/person';
import { html, type Html } from './html';
import { dashed, numberForm, page, peopleList } from './page';
import { viewOf, type PhoneView } from './view';

const pageQuery = z.object({ phone: z.string().default('') });

function heading(view: PhoneView, phone: string | undefined, person: Person | undefined): Html {
  if (phone === undefined) {
    return html`<h1>${view.say('데모 휴대폰', 'Sandbox phone')}</h1>
      <p class="soft">
        ${view.say('인증번호 문자와 인증 요청이 여기로 와요.', 'Text messages and approval requests arrive here.')}
      </p>`;
  }
  if (!person) {
    return html`<h1>${dashed(phone)}</h1>
      <p class="soft">
        ${view.say('아직 아무도 쓰지 않는 번호예요. 앱에서 인증번호를 요청하면 여기에 보여요.', 'Nobody uses this number yet. Ask for a code in the app, and it shows here.')}
      </p>`;
  }
  return html`<h1>${view.say(`${person.name}님의 휴대폰`, `${person.name}’s phone`)}</h1>
    <p class="soft">${dashed(phone)} · ${person.birthDate}</p>`;
}

export function mountPhone(
  app: FastifyInstance,
  world: World,
  parts: readonly SandboxPart[],
): void {
  app.addHook('onRequest', async (_request, reply) => {
    // The address can hold the secret.
    reply.headers({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
  });

  app.get('/', (request, reply) => {
    const view = viewOf(request);
    const typed = pageQuery.parse(request.query).phone;
    const phone = phoneNumber.safeParse(typed).data;
    const person = phone === undefined ? undefined : world.people.byPhone(phone);
    const sections = [
      heading(view, phone, person),
      ...parts.map((part) => person && part.phoneSection?.(world, person, view)),
    ];
    const live = sections.map(
      (section, index) => html`<div id="part-${index}" data-live>${section}</div>`,
    );
    const isWrong = typed !== '' && phone === undefined;
    const body = html`${live} ${numberForm(view, isWrong ? typed : '', isWrong)}
    ${peopleList(view, world.people.fictional)}`;
    return reply.type('text/html; charset=utf-8').send(page(view, body).markup);
  });

  for (const part of parts) part.phoneActions?.(app, world);
}
