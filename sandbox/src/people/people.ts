import { createHash } from 'node:crypto';
import { addDays } from '@csf/contract/time/seoul';
import type { SandboxClock } from '../core/clock';
import { randomFrom } from '../core/random';
import { Refusal } from '../core/refusal';
import { defineTable, type Storage } from '../core/store';
import { today } from '../core/world';
import { lifeAfter } from '../life/deeds';
import { generateLife } from '../life/generate';
import type { Life } from '../life/life';
import type { FictionalPerson, Holder, Person, PersonChoices, PersonRecord } from './person';

export interface People {
  readonly fictional: readonly FictionalPerson[];
  byPhone(phone: string): Person | undefined;
  byCi(ci: string): Person | undefined;
  /** Throws a 404 refusal for a number that nobody has. */
  require(phone: string): Person;
  /** Throws a 404 refusal for a CI that nobody has. */
  requireByCi(ci: string): Person;
  /** Throws a 409 refusal for a number that is taken. */
  create(choices?: PersonChoices): Person;
  change(phone: string, changes: Partial<Pick<PersonRecord, Changeable>>): Person;
  /** Gives a person one more number, and returns it. */
  addLine(phone: string): string;
  /** Made-up details with a number that nobody has yet. Nothing is stored. */
  sample(): Holder & { phone: string };
}
type Changeable = 'choices' | 'traits' | 'scoreShifts' | 'deeds';

const SURNAMES = [...'김이박최정강조윤장임한오서신권'];
const GIVEN_NAMES = '서준 하윤 도현 지우 민재 수빈 예린 현우 다은 시우 채원 태윤'.split(' ');

const records = defineTable<PersonRecord>('people');
/** A person's first number, by their CI and by each further number. */
const aliases = defineTable<string>('people-aliases');

function ciOf(phone: string): string {
  return createHash('sha512').update(`sandbox person ${phone}`).digest('base64');
}

function holderFrom(seed: string): Holder {
  const random = randomFrom(seed, 'holder');
  return {
    name: random.pick(SURNAMES) + random.pick(GIVEN_NAMES),
    birthDate: addDays('1975-01-01', random.int(0, 8000)),
  };
}

export function createPeople(
  storage: Storage,
  clock: SandboxClock,
  fictional: readonly FictionalPerson[],
): People {
  const fictionalByPhone = new Map(fictional.map((person) => [person.phone, person]));
  if (fictionalByPhone.size < fictional.length) {
    throw new Error('Two fictional people have the same number');
  }
  const fictionalPhoneByCi = new Map(fictional.map(({ phone }) => [ciOf(phone), phone]));
  // A number seeds a life, so every new sandbox makes the same people in the same order.
  const numbers = randomFrom('numbers');

  function withLife(record: PersonRecord): Person {
    let chosen: Life | undefined;
    let life: Life | undefined;
    return {
      ...record,
      get chosenLife() {
        chosen ??= generateLife(record, today({ clock }));
        return chosen;
      },
      get life() {
        life ??= lifeAfter(this.chosenLife, record.deeds ?? []);
        return life;
      },
    };
  }

  function store(phone: string, choices: PersonChoices): PersonRecord {
    const seed = choices.seed ?? phone;
    const madeUp = holderFrom(seed);
    const record: PersonRecord = {
      phone,
      ci: ciOf(phone),
      name: choices.name ?? madeUp.name,
      birthDate: choices.birthDate ?? madeUp.birthDate,
      seed,
      since: today({ clock }),
      subscriber: choices.subscriber ?? null,
      choices: choices.life ?? {},
      traits: choices.traits ?? {},
      scoreShifts: [],
    };
    aliases(storage).set(record.ci, phone);
    records(storage).set(phone, record);
    return record;
  }

  function findRecord(phone: string): PersonRecord | undefined {
    const stored = records(storage).get(aliases(storage).get(phone) ?? phone);
    const named = fictionalByPhone.get(phone);
    return stored ?? (named && store(phone, named));
  }

  function requireRecord(phone: string): PersonRecord {
    const record = findRecord(phone);
    if (!record) throw new Refusal(404, 'unknown_person', 'Nobody has this number');
    return record;
  }

  /** From 010-0100-0000 to 010-0999-9999, clear of the fictional people's numbers. */
  function unusedPhone(): string {
    for (;;) {
      const phone = `0100${numbers.int(1_000_000, 9_999_999)}`;
      if (!findRecord(phone)) return phone;
    }
  }

  function byPhone(phone: string): Person | undefined {
    const record = findRecord(phone);
    return record && withLife(record);
  }

  function byCi(ci: string): Person | undefined {
    const phone = aliases(storage).get(ci) ?? fictionalPhoneByCi.get(ci);
    const person = phone === undefined ? undefined : byPhone(phone);
    return person?.ci === ci ? person : undefined;
  }

  return {
    fictional,
    byPhone,
    byCi,
    requireByCi(ci) {
      const person = byCi(ci);
      if (!person) throw new Refusal(404, 'unknown_person', 'No file has this CI');
      return person;
    },
    require: (phone) => withLife(requireRecord(phone)),
    create(choices = {}) {
      const phone = choices.phone ?? unusedPhone();
      if (findRecord(phone)) throw new Refusal(409, 'phone_taken', 'Someone has this number');
      return withLife(store(phone, choices));
    },
    change(phone, changes) {
      const record = { ...requireRecord(phone), ...changes };
      records(storage).set(record.phone, record);
      return withLife(record);
    },
    addLine(phone) {
      const line = unusedPhone();
      aliases(storage).set(line, requireRecord(phone).phone);
      return line;
    },
    sample() {
      const phone = unusedPhone();
      return { ...holderFrom(phone), phone };
    },
  };
}
