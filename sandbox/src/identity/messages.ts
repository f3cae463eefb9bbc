import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { defineTable } from '../core/store';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { html, type Html } from '../phone/html';
import type { PhoneView } from '../phone/view';

export interface Message {
  text: string;
  sentAt: string;
  /** The sender's own, by which a repeat is known. */
  id?: string;
}

const KEPT_MESSAGES = 20;
const SHOWN_MESSAGES = 3;
const inboxes = defineTable<Message[]>('identity-messages');

/** Newest first. All of a person's lines share one inbox. */
export function messagesOf(world: World, person: Person): Message[] {
  return inboxes(world).get(person.phone) ?? [];
}

export function sendMessage(world: World, person: Person, text: string, id?: string): void {
  if (id && messagesOf(world, person).some((message) => message.id === id)) return;
  const message = { id, text, sentAt: world.clock.now().toISOString() };
  inboxes(world).set(person.phone, [message, ...messagesOf(world, person)].slice(0, KEPT_MESSAGES));
}

export function messagesSection(world: World, person: Person, view: PhoneView): Html {
  const messages = messagesOf(world, person).slice(0, SHOWN_MESSAGES);
  const newestCode = messages.flatMap(({ text }) => text.match(/\d{6}/) ?? [])[0];
  const bubbles = messages.map(
    ({ text, sentAt }) =>
      html`<div>
        <p class="bubble">${text}</p>
        <p class="soft">${seoulDay(sentAt)} ${seoulTime(sentAt)}</p>
      </div>`,
  );
  return html`<h2>${view.say('문자 메시지', 'Messages')}</h2>
    <div class="card" aria-live="polite">
      ${
        newestCode &&
        html`<div>
          <p class="soft">${view.say('최근 인증번호', 'Latest code')}</p>
          <p class="code">${newestCode}</p>
        </div>`
      }
      ${bubbles}
      ${messages.length === 0 && html`<p class="soft">${view.say('아직 받은 문자가 없어요.', 'No messages yet.')}</p>`}
    </div>`;
}
