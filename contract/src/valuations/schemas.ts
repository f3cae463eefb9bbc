import { z } from 'zod';
import { typed } from '../input/reading';
import { day, id, instant, pageQuery, won } from '../route';
import { readAddressQuery } from './address-query';
import { readPlate } from './plate';

/** The road-name address system's building number. */
const addressId = z
  .string()
  .regex(/^\d{25}$/, 'address_unknown')
  .max(25, 'address_unknown');

export const address = z.object({
  id: addressId,
  road: z.string(),
  lot: z.string(),
  building: z.string().nullable(),
  postcode: z.string(),
});
export type Address = z.output<typeof address>;

export const addressForm = z.object({ q: typed(readAddressQuery) });
export const addressQuery = pageQuery.extend({
  ...addressForm.shape,
  cursor: z
    .string()
    .max(4)
    .regex(/^[1-9]\d*$/)
    .transform(Number)
    .optional(),
});
export type AddressQuery = z.output<typeof addressQuery>;

export const plateForm = z.object({ plate: typed(readPlate) });

export const valuationRequest = z
  .object({ plate: plateForm.shape.plate.optional(), addressId: addressId.optional() })
  .transform(({ plate, addressId }, context) => {
    if (plate !== undefined && addressId === undefined) return { plate };
    if (addressId !== undefined && plate === undefined) return { addressId };
    context.addIssue({ code: 'custom', message: 'valuation_subject' });
    return z.NEVER;
  });
export type ValuationRequest = z.output<typeof valuationRequest>;

export const appraisal = z.object({
  kind: z.enum(['vehicle', 'property']),
  /** The plate, or the road address. */
  query: z.string(),
  /** What was valued, in the source's words: a model and year, or a building and floor area. */
  description: z.string(),
  estimate: won,
  low: won,
  high: won,
  asOf: day,
});
export type Appraisal = z.output<typeof appraisal>;

export const valuation = appraisal.extend({ id, userId: id, createdAt: instant });
export type Valuation = z.output<typeof valuation>;
