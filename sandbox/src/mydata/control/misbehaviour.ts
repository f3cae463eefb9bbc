import { once } from 'node:events';
import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Call } from '../apis/call';
import type { Network } from '../network';
import type { Organisation } from '../organisations';
import { holderKey, misbehaviours } from '../tables';
import { OAuthRefusal, ApiRefusal } from '../wire/refusal';
import { encode, type Fields } from '../wire/scalars';

export const misbehaviour = z.object({
  /** An `rsp_code`, or a way of going wrong. */
  reply: z.union([
    z.string().regex(/^[45]\d{4}$/),
    z.enum(['loop', 'empty', 'endless_pages', 'malformed', 'oversized', 'endless', 'hang']),
  ]),
  /** Part of the path. The OAuth calls match only when this names them. */
  path: z.string().default(''),
  asset: z.string().optional(),
  /** How many matching calls pass unharmed first. */
  after: z.int().min(0).default(0),
  /** How many calls go wrong; all of them when absent. */
  times: z.int().min(1).optional(),
});
export type Misbehaviour = z.output<typeof misbehaviour>;

const OVERSIZED_BYTES = 6 * 1024 * 1024;

function nextReply(
  network: Network,
  key: string,
  matches: (rule: Misbehaviour) => boolean,
): string | undefined {
  const rules = misbehaviours(network.world).get(key) ?? [];
  const rule = rules.find((it) => it.times !== 0 && matches(it));
  if (!rule) return undefined;
  const isSpared = rule.after > 0;
  if (isSpared) rule.after -= 1;
  else if (rule.times !== undefined) rule.times -= 1;
  misbehaviours(network.world).set(key, rules);
  return isSpared ? undefined : rule.reply;
}

/** Says nothing until the caller gives up. */
async function hang(request: FastifyRequest): Promise<never> {
  if (!request.socket.destroyed) await once(request.socket, 'close');
  throw new ApiRefusal('50003');
}

function* endlessJson(): Generator<string> {
  yield '{"rsp_code":"00000","rsp_msg":"';
  for (;;) yield 'x'.repeat(16_384);
}

function withoutRows(fields: Fields): Fields {
  const name = Object.keys(fields).find((key) => key.endsWith('_list')) ?? '';
  return { ...fields, [name]: [], [name.replace('_list', '_cnt')]: 0 };
}

/** The faulty reply that a control has ordered for this call, if any. */
export function misbehave(
  call: Call,
  request: FastifyRequest,
  reply: FastifyReply,
  answer: (call: Call) => Fields,
): string | FastifyReply | Promise<never> | undefined {
  const kind = nextReply(
    call.network,
    holderKey(call.grant.ci, call.organisation.institutionId),
    (rule) => call.path.includes(rule.path) && (!rule.asset || rule.asset === call.asset),
  );
  const cursor = call.input.next_page ?? `${call.now}-0`;
  switch (kind) {
    case undefined:
      return undefined;
    case 'hang':
      return hang(request);
    case 'malformed':
      return '{"rsp_code":"00000","rsp_msg":"성공","trans_list":[{"trans_dtime":';
    case 'oversized':
      return encode({ ...answer(call), padding: 'x'.repeat(OVERSIZED_BYTES) });
    case 'endless':
      return reply.send(Readable.from(endlessJson()));
    case 'loop':
      return encode({ ...answer(call), next_page: cursor });
    case 'empty':
      return encode({ ...withoutRows(answer(call)), next_page: cursor.replace('-', '-0') });
    case 'endless_pages': {
      const offset = Number(cursor.split('-')[1]) + 1;
      return encode({ ...withoutRows(answer(call)), next_page: `${call.now}-${offset}` });
    }
    default:
      throw new ApiRefusal(kind);
  }
}

/** OAuth calls can hang; any other ordered fault makes them unavailable. */
export async function misbehaveAtOAuth(
  network: Network,
  request: FastifyRequest,
  organisation: Organisation,
  ci: string,
): Promise<void> {
  const kind = nextReply(
    network,
    holderKey(ci, organisation.institutionId),
    (rule) => rule.path !== '' && request.url.endsWith(rule.path),
  );
  if (kind === 'hang') await hang(request);
  if (kind) throw new OAuthRefusal('temporarily_unavailable', 'try again later', 503);
}
