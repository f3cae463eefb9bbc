import { seoulDay } from '@csf/contract/time/seoul';
import { forecast } from '@csf/contract/upcoming/forecast';
import type { Upcoming } from '@csf/contract/upcoming/schemas';
import type { ReadCall } from '../../platform/http/call';
import { loadKnowledge } from './knowledge';

export async function readUpcoming({ context, member }: ReadCall): Promise<Upcoming> {
  const known = await loadKnowledge(context, context.db, member);
  const { projections, ...ahead } = forecast(known, seoulDay(context.clock.now()));
  return {
    ...ahead,
    accounts: projections.map(({ account }) => account),
    wantsTexts: known.wantsTexts,
  };
}
