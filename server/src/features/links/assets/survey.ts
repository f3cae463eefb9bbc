import type { AccountState } from '@csf/contract/accounts/schemas';
import pLimit from 'p-limit';
import { type Dues, readDues } from '../../../providers/mydata/holdings/bills';
import { type Fault, hasFault, MyDataError } from '../../../providers/mydata/faults';
import {
  type Lists,
  markStale,
  readFigures,
  readLists,
} from '../../../providers/mydata/holdings/holdings';
import type { Session } from '../../../providers/mydata/wire/session';
import type { Figures, Listing, Org } from '../../../providers/mydata/types';
import { Brake } from '../sync/brake';
import type { Asset } from './repository';

const CALLS_AT_ONCE = 5;

const STATE_AFTER: Partial<Record<Fault, AccountState>> = {
  asset_closed: 'closed',
  no_customer: 'closed',
  not_consented: 'not_consented',
};

export interface Reading {
  listing: Listing;
  state: AccountState;
  /** Left out where they could not be read, so that the last good ones stay. */
  figures?: Figures;
}

/** What one business of an institution holds for the member, as of now. */
export interface Survey {
  org: Org;
  lists: Lists;
  readings: Reading[];
  /** Of the assets that failed. */
  errors: MyDataError[];
}

/** The state in which this fault leaves an asset. */
export function stateAfter(error: MyDataError): AccountState {
  return STATE_AFTER[error.fault] ?? 'failed';
}

async function listAssets(session: Session, previous: Lists): Promise<Lists> {
  try {
    return await readLists(session, previous);
  } catch (error) {
    if (hasFault(error, 'no_customer')) return {};
    throw error;
  }
}

function isBilled(listing: Listing): boolean {
  const isOnCredit = listing.type === 'card' && listing.kind === 'credit';
  return listing.consented && (isOnCredit || listing.type === 'card_loan');
}

/** Bills that cannot be read spoil no card, and the last ones read stand until they can. */
async function listDues(
  session: Session,
  today: string,
  previous: Dues | undefined,
  brake: Brake,
): Promise<Dues> {
  try {
    return await readDues(session, today, previous);
  } catch (error) {
    if (!(error instanceof MyDataError)) throw error;
    brake.note(error);
    return { isConsented: true, bills: [], instalments: [], ...previous, isBehind: true };
  }
}

/** Throws if the list cannot be read. One asset's failure is recorded, and spoils no other. */
export async function survey(
  session: Session,
  org: Org,
  previousLists: Lists,
  known: Asset[],
  today: string,
): Promise<Survey> {
  const brake = new Brake();
  const held = await listAssets(session, previousLists);
  const listed = [held.assets, held.cardLoans].flatMap((list) => list?.value ?? []);
  // A last bill follows a card that was closed.
  const isOwing = listed.some(isBilled) || Boolean(held.assets && previousLists.dues?.bills.length);
  const dues = isOwing ? await listDues(session, today, previousLists.dues, brake) : undefined;
  const lists = { ...held, dues };
  const cardDebts = [dues?.revolving, dues?.cashAdvances].flatMap((list) => list?.value ?? []);
  const listings = [...listed, ...cardDebts];
  const knownFigures = new Map(known.map((asset) => [asset.listing.key, asset.figures]));
  let isListStale = false;

  async function read(listing: Listing): Promise<Reading> {
    if (!listing.consented) return { listing, state: 'not_consented' };
    if (brake.isOn) return { listing, state: 'failed' };
    try {
      const figures = await readFigures(session, listing, knownFigures.get(listing.key) ?? {});
      return { listing, state: 'active', figures };
    } catch (error) {
      if (!(error instanceof MyDataError)) throw error;
      const state = stateAfter(error);
      if (state === 'failed') brake.note(error);
      else isListStale = true;
      return { listing, state };
    }
  }

  const limit = pLimit(CALLS_AT_ONCE);
  const readings = await Promise.all(listings.map((listing) => limit(read, listing)));
  return { org, lists: isListStale ? markStale(lists) : lists, readings, errors: brake.errors };
}
