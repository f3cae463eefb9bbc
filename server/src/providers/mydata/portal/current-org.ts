import type { Context } from '../../../platform/context';
import { orgsOf } from './directory';
import { MyDataError } from '../faults';
import { reportFault } from '../refusals';
import type { Org } from '../types';

/** The portal may know a newer address. While it cannot be asked, the stored one serves. */
export async function currentOrg(context: Context, known: Org): Promise<Org> {
  try {
    const listed = await orgsOf(context, known.institutionId);
    return listed.find(({ code }) => code === known.code) ?? known;
  } catch (error) {
    if (!(error instanceof MyDataError)) throw error;
    reportFault(context, error);
    return known;
  }
}
