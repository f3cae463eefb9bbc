import { keepReport } from '@csf/contract/debts/keep';
import { mergeDebts } from '@csf/contract/debts/merge';
import type { KeptReport, ReportedLoan } from '@csf/contract/debts/report';
import type { Freshness } from '@csf/contract/freshness/schemas';
import { groupBy } from '@csf/contract/group-by';
import { type CardEvent, entriesOfEvents } from '@csf/contract/ledger/card-events';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import { ownNames } from '@csf/contract/ledger/own-moves';
import { addDays, seoulDay } from '@csf/contract/time/seoul';
import { HabitFinder } from '@csf/contract/upcoming/habits';
import type { Held, Issuer, Knowledge } from '@csf/contract/upcoming/held';
import type { LedgerView } from '@csf/sandbox/mydata/control/ledger-view';
import { Caller } from '@csf/sandbox/mydata/testing/caller';
import type { Person } from '@csf/sandbox/people/person';
import type { Asset } from '../../src/features/links/assets/repository';
import { survey } from '../../src/features/links/assets/survey';
import { billingOf, collectionOf, last4Of } from '../../src/features/links/publish/bills';
import { factsOf } from '../../src/features/links/publish/link';
import { asLoan } from '../../src/features/links/publish/loans';
import { softInquiry } from '../../src/providers/bureau';
import { orgsOf } from '../../src/providers/mydata/portal/directory';
import { readCardEvents, readLedger, streamsOf } from '../../src/providers/mydata/history/history';
import { type Session, TokenSession } from '../../src/providers/mydata/wire/session';
import type {
  CardListing,
  DepositListing,
  Listing,
  LoanListing,
  Org,
} from '../../src/providers/mydata/types';
import type { Harness } from '../harness';

const HISTORY_DAYS = 130;
const DAYS_A_CALL = 31;
const NEVER = '2099-01-01T00:00:00.000Z';
const { signal } = new AbortController();

async function purchasesOn(session: Session, card: CardListing, period: Period): Promise<Entry[]> {
  const events: CardEvent[] = [];
  for (const stream of streamsOf(card)) {
    for await (const { rows } of readCardEvents(session, card, stream, period))
      events.push(...rows);
  }
  const days = groupBy(events, ({ approvedOn }) => approvedOn).values();
  return [...days].flatMap((day) => entriesOfEvents(day));
}

/** Newest first, in spans that every bank allows. */
async function ledgerRows(
  session: Session,
  account: DepositListing | LoanListing,
  period: Period,
): Promise<Entry[]> {
  const entries: Entry[] = [];
  for (let to = period.to; to >= period.from; to = addDays(to, -DAYS_A_CALL)) {
    const start = addDays(to, 1 - DAYS_A_CALL);
    const from = start > period.from ? start : period.from;
    for await (const { rows } of readLedger(session, account, { from, to })) entries.push(...rows);
  }
  return entries;
}

/** A seeded person, read through the providers' clients as a sync would, with no database between. */
export class Subject {
  readonly #links: { org: Org; session: Session }[] = [];
  readonly #reports = new Map<string, KeptReport>();
  readonly #read = new Map<string, { through: string; entries: Entry[] }>();

  constructor(
    private readonly harness: Harness,
    private readonly person: Person,
  ) {}

  /** Checks the score, and links the main bank and every creditor. */
  async link(): Promise<void> {
    const { context, sandbox } = this.harness;
    const { ci, life } = this.person;
    const { loans } = await softInquiry(context, ci, signal);
    const asOf = context.clock.now().toISOString();
    this.#report(
      'bureau',
      'bureau',
      loans.map((loan, index) => ({ ...loan, id: `filed ${index}`, asOf })),
    );

    const creditors = [...life.loans, ...life.cards].map(({ institutionId }) => institutionId);
    for (const id of new Set([life.mainBankId, ...creditors])) {
      for (const org of (await orgsOf(context, id)).slice(0, 1)) {
        const { tokens: given } = await new Caller(
          sandbox,
          this.person,
          id,
          org.industry,
        ).consent();
        const { access_token: accessToken = '', refresh_token: refreshToken = '' } = given;
        const tokens = {
          accessToken,
          refreshToken,
          accessExpiresAt: NEVER,
          refreshExpiresAt: NEVER,
        };
        const onRefresh = (): Promise<void> => Promise.resolve();
        const session = new TokenSession(context, {
          org,
          reason: 'user-refresh',
          tokens,
          signal,
          onRefresh,
        });
        this.#links.push({ org, session });
      }
    }
  }

  async sync(): Promise<Knowledge> {
    const now = this.harness.context.clock.now();
    const covered = { from: addDays(seoulDay(now), -HISTORY_DAYS), to: seoulDay(now) };
    const freshness: Freshness = { sources: ['link'], asOf: now.toISOString(), gaps: [] };
    const held: Held[] = [];
    const issuers: Issuer[] = [];
    const days: { day: string; held: Held; entries: Entry[] }[] = [];

    for (const { org, session } of this.#links) {
      const { institutionId, industry } = org;
      const { readings, lists, errors } = await survey(session, org, {}, [], covered.to);
      if (errors[0]) throw errors[0];
      const loans: ReportedLoan[] = [];
      for (const { listing, state, figures = {} } of readings) {
        const id = `${institutionId} ${listing.key}`;
        const place = { id, linkId: institutionId, position: 0, excluded: false, syncedAt: now };
        const asset: Asset = { ...place, institutionId, industry, listing, state, figures };
        const told = {
          facts: factsOf(asset),
          last4: last4Of(listing.number),
          collection: collectionOf(asset),
        };
        const one = {
          ...told,
          id,
          institutionId,
          covered,
          freshness,
          isOpen: true,
          isLinked: true,
          excluded: false,
        };
        held.push(one);
        loans.push(
          ...asLoan(asset, { createdAt: now }, now).map((loan) => ({ ...loan, accountId: id })),
        );
        for (const [day, entries] of groupBy(
          await this.#rowsOf(session, id, listing, covered),
          (row) => row.day,
        )) {
          days.push({ day, held: one, entries });
        }
      }
      this.#report(institutionId, 'link', loans);
      issuers.push({ institutionId, billing: billingOf(lists.dues), freshness });
    }

    const finder = new HabitFinder(held, ownNames(this.person.name, held));
    days.sort((first, second) => second.day.localeCompare(first.day));
    for (const day of groupBy(days, (each) => each.day).values()) finder.addDay(day);
    const { loans } = mergeDebts([...this.#reports.values()]);
    return { held, issuers, loans, habits: finder.finish(), corrections: {}, idOf: (key) => key };
  }

  /** What the main account really did, as its bank has it. */
  async mainAccountRows(): Promise<LedgerView['accounts'][number]['entries']> {
    const { phone, life } = this.person;
    const holder = new URLSearchParams({ phone, institutionId: life.mainBankId });
    const { accounts } = await this.harness.control<LedgerView>(`GET /mydata/ledger?${holder}`);
    return accounts[0]?.entries ?? [];
  }

  async #rowsOf(session: Session, id: string, listing: Listing, period: Period): Promise<Entry[]> {
    if (listing.type === 'card_loan') return [];
    if (listing.type === 'card') return purchasesOn(session, listing, period);
    const { through: from = period.from, entries: known = [] } = this.#read.get(id) ?? {};
    const fresh = await ledgerRows(session, listing, { from, to: period.to });
    const entries = [...fresh, ...known.filter(({ day }) => day < from)];
    this.#read.set(id, { through: period.to, entries });
    return entries;
  }

  #report(sourceId: string, kind: KeptReport['kind'], loans: ReportedLoan[]): void {
    const wholeListAt = this.harness.context.clock.now().toISOString();
    const report = { sourceId, kind, loans, wholeListAt, gaps: [] };
    this.#reports.set(sourceId, keepReport([...this.#reports.values()], report));
  }
}
