import { seoulDay } from '@csf/contract/time/seoul';
import type { LinkConsent } from '@csf/contract/links/schemas';
import type { Errand } from '../../../platform/proceeding';
import { MyDataError } from '../../../providers/mydata/faults';
import { readConsent } from '../../../providers/mydata/holdings/holdings';
import { TokenSession } from '../../../providers/mydata/wire/session';
import { issueTokens, type Proof } from '../../../providers/mydata/consent/tokens';
import type { Org, Tokens } from '../../../providers/mydata/types';
import { type Survey, survey } from '../assets/survey';
import { holdForRevocation } from '../life/revocation';
import { isTokenHeld } from '../repository';
import { adoptTokens } from './adopt-tokens';

export interface Attempt {
  /** Names the tokens' revocation row until they are saved, and their grant after. */
  id: string;
  org: Org;
  proof: Proof;
}

/** Access to one business that has been proved to work, and is not yet saved. */
export interface Connection {
  id: string;
  tokens: Tokens;
  consent: LinkConsent;
  survey: Survey;
}

/**
 * Trades a proof for tokens, and reads what is held. Before they are used, the tokens go to the link
 * that is being reconnected, or else are written down for revocation, so that no failure or crash
 * from here on ends a working link or leaves access without one.
 */
export async function connectTo(
  { context, member, signal }: Omit<Errand, 'commit'>,
  { id, org, proof }: Attempt,
  linkId: string | undefined,
): Promise<Connection> {
  let tokens = await issueTokens(context, org, proof, signal);
  if (await isTokenHeld(context, { org, tokens }))
    throw new MyDataError('operator_fault', 'duplicate_token');

  async function hold(latest: Tokens): Promise<void> {
    tokens = latest;
    if (linkId && (await adoptTokens(context, member, linkId, { id, org, tokens }))) return;
    await holdForRevocation(context, context.db, id, { org, tokens, cause: 'withdrawn' });
  }

  await hold(tokens);
  const session = new TokenSession(context, {
    org,
    reason: 'user-consent',
    tokens,
    signal,
    onRefresh: hold,
  });
  const consent = await readConsent(session);
  const surveyed = await survey(session, org, {}, [], seoulDay(context.clock.now()));
  const [firstError] = surveyed.errors;
  if (firstError && surveyed.readings.every(({ state }) => state !== 'active')) throw firstError;
  return { id, tokens, consent, survey: surveyed };
}
