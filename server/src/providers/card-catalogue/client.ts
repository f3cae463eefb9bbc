import { CATEGORIES } from '@csf/contract/cards/categories';
import { findInstitutionByName } from '@csf/contract/institutions/directory';
import type { CatalogueCard } from '@csf/contract/recommend/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Context, Resource } from '../../platform/context';
import { askProvider } from '../../platform/provider-client';

/** Issuers change their cards a few times a year. */
const KEPT_MS = 60 * MINUTE_MS;

const percent = z.number().min(0).max(100);
const won = z.int().min(0);

const listedCard = z.object({
  code: z.string().min(1).max(100),
  issuer: z.string().min(1).max(100),
  name: z.string().min(1).max(200),
  type: z.enum(['credit', 'check']),
  annual_fee: won,
  monthly_cap: won.nullable(),
  base_rate: percent,
  benefits: z.record(z.string(), percent),
});

const catalogue = z.object({ cards: z.array(listedCard).min(1) });

function toCard(listed: z.output<typeof listedCard>): CatalogueCard {
  const categoryRates: CatalogueCard['categoryRates'] = {};
  // A benefit outside our categories matches no spending, so it is left out.
  for (const category of CATEGORIES) categoryRates[category] = listed.benefits[category];
  return {
    id: listed.code,
    institutionId: findInstitutionByName(listed.issuer)?.id ?? null,
    institutionName: listed.issuer,
    name: listed.name,
    kind: listed.type === 'check' ? 'debit' : 'credit',
    annualFee: listed.annual_fee,
    monthlyCap: listed.monthly_cap,
    baseRate: listed.base_rate,
    categoryRates,
  };
}

const lastReply: Resource<{ cards: CatalogueCard[]; keptUntil: number }> = {
  open: () => ({ cards: [], keptUntil: 0 }),
};

/** The request says nothing about the member: their spending never leaves the server. */
export async function fetchCardCatalogue(
  context: Context,
  signal: AbortSignal,
): Promise<CatalogueCard[]> {
  const kept = context.use(lastReply);
  const now = context.clock.now().getTime();
  if (now >= kept.keptUntil) {
    const reply = await askProvider(context, 'lenders', { path: '/v1/cards', signal }, catalogue);
    kept.cards = reply.cards.map(toCard);
    kept.keptUntil = now + KEPT_MS;
  }
  return kept.cards;
}
