import { z } from 'zod';
import type { SandboxPart } from '../core/part';
import { holder, phoneNumber, type Holder } from '../people/person';
import { messagesOf, messagesSection, sendMessage } from './messages';

const codeRequest = holder.extend({ phone: phoneNumber, code: z.string().regex(/^\d{6}$/) });
const textParams = z.object({ id: z.string().min(1).max(100) });
const textRequest = z.object({ phone: phoneNumber, text: z.string().min(1).max(1000) });
const smsQuery = z.object({ phone: phoneNumber });

function isSame(one: Holder, other: Holder): boolean {
  return one.name === other.name && one.birthDate === other.birthDate;
}

export const identityPart: SandboxPart = {
  provider: 'identity',

  routes(app, world) {
    app.post('/v1/codes', (request) => {
      const { code, ...claim } = codeRequest.parse(request.body);
      const person = world.people.byPhone(claim.phone) ?? world.people.create(claim);
      // A line in another's name identifies neither its user nor, as this person, its subscriber.
      if (person.subscriber !== null || !isSame(person, claim)) return { matched: false };
      sendMessage(
        world,
        person,
        `[본인확인] 인증번호 [${code}]를 입력해 주세요. 타인에게 알려 주지 마세요.`,
      );
      return { matched: true, ci: person.ci };
    });

    app.put('/v1/texts/:id', (request) => {
      const { phone, text } = textRequest.parse(request.body);
      const person = world.people.byPhone(phone);
      if (person) sendMessage(world, person, text, textParams.parse(request.params).id);
      return { accepted: true };
    });
  },

  control(app, world) {
    app.get('/sms', (request) => {
      const person = world.people.byPhone(smsQuery.parse(request.query).phone);
      return { items: person ? messagesOf(world, person) : [] };
    });
  },

  phoneSection: messagesSection,
};
