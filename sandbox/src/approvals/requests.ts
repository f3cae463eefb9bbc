import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { defineTable } from '../core/store';
import type { World } from '../core/world';
import type { Person } from '../people/person';
import { appSigner } from './signing';

const WAIT_MS = 5 * MINUTE_MS;
/** An answered request can be fetched for this long, and is then dropped. */
const KEPT_MS = 60 * MINUTE_MS;

export interface ConsentToSign {
  txId: string;
  title: string;
  /** The document, or its hash. */
  content: string;
  signature?: string;
}

export interface SignRequest {
  certTxId: string;
  signTxId: string;
  ci: string;
  title: string;
  consents: ConsentToSign[];
  expiresAt: number;
  answer: 'approved' | 'declined' | null;
}

const requests = defineTable<SignRequest>('approvals-requests');
const requestIdsByCi = defineTable<string[]>('approvals-inboxes');

export function findRequest(world: World, certTxId: string): SignRequest | undefined {
  return requests(world).get(certTxId);
}

/** Newest first. */
export function requestsOf(world: World, person: Person): SignRequest[] {
  const ids = requestIdsByCi(world).get(person.ci) ?? [];
  return ids.flatMap((id) => findRequest(world, id) ?? []);
}

export function statusOf(
  world: World,
  request: SignRequest,
): 'pending' | 'approved' | 'declined' | 'expired' {
  return (
    request.answer ?? (world.clock.now().getTime() < request.expiresAt ? 'pending' : 'expired')
  );
}

/** The same `signTxId` again gives the same request. */
export function openRequest(
  world: World,
  person: Person,
  asked: Pick<SignRequest, 'signTxId' | 'title' | 'consents'>,
): SignRequest {
  const now = world.clock.now().getTime();
  const earlier = requestsOf(world, person);
  const repeated = earlier.find((request) => request.signTxId === asked.signTxId);
  if (repeated) return repeated;

  const certTxId = randomUUID().replaceAll('-', '');
  const request = { ...asked, certTxId, ci: person.ci, expiresAt: now + WAIT_MS, answer: null };
  const keptIds = [certTxId];
  for (const old of earlier) {
    if (old.expiresAt + KEPT_MS > now) keptIds.push(old.certTxId);
    else requests(world).delete(old.certTxId);
  }
  requests(world).set(certTxId, request);
  requestIdsByCi(world).set(person.ci, keptIds);
  return request;
}

/** Answers every pending request of this person, or just the one named. Returns how many. */
export function answerRequests(
  world: World,
  person: Person,
  answer: 'approved' | 'declined',
  certTxId?: string,
): number {
  const pending = requestsOf(world, person)
    .filter((request) => statusOf(world, request) === 'pending')
    .filter((request) => certTxId === undefined || request.certTxId === certTxId);
  for (const request of pending) {
    const sign = answer === 'approved' ? appSigner(world, person) : undefined;
    const consents = request.consents.map((consent) => ({
      ...consent,
      signature: sign?.(consent.content),
    }));
    requests(world).set(request.certTxId, { ...request, answer, consents });
  }
  return pending.length;
}
