import { z } from 'zod';
import type { Need } from './config/offering';
import type { ConsentType } from './consents/schemas';
import type { ErrorCode } from './errors';

/**
 * Who may call a route. Each level includes the ones before it, and `member` adds the required
 * consents. `agent` asks for the staff flag instead of consents.
 */
export type Access = 'public' | 'signed_in' | 'verified' | 'member' | 'agent';

export interface RouteSpec {
  summary: string;
  access: Access;
  /** An optional consent that this route needs on top of its access level. */
  consent?: ConsentType;
  /** Without any of these the route is refused with `not_offered`. */
  needs?: readonly Need[];
  /** Its body holds files, each as a `file` in base64, of up to `maxBytes` together. */
  upload?: { maxBytes: number; tooLarge: ErrorCode };
  /** Its reply is `fileReply`: the bytes of a file, and not JSON. */
  download?: { type: string; name: string };
  /** A public route that names a session by a token. Its handler counts the request. */
  limitsItself?: boolean;
  /** Its reply tells of the present, so an `Idempotency-Key` repeats it for 30 seconds, not a day. */
  perishable?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** A route's key is its method and path, so a client needs only the table's types, not its code. */
export type RouteTable = Record<`${Method} /${string}`, RouteSpec>;

export const id = z.uuid();
export const idParams = z.object({ id });
/** A Seoul calendar day, `YYYY-MM-DD`. */
export const day = z.iso.date();
/** A Seoul calendar month, `YYYY-MM`. */
export const month = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const instant = z.iso.datetime();
export const won = z.int();
export const fileReply = z.custom<Uint8Array>((value) => value instanceof Uint8Array);
export const done = z.object({ ok: z.literal(true) });

export const pageQuery = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number<number>().int().min(1).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
