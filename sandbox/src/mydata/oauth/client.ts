import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Network } from '../network';
import { OPERATOR } from '../operator';
import { findOrganisation, type Organisation } from '../organisations';
import { OAuthRefusal } from '../wire/refusal';
import { firstProblem } from '../wire/scalars';

export function readOAuth<Shape>(schema: z.ZodType<Shape>, input: unknown): Shape {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new OAuthRefusal('invalid_request', firstProblem(parsed.error));
  return parsed.data;
}

const credentials = z.object({ client_id: z.string(), client_secret: z.string() });

/** What every form post must bring: a fresh transaction id and the operator's credentials. */
export function authenticateClient(network: Network, request: FastifyRequest): void {
  if (!request.headers['content-type']?.startsWith('application/x-www-form-urlencoded')) {
    throw new OAuthRefusal('invalid_request', 'Content-Type');
  }
  if (!network.transactionIds.accept(request)) {
    throw new OAuthRefusal('invalid_request', 'x-api-tran-id');
  }
  const given = readOAuth(credentials, request.body);
  if (given.client_id !== OPERATOR.clientId || given.client_secret !== OPERATOR.clientSecret) {
    throw new OAuthRefusal('invalid_client', 'unknown client_id or client_secret');
  }
}

export function addressedOrganisation(input: unknown): Organisation {
  const organisation = findOrganisation(
    readOAuth(z.object({ org_code: z.string() }), input).org_code,
  );
  if (!organisation) throw new OAuthRefusal('invalid_request', 'org_code');
  return organisation;
}
