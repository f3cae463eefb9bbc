import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';
import type { FictionalPerson, Person } from '../people/person';
import type { Html } from '../phone/html';
import type { PhoneView } from '../phone/view';
import type { World } from './world';

export const PROVIDERS = [
  'identity',
  'bureau',
  'records',
  'mydata',
  'lenders',
  'valuation',
] as const;
export type ProviderName = (typeof PROVIDERS)[number];

type Mount = (app: FastifyInstance, world: World) => void;

/**
 * One outside party, or a piece of one. Handlers parse their input with zod, and a `ZodError` or a
 * `Refusal` that they throw is answered as `{code, message}`.
 */
export interface SandboxPart {
  provider: ProviderName;
  /** Mounted under `/<provider>`, behind its fault switch. */
  routes?: Mount;
  /** Mounted under `/control`, behind the secret. */
  control?: Mount;
  /** Mounted under `/phone`, behind the secret: what the forms of `phoneSection` post to. */
  phoneActions?: Mount;
  /** A section of a person's phone page, or null when there is nothing to show. */
  phoneSection?: (world: World, person: Person, view: PhoneView) => Html | null;
  /** The schemas of the entries of `person.traits` that this part reads with `readTraits`. */
  traits?: Record<string, z.ZodType>;
  people?: readonly FictionalPerson[];
}
