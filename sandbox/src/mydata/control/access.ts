import { addDays } from '@csf/contract/time/seoul';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../core/refusal';
import type { Network } from '../network';
import { abandon, agree, everything, findVisit } from '../oauth/sign-in';
import { LONGEST_YEARS } from '../oauth/terms';
import { findOrganisation } from '../organisations';
import { grants, misbehaviours, pageSizes, type Grant } from '../tables';
import { holderChoice, readHolder } from './holder';
import { misbehaviour } from './misbehaviour';

const anywhere = holderChoice.partial({ institutionId: true });
const grantChoice = anywhere.extend({ industry: z.string().optional() });

const signInChoices = z.object({
  url: z.string(),
  error: z.enum(['access_denied', 'unauthorized_user', 'server_error']).optional(),
  years: z.int().min(1).max(LONGEST_YEARS).optional(),
  scheduled: z.boolean().optional(),
  details: z.boolean().optional(),
  assets: z.array(z.string()).optional(),
});

function grantsOf(network: Network, input: unknown): Grant[] {
  const { phone, institutionId, industry } = grantChoice.parse(input);
  const { ci } = network.world.people.require(phone);
  return [...grants(network.world).values()].filter((grant) => {
    const organisation = findOrganisation(grant.orgCode);
    const isThere = !institutionId || organisation?.institutionId === institutionId;
    return grant.ci === ci && isThere && (!industry || organisation?.industry === industry);
  });
}

function changeGrants(network: Network, input: unknown, change: (grant: Grant) => Grant): object {
  const chosen = grantsOf(network, input);
  for (const grant of chosen) grants(network.world).set(grant.accessToken, change(grant));
  return { changed: chosen.length };
}

export function mountAccessControl(app: FastifyInstance, network: Network): void {
  const { world } = network;

  app.get('/mydata/tokens', (request) => ({
    items: grantsOf(network, request.query)
      .filter((grant) => Math.max(grant.refreshExpiresAt, grant.accessExpiresAt) > network.now())
      .map(({ orgCode, accessToken, refreshToken, terms }) => {
        const { institutionId, industry } = findOrganisation(orgCode) ?? {};
        return { institutionId, industry, orgCode, accessToken, refreshToken, terms };
      }),
  }));

  app.get('/mydata/calls', (request) => {
    const { phone, institutionId } = anywhere.parse(request.query);
    return { items: network.calls.of(world.people.require(phone).ci, institutionId) };
  });

  app.post('/mydata/end-consent', ({ body }) => {
    const endsOn = addDays(network.today(), -1);
    return changeGrants(network, body, (grant) => ({
      ...grant,
      terms: { ...grant.terms, endsOn },
    }));
  });

  app.post('/mydata/expire-tokens', ({ body }) => {
    const { refreshToo } = z.object({ refreshToo: z.boolean().default(false) }).parse(body);
    return changeGrants(network, body, (grant) => ({
      ...grant,
      accessExpiresAt: 0,
      refreshExpiresAt: refreshToo ? 0 : grant.refreshExpiresAt,
    }));
  });

  app.put('/mydata/page-size', ({ body }) => {
    const { size } = z.object({ size: z.int().min(1).max(500) }).parse(body);
    pageSizes(world).set(readHolder(network, body).key, size);
    return { size };
  });

  app.put('/mydata/replies', ({ body }) => {
    const { rules } = z.object({ rules: z.array(misbehaviour) }).parse(body);
    misbehaviours(world).set(readHolder(network, body).key, rules);
    return { rules };
  });

  app.post('/mydata/sign-in', ({ body }) => {
    const { url, error, ...choices } = signInChoices.parse(body);
    const visit = findVisit(network, url.split('/').at(-1) ?? '');
    if (!visit) throw new Refusal(404, 'unknown_sign_in', 'That sign-in is finished or unknown');
    const location = error
      ? abandon(network, visit, error)
      : agree(network, visit, { ...everything(visit), ...choices });
    return { location, ...Object.fromEntries(new URL(location).searchParams) };
  });
}
