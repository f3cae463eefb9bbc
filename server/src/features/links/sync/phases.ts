import type { LinkConsent } from '@csf/contract/links/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import { MyDataError } from '../../../providers/mydata/faults';
import { streamsOf } from '../../../providers/mydata/history/history';
import { readConsent } from '../../../providers/mydata/holdings/holdings';
import { reportFault } from '../../../providers/mydata/refusals';
import type { Session } from '../../../providers/mydata/wire/session';
import type { StreamName } from '../../../providers/mydata/types';
import { NO_PASS } from '../history/cursor';
import { StreamFetch } from '../history/fetch-stream';
import { loadCursors, type StoredCursor } from '../history/repository';
import { applySurvey } from '../assets/apply-survey';
import { type Asset, loadAssets, saveAssets } from '../assets/repository';
import { stateAfter, type Survey, survey } from '../assets/survey';
import { readAgain, termsOf } from '../life/terms';
import { type Grant, loadGrants, saveGrant, type StoredLink, updateLink } from '../repository';
import { publishLink } from '../publish/link';
import { Brake } from './brake';
import { finishSync, standingAfter } from './finish';
import { openSession, type Run, write } from './run';
import { gravest, type Verdict, verdictOf, verdictOfAssets } from './verdict';

interface Findings {
  survey?: Survey;
  /** Read when a reconnect gave new tokens and then failed. */
  consent?: LinkConsent | undefined;
}

interface Outcome extends Findings {
  grantId: string;
  verdict: Verdict;
}

type Work = (
  session: Session,
  grant: Grant,
  held: Asset[],
) => Promise<Findings & { errors: MyDataError[] }>;

/** Does the same work at each business of the link, side by side. */
async function atEachGrant(run: Run, work: Work): Promise<Outcome[]> {
  const { context, member, linkId } = run;
  const grants = await loadGrants(context.db, member, linkId);
  const assets = await loadAssets(context.db, member, { linkId });

  async function attempt(grant: Grant): Promise<Outcome> {
    const held = assets.filter(({ industry }) => industry === grant.org.industry);
    try {
      const { errors, ...findings } = await work(await openSession(run, grant), grant, held);
      for (const error of errors) reportFault(context, error);
      return { grantId: grant.id, verdict: verdictOfAssets(errors), ...findings };
    } catch (error) {
      if (!(error instanceof MyDataError)) throw error;
      reportFault(context, error);
      return { grantId: grant.id, verdict: verdictOf(error) };
    }
  }

  const attempts = grants.map(attempt);
  // Nothing is left running behind a failure.
  await Promise.allSettled(attempts);
  return Promise.all(attempts);
}

async function updateGrants(
  { context, member, linkId }: Run,
  tx: Db,
  outcomes: Outcome[],
): Promise<void> {
  for (const grant of await loadGrants(tx, member, linkId)) {
    const outcome = outcomes.find(({ grantId }) => grantId === grant.id);
    const isRefused = outcome?.verdict === 'expired';
    if (!isRefused && !outcome?.survey) continue;
    await saveGrant(context, tx, member, linkId, {
      ...grant,
      isRefused,
      lists: outcome.survey?.lists ?? grant.lists,
      ...(outcome.consent && { consent: outcome.consent, hasUnreadTerms: false }),
    });
  }
}

async function takeUpNewTerms(
  { context, member }: Run,
  tx: Db,
  link: StoredLink,
  outcomes: Outcome[],
): Promise<void> {
  const renewed = outcomes.flatMap((each) => (each.consent && each.survey?.org.industry) ?? []);
  if (renewed.length === 0) return;
  const grants = await loadGrants(tx, member, link.id);
  await updateLink(tx, link.id, termsOf(member, link, grants, context.clock.now()));
  await readAgain(tx, member, link.id, renewed);
}

/** A link is as fresh as its oldest balance, which a repeated weekly sync may not have re-read. */
async function freshAsOf({ member, linkId }: Run, tx: Db, now: Date): Promise<Date> {
  const held = await loadAssets(tx, member, { linkId });
  const times = held.flatMap(({ state, syncedAt }) => (state === 'active' && syncedAt) || []);
  return times.reduce((oldest, time) => (time < oldest ? time : oldest), now);
}

/** Refreshes the lists and balances. True when the sync goes on to the history. */
export async function syncBalances(run: Run): Promise<boolean> {
  const outcomes = await atEachGrant(run, async (session, grant, held) => {
    const consent = grant.hasUnreadTerms ? await readConsent(session) : undefined;
    const today = seoulDay(run.context.clock.now());
    const surveyed = await survey(session, grant.org, grant.lists, held, today);
    return { errors: surveyed.errors, survey: surveyed, consent };
  });
  const verdict = gravest(outcomes.map((outcome) => outcome.verdict));
  const surveys = outcomes.flatMap((outcome) => outcome.survey ?? []);

  return write(run, async (tx, link) => {
    const now = run.context.clock.now();
    await updateGrants(run, tx, outcomes);
    await takeUpNewTerms(run, tx, link, outcomes);
    for (const surveyed of surveys) await applySurvey(tx, run.member, link.id, surveyed, now);

    const isHalted =
      verdict === 'expired' ||
      verdict === 'postponed' ||
      verdict === 'busy' ||
      verdict === 'maintenance';
    if (isHalted || surveys.length === 0) {
      await finishSync(run, tx, link, verdict);
      return false;
    }
    await updateLink(tx, link.id, {
      ...standingAfter(verdict),
      ...(!verdict && { lastSyncAt: await freshAsOf(run, tx, now) }),
      syncPhase: 'history',
    });
    await publishLink(run.context, tx, run.member, link.id);
    return true;
  });
}

function newCursor({ member, linkId }: Run, holdingId: string, stream: StreamName): StoredCursor {
  const position = { coveredFrom: null, coveredThrough: null, ...NO_PASS };
  return {
    holdingId,
    stream,
    memberId: member.id,
    linkId,
    status: 'waiting',
    rowCount: 0,
    ...position,
  };
}

async function fetchHistories(run: Run, session: Session, held: Asset[]): Promise<MyDataError[]> {
  const cursors = await loadCursors(run.context.db, run.member, run.linkId);
  const brake = new Brake();

  for (const asset of held.filter(({ state }) => state === 'active')) {
    for (const stream of streamsOf(asset.listing)) {
      if (brake.isOn) return brake.errors;
      const stored = cursors.find((each) => each.holdingId === asset.id && each.stream === stream);
      const fetch = new StreamFetch(
        run,
        session,
        asset,
        stored ?? newCursor(run, asset.id, stream),
      );
      try {
        await fetch.fetch();
      } catch (error) {
        if (!(error instanceof MyDataError)) throw error;
        brake.note(error);
        const state = stateAfter(error);
        if (state === 'failed') await fetch.markFailed();
        else await write(run, (tx) => saveAssets(tx, run.member, [{ ...asset, state }]));
      }
    }
  }
  return brake.errors;
}

/** Brings every asset's transactions up to date, and ends the sync. */
export async function syncHistory(run: Run): Promise<void> {
  const outcomes = await atEachGrant(run, async (session, _, held) => ({
    errors: await fetchHistories(run, session, held),
  }));
  await write(run, async (tx, link) => {
    await updateGrants(run, tx, outcomes);
    const verdict = gravest([
      link.failure ?? undefined,
      ...outcomes.map((outcome) => outcome.verdict),
    ]);
    await finishSync(run, tx, link, verdict);
  });
}
