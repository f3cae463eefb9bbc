import { type Need, type Offering, offers } from '@csf/contract/config/offering';
import type { Context, Resource } from './context';
import { AppError } from './errors';
import { hasProvider, providersOf } from './provider-settings';

export const contracted: Resource<Omit<Offering, 'hasProducts'>> = {
  open: (context) => ({
    providers: providersOf(context),
    // An agent is appointed by a verified phone number, so there is none without `identity`.
    hasAgents: context.settings.SUPPORT_AGENTS && hasProvider(context, 'identity'),
  }),
};

export function isOffered(context: Context, needs: readonly Need[] = []): boolean {
  return offers(context.use(contracted), ...needs);
}

export function requireOffered(context: Context, needs: readonly Need[] = []): void {
  const missing = needs.find((need) => !isOffered(context, [need]));
  if (missing) throw new AppError('not_offered', { need: missing });
}
