import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { SandboxPart } from '../core/part';
import type { World } from '../core/world';
import { type Person, personChoices, phoneNumber } from '../people/person';

const phoneParams = z.object({ phone: phoneNumber });
const personChanges = personChoices.pick({ life: true, traits: true });

export function personInPath(world: World, request: FastifyRequest): Person {
  return world.people.require(phoneParams.parse(request.params).phone);
}

export function mountPeopleControl(
  app: FastifyInstance,
  world: World,
  parts: readonly SandboxPart[],
): void {
  const schemas = parts.flatMap((part) => Object.entries(part.traits ?? {}));
  const knownTraits = z.strictObject(Object.fromEntries(schemas)).partial().optional();

  app.get('/people', () => ({ items: world.people.fictional }));

  app.post('/people', (request) => {
    const choices = personChoices.parse(request.body ?? {});
    knownTraits.parse(choices.traits);
    return world.people.create(choices);
  });

  app.get('/people/:phone', (request) => personInPath(world, request));

  app.patch('/people/:phone', (request) => {
    const person = personInPath(world, request);
    const { life, traits } = personChanges.parse(request.body);
    knownTraits.parse(traits);
    return world.people.change(person.phone, {
      choices: { ...person.choices, ...life },
      traits: { ...person.traits, ...traits },
    });
  });

  app.post('/people/:phone/lines', (request) => {
    return { phone: world.people.addLine(phoneParams.parse(request.params).phone) };
  });

  app.get('/demo', () => ({
    people: world.people.fictional
      .filter((person) => person.inDemo)
      .map(({ name, birthDate, phone, story, isAgent = false }) => ({
        name,
        birthDate,
        phone,
        story,
        isAgent,
      })),
    sample: world.people.sample(),
  }));
}
