import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiRefusal } from './refusal';
import { encode, firstProblem, type Fields } from './scalars';

export function readInput<Shape>(schema: z.ZodType<Shape>, input: unknown): Shape {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new ApiRefusal('40001', firstProblem(parsed.error));
  return parsed.data;
}

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiRefusal('40002', 'Authorization');
  return token;
}

export const timestampField = z.string().regex(/^\d{1,14}$/);

export const UNCHANGED = { rsp_code: '00001', rsp_msg: '변경된 정보가 없습니다' } as const;

/** A digest and not a time, so that it follows every change even while the clock stands still. */
export function timestampOf(content: Fields): string {
  const digest = createHash('sha256').update(encode(content)).digest().readBigUInt64BE();
  return String(10n ** 13n + (digest % (9n * 10n ** 13n)));
}

/** The content with its `search_timestamp`, or "unchanged" if the caller already has it. */
export function stamped(content: Fields, callersTimestamp: string): Fields {
  const timestamp = timestampOf(content);
  return timestamp === callersTimestamp ? UNCHANGED : { search_timestamp: timestamp, ...content };
}
