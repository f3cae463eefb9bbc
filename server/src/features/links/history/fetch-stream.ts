import type { Period } from '@csf/contract/ledger/entries';
import { daysBetween, seoulDay } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import { hasFault } from '../../../providers/mydata/faults';
import { readCardEvents, readLedger } from '../../../providers/mydata/history';
import type { Session } from '../../../providers/mydata/session';
import {
  cardDays,
  type DayChanges,
  ledgerDays,
  saveDays,
  saveProgress,
} from '../../ledger/service';
import type { Asset } from '../assets/repository';
import { linkSettings } from '../settings';
import { type Run, write } from '../sync/run';
import { inBatches } from './batches';
import { advance, isMidPass, nextPeriod, type Pass, passFor } from './cursor';
import { coveredBy, progressOf } from './progress';
import { loadCursors, saveCursor, type StoredCursor } from './repository';

const YEAR_DAYS = 366;
/** The longest period of a scheduled call, and of any call to a provider that allows no more. */
const MONTH_DAYS = 31;

/** Reads one stream of one asset from its cursor on, storing each batch with the cursor. */
export class StreamFetch {
  #maxDays: number;

  constructor(
    private readonly run: Run,
    private readonly session: Session,
    private readonly asset: Asset,
    private cursor: StoredCursor,
  ) {
    this.#maxDays = session.reason === 'scheduled' ? MONTH_DAYS : YEAR_DAYS;
  }

  /** Finishes an interrupted pass, and then reads up to today. */
  async fetch(): Promise<void> {
    const today = seoulDay(this.run.context.clock.now());
    let isUpToDate = false;
    let isFreshPass = false;
    while (!isUpToDate) {
      isFreshPass ||= !isMidPass(this.cursor);
      await this.#fetchPeriod(passFor(this.cursor, today));
      // A scheduled call is allowed once a week, so the rest waits for the next.
      if (this.cursor.status === 'over_limit' || this.session.reason === 'scheduled') return;
      isUpToDate = isFreshPass && !isMidPass(this.cursor);
    }
  }

  async markFailed(): Promise<void> {
    await write(this.run, (tx) =>
      this.#moveCursor(tx, () => ({ ...this.cursor, status: 'failed' })),
    );
  }

  /** Stores the cursor that `move` makes of the link's rows so far, and tells the ledger of it. */
  async #moveCursor(tx: Db, move: (linkRows: number) => StoredCursor): Promise<StoredCursor> {
    const { asset, run } = this;
    const before = await loadCursors(tx, run.member, run.linkId);
    const moved = move(before.reduce((sum, { rowCount }) => sum + rowCount, 0));
    const others = before.filter(
      (each) => each.holdingId !== asset.id || each.stream !== moved.stream,
    );
    const after = [...others, moved];
    await saveCursor(tx, moved);
    await saveProgress(tx, {
      id: asset.id,
      covered: coveredBy(asset, after),
      history: progressOf(asset, after, true),
    });
    return moved;
  }

  async #fetchPeriod(pass: Pass): Promise<void> {
    const period = nextPeriod(pass, this.#maxDays);
    try {
      for await (const { wholeFrom, changes } of this.#batches(period, pass)) {
        await this.#store(pass, wholeFrom, changes);
        if (this.cursor.status === 'over_limit') return;
      }
    } catch (error) {
      const canNarrow = daysBetween(period.from, period.to) >= MONTH_DAYS;
      if (canNarrow && hasFault(error, 'period_too_wide', 'period_too_old')) {
        this.#maxDays = MONTH_DAYS;
        await this.#fetchPeriod(pass);
      } else if (hasFault(error, 'period_too_old')) {
        await this.#store(pass, pass.passFrom, async () => ({ days: [], added: 0 }));
      } else if (!hasFault(error, 'already_read')) {
        throw error;
      }
    }
  }

  async *#batches(
    period: Period,
    pass: Pass,
  ): AsyncGenerator<{ wholeFrom: string; changes: (tx: Db) => Promise<DayChanges> }> {
    const { id, listing } = this.asset;
    const { context, member } = this.run;
    const minRows = context.read(linkSettings).HISTORY_BATCH_ROWS;
    if (listing.type === 'card') {
      const pages = readCardEvents(this.session, listing, this.cursor.stream, period);
      for await (const { rows, wholeFrom } of inBatches(pages, minRows)) {
        yield { wholeFrom, changes: (tx) => cardDays(tx, member, id, rows, pass.coveredFrom) };
      }
    } else if (listing.type !== 'card_loan') {
      const pages = readLedger(this.session, listing, period);
      for await (const { rows, wholeFrom } of inBatches(pages, minRows)) {
        yield { wholeFrom, changes: (tx) => ledgerDays(tx, member, id, rows) };
      }
    }
  }

  async #store(
    pass: Pass,
    wholeFrom: string,
    changes: (tx: Db) => Promise<DayChanges>,
  ): Promise<void> {
    const limit = this.run.context.read(linkSettings).TRANSACTIONS_PER_LINK;
    this.cursor = await write(this.run, async (tx) => {
      const { days, added } = await changes(tx);
      const moved = await this.#moveCursor(tx, (linkRows) => {
        if (added > 0 && linkRows + added > limit) return { ...this.cursor, status: 'over_limit' };
        const position = advance(pass, wholeFrom);
        return {
          ...this.cursor,
          ...position,
          rowCount: this.cursor.rowCount + added,
          status: isMidPass(position) ? 'fetching' : 'complete',
        };
      });
      if (moved.status !== 'over_limit') await saveDays(tx, days);
      return moved;
    });
  }
}
