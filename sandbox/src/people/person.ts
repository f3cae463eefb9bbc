import { z } from 'zod';
import { lifeChoices, type LifeChoices } from '../life/choices';
import type { DatedDeed } from '../life/deeds';
import type { Life } from '../life/life';

export const phoneNumber = z
  .string()
  .max(40)
  .transform((text) => text.normalize('NFKC').replace(/\D/g, '').replace(/^820?/, '0'))
  .pipe(z.string().regex(/^010\d{8}$/, 'Not a mobile number: 010 and eight digits'));

export const holder = z.object({ name: z.string().min(1).max(80), birthDate: z.iso.date() });
export type Holder = z.output<typeof holder>;

/** What a test or a fictional person fixes. Whatever is left out is made up. */
export const personChoices = z
  .strictObject({
    ...holder.shape,
    phone: phoneNumber,
    /** People with one seed get the same life. It defaults to the number. */
    seed: z.string().max(100),
    /** Whose name the line is in, when that is someone else. */
    subscriber: holder,
    life: lifeChoices,
    traits: z.record(z.string(), z.unknown()),
  })
  .partial();
export type PersonChoices = z.output<typeof personChoices>;

/** A named person who exists in every sandbox. Their numbers start with 010-0000. */
export interface FictionalPerson extends PersonChoices {
  name: string;
  birthDate: string;
  phone: string;
  story: { ko: string; en: string };
  /** Offered on the demo's Welcome screen. */
  inDemo?: boolean;
  isAgent?: boolean;
}

/** What is stored of a person. The life is derived from it on demand. */
export interface PersonRecord extends Holder {
  phone: string;
  /** The 88-character connecting information by which institutions know the person. */
  ci: string;
  seed: string;
  /** The day when the sandbox first saw the person. */
  since: string;
  subscriber: Holder | null;
  choices: LifeChoices;
  /** Each part's own entry, read with `readTraits`. */
  traits: Record<string, unknown>;
  /** Movements of the score that a control made, at both bureaus unless one is named. */
  scoreShifts: { day: string; points: number; bureau?: 'KCB' | 'NICE' }[];
  /** What a control had the person do, oldest first. */
  deeds?: DatedDeed[];
}

export interface Person extends PersonRecord {
  readonly life: Life;
  /** Before any of their deeds. */
  readonly chosenLife: Life;
}

/** The schema must accept `{}`, which is what a person without this entry has. */
export function readTraits<Schema extends z.ZodType>(
  person: Person,
  name: string,
  schema: Schema,
): z.output<Schema> {
  return schema.parse(person.traits[name] ?? {});
}
