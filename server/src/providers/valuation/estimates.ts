import { day } from '@csf/contract/route';
import type { Appraisal } from '@csf/contract/valuations/schemas';
import { z } from 'zod';
import type { Context } from '../../platform/context';
import { ProviderError, readReply, sendToProvider } from '../../platform/provider-client';

const amount = z.int().min(0);
const name = z.string().max(200);
const price = z.object({ estimate: amount, low: amount, high: amount, as_of: day });
const vehicleReply = price.extend({ model: name, model_year: z.int() });
const propertyReply = price.extend({
  road_address: name,
  building_name: name,
  area_m2: z.number().positive(),
});

const refusal = z.object({ code: z.enum(['unknown_vehicle', 'unknown_building', 'not_priced']) });
export type NoEstimate = z.output<typeof refusal>['code'];

async function askEstimate<Reply>(
  context: Context,
  call: { path: string; json: object; signal: AbortSignal },
  schema: z.ZodType<Reply>,
): Promise<Reply | NoEstimate> {
  const reply = await sendToProvider(context, 'valuation', call);
  if (reply.status === 200) return readReply('valuation', reply, schema);
  if ([404, 422].includes(reply.status)) return readReply('valuation', reply, refusal).code;
  throw new ProviderError('valuation', 'refused', reply.status);
}

function figuresOf(
  reply: z.output<typeof price>,
): Omit<Appraisal, 'kind' | 'query' | 'description'> {
  return { estimate: reply.estimate, low: reply.low, high: reply.high, asOf: reply.as_of };
}

export async function estimateVehicle(
  context: Context,
  plate: string,
  signal: AbortSignal,
): Promise<Appraisal | NoEstimate> {
  const call = { path: '/v1/vehicle-estimates', json: { plate }, signal };
  const reply = await askEstimate(context, call, vehicleReply);
  if (typeof reply === 'string') return reply;
  const description = `${reply.model_year} ${reply.model}`;
  return { kind: 'vehicle', query: plate, description, ...figuresOf(reply) };
}

export async function estimateProperty(
  context: Context,
  addressId: string,
  signal: AbortSignal,
): Promise<Appraisal | NoEstimate> {
  const call = { path: '/v1/property-estimates', json: { building_code: addressId }, signal };
  const reply = await askEstimate(context, call, propertyReply);
  if (typeof reply === 'string') return reply;
  const description = `${reply.building_name} ${reply.area_m2}㎡`.trim();
  return { kind: 'property', query: reply.road_address, description, ...figuresOf(reply) };
}
