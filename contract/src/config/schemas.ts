import { z } from 'zod';
import { bureauName } from '../credit/schemas';
import { type Offering, PROVIDERS } from './offering';

const inBothLanguages = z.object({ ko: z.string(), en: z.string() });

/** What the sandbox offers a visitor. Only `demo` has it. */
export const demoGuide = z.object({
  /** Fictional people with an account. Entering as one is an ordinary sign-in from a known device. */
  people: z.array(
    z.object({
      name: z.string(),
      story: inBothLanguages,
      email: z.string(),
      password: z.string(),
      deviceToken: z.string(),
    }),
  ),
  /** Details that the sandbox has not seen yet, for trying identity verification. */
  sample: z.object({ name: z.string(), birthDate: z.string(), phone: z.string() }),
  /** The sandbox's phone page. Add `?phone=` and a number to open that person's messages. */
  phonePageUrl: z.string(),
});
export type DemoGuide = z.output<typeof demoGuide>;

export const offering = z.object({
  providers: z.array(z.enum(PROVIDERS)),
  hasAgents: z.boolean(),
  hasProducts: z.boolean(),
}) satisfies z.ZodType<Offering>;

export const config = offering.extend({
  /** True until the one account of a server without `identity` has been made. */
  needsSetup: z.boolean(),
  /** True when figures come from a sandbox; every screen then says so. */
  demoData: z.boolean(),
  demo: demoGuide.nullable(),
  bureau: bureauName,
  operator: z.object({ name: z.string(), contact: z.string() }),
});
export type Config = z.output<typeof config>;

export const legalDocument = z.object({ text: z.string() });
