import { z } from 'zod';
import type { TestMember, TestSystem } from './client';

const inbox = z.object({ items: z.array(z.object({ text: z.string() })) });

/** What the member's phone has been texted, newest first, leaving out verification codes. */
export async function textsTo(system: TestSystem, { person }: TestMember): Promise<string[]> {
  const { items } = inbox.parse(await system.control(`GET /sms?phone=${person.phone}`));
  return items.map(({ text }) => text).filter((text) => !text.startsWith('[본인확인]'));
}
