import type { BureauName } from '@csf/contract/credit/schemas';
import { disclosuresOf } from '@csf/contract/raise/disclosure';
import { RAISE_ITEMS, type RaiseItem } from '@csf/contract/raise/items';
import {
  finalStatusOf,
  isRequestOpen,
  OUTCOME_STATUS,
  type Outcome,
} from '@csf/contract/raise/outcomes';
import { startingProgress } from '@csf/contract/raise/progress';
import type {
  BureauResult,
  ItemProgress,
  ItemStanding,
  RaiseOverview,
  RaiseRequest,
} from '@csf/contract/raise/schemas';
import type { FakeClient } from './fake-client';
import { NOW } from './fixtures';

export function aStanding(item: RaiseItem, changes: Partial<ItemStanding> = {}): ItemStanding {
  const neverSent = { state: 'never_sent', canHelp: true, lastOutcome: null } as const;
  return { item, ...neverSent, bonusPoints: 0, countedUntil: null, retryOn: null, ...changes };
}

export function anOverview(changes: Partial<RaiseOverview> = {}): RaiseOverview {
  const overview: Omit<RaiseOverview, 'bureaus'> = {
    bureau: 'KCB',
    situation: 'usual',
    items: RAISE_ITEMS.map((item) => aStanding(item)),
    openRequestId: null,
    hasHistory: false,
    pointsInForce: 0,
    renewal: null,
    plan: [{ kind: 'next_grade', grade: 3, points: 20 }],
    hasLoan: false,
    ...changes,
  };
  const { bureau, items, openRequestId, pointsInForce } = overview;
  return {
    ...overview,
    bureaus: [
      { bureau, items, openRequestId, pointsInForce },
      ...(changes.bureaus?.slice(1) ?? []),
    ],
  };
}

export function anItem(item: RaiseItem, changes: Partial<ItemProgress> = {}): ItemProgress {
  return { ...startingProgress(item), ...changes };
}

export function anEndedItem(
  item: RaiseItem,
  outcome: Outcome,
  changes: Partial<ItemProgress> = {},
): ItemProgress {
  return anItem(item, { status: OUTCOME_STATUS[outcome], outcome, finishedAt: NOW, ...changes });
}

export function aCountedItem(item: RaiseItem, changes: Partial<ItemProgress> = {}): ItemProgress {
  const term = { countedUntil: '2027-07-05', retryOn: '2027-06-22', bonus: 'in_force' } as const;
  return anEndedItem(item, 'counted', {
    monthsFound: 36,
    points: 5,
    bonusPoints: 5,
    ...term,
    ...changes,
  });
}

export function anOpenRaise(
  progress: ItemProgress[],
  changes: Partial<RaiseRequest> = {},
): RaiseRequest {
  const request: Omit<RaiseRequest, 'bureaus'> = {
    id: 'raise-1',
    userId: 'member-1',
    items: progress.map(({ item }) => item),
    status: 'submitted',
    pointsGained: null,
    automatic: false,
    consent: {
      approvalId: 'approval-1',
      bureau: 'KCB',
      bureaus: ['KCB'],
      method: 'app',
      at: NOW,
      validUntil: '2027-02-05T03:00:00.000Z',
      disclosures: disclosuresOf(progress.map(({ item }) => item)),
    },
    progress,
    scoreMove: null,
    createdAt: NOW,
    finishedAt: null,
    ...changes,
  };
  return { ...request, bureaus: [resultOf(request, 'KCB')] };
}

function resultOf(request: Omit<BureauResult, 'bureau'>, bureau: BureauName): BureauResult {
  const { status, pointsGained, progress, scoreMove, finishedAt } = request;
  return { bureau, status, pointsGained, progress, scoreMove, finishedAt };
}

export function atBothBureaus(kcb: RaiseRequest, nice: RaiseRequest): RaiseRequest {
  const consent: RaiseRequest['consent'] = { ...kcb.consent, bureaus: ['KCB', 'NICE'] };
  return { ...kcb, consent, bureaus: [resultOf(kcb, 'KCB'), resultOf(nice, 'NICE')] };
}

/** A request that has ended this way, for a member whose score was 812. */
export function anEndedRaise(
  progress: ItemProgress[],
  changes: Partial<RaiseRequest> = {},
): RaiseRequest {
  const status = finalStatusOf(progress.map((item) => item.status));
  const pointsGained = progress.reduce((total, { points }) => total + points, 0);
  const scoreMove = {
    before: { score: 812, grade: 4 },
    after: { score: 812 + pointsGained, grade: 4 },
    otherChange: 0,
  };
  const result = status === 'applied' && { pointsGained, scoreMove };
  return anOpenRaise(progress, { status, finishedAt: NOW, ...result, ...changes });
}

function advanced(request: RaiseRequest): RaiseRequest {
  if (request.status === 'processing') {
    return anEndedRaise(
      request.items.map((item) => aCountedItem(item)),
      { id: request.id },
    );
  }
  if (request.status !== 'submitted') return request;
  const underReview = {
    status: 'reviewing',
    monthsFound: 36,
    collectedAt: NOW,
    submittedAt: NOW,
  } as const;
  const progress = request.items.map((item) => anItem(item, underReview));
  return anOpenRaise(progress, { id: request.id, status: 'processing' });
}

/** Teaches the fake to raise. Each poll gives the next status: submitted, processing, then applied. */
export function withRaising(client: FakeClient, overview = anOverview()): FakeClient {
  const requests = new Map<string, RaiseRequest>();
  const openId = (): string | null =>
    [...requests.values()].find(({ status }) => isRequestOpen(status))?.id ??
    overview.openRequestId;

  return client
    .handle('GET /raise/overview', () => anOverview({ ...overview, openRequestId: openId() }))
    .handle('GET /raise', () => ({ items: [...requests.values()].reverse(), nextCursor: null }))
    .handle('POST /raise', ({ body }) => {
      const requestId = openId();
      if (requestId) throw client.refusal('raise_already_open', { requestId });
      const progress = body.items.map((item) => anItem(item));
      const request = anOpenRaise(progress, { id: `raise-${requests.size + 1}` });
      requests.set(request.id, request);
      return request;
    })
    .handle('GET /raise/:id', ({ params }) => {
      const request = requests.get(params.id);
      if (!request) throw client.refusal('not_found');
      requests.set(request.id, advanced(request));
      return request;
    });
}
