import type { Offering } from '@csf/contract/config/offering';
import type { Context } from '../../platform/context';
import { contracted } from '../../platform/offered';
import { hasProducts } from '../products/service';

export async function offeringOf(context: Context): Promise<Offering> {
  return { ...context.use(contracted), hasProducts: await hasProducts(context) };
}
