import type { Period } from '@csf/contract/ledger/entries';
import { sumOf } from '@csf/contract/sums';
import { addDays, daysBetween, seoulDay } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import { hasFault } from '../../../providers/mydata/faults';
import { readCardEvents, readLedger } from '../../../providers/mydata/history/history';
import type { Session } from '../../../providers/mydata/wire/session';
import {
  cardDays,
  type DayChanges,
  ledgerDays,
  saveChanges,
  saveProgress,
  sealEntries,
} from '../../ledger/service';
import type { Asset } from '../assets/repository';
import { linkSettings } from '../settings';
import { type Run, write } from '../sync/run';
import { inBatches } from './batches';
import { advance, isMidPass, nextPeriod, type Pass, passFor } from './cursor';
import { lookBack } from './look-back';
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
    const hasOneCall = this.session.reason === 'scheduled';
    let isUpToDate = false;
    let isFreshPass = false;
    while (!isUpToDate) {
      isFreshPass ||= !isMidPass(this.cursor);
      await this.#fetchPeriod(passFor(this.cursor, today, hasOneCall));
      // A scheduled call is allowed once a week, so the rest waits for the next.
      if (this.cursor.status === 'over_limit' || hasOneCall) return;
      isUpToDate = isFreshPass && !isMidPass(this.cursor);
    }
  }

  async markFailed(): Promise<void> {
    await write(this.run, (tx) =>
      this.#moveCursor(tx, async () => ({ ...this.cursor, status: 'failed' })),
    );
  }

  /** Stores the cursor that `move` makes of the link's rows so far, and tells the ledger of it. */
  async #moveCursor(
    tx: Db,
    move: (linkRows: number) => Promise<StoredCursor>,
  ): Promise<StoredCursor> {
    const { asset, run } = this;
    const before = await loadCursors(tx, run.member, run.linkId);
    const moved = await move(sumOf(before, ({ rowCount }) => rowCount));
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
        // Nothing older can be had, so the pass ends here.
        const ended = { ...this.cursor, ...advance(pass, pass.passFrom) };
        this.cursor = await write(this.run, (tx) =>
          this.#moveCursor(tx, async () => ({ ...ended, status: 'complete' })),
        );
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
    const { HISTORY_BATCH_ROWS, TRANSACTIONS_PER_LINK } = context.read(linkSettings);
    // The batch that passes the limit is left out whole, so it must be small beside it.
    const minRows = Math.min(HISTORY_BATCH_ROWS, TRANSACTIONS_PER_LINK / 10);
    // A stream with nothing stored has nothing to withdraw, so a first link opens no days for it.
    const hasRows = this.cursor.rowCount > 0;
    let { to } = period;
    function wholeSince(from: string): Period | null {
      if (!hasRows || from > to) return null;
      const whole = { from, to };
      to = addDays(from, -1);
      return whole;
    }

    if (listing.type === 'card') {
      const { stream } = this.cursor;
      const of = { coveredFrom: pass.coveredFrom, isAbroad: stream === 'overseas' };
      const pages = readCardEvents(this.session, listing, stream, period);
      for await (const { rows, wholeFrom } of inBatches(pages, minRows, (events) => events)) {
        const told = { holdingId: id, rows, whole: wholeSince(wholeFrom) };
        yield { wholeFrom, changes: (tx) => cardDays(tx, member, told, of) };
      }
    } else if (listing.type !== 'card_loan') {
      const pages = readLedger(this.session, listing, period);
      const sealed = inBatches(pages, minRows, (entries) => sealEntries(member, id, entries));
      for await (const { rows, wholeFrom } of sealed) {
        const told = { holdingId: id, rows, whole: wholeSince(wholeFrom) };
        yield { wholeFrom, changes: (tx) => ledgerDays(tx, member, told) };
      }
    }
  }

  async #store(
    pass: Pass,
    wholeFrom: string,
    changesIn: (tx: Db) => Promise<DayChanges>,
  ): Promise<void> {
    const { asset, cursor, run } = this;
    const limit = run.context.read(linkSettings).TRANSACTIONS_PER_LINK;
    this.cursor = await write(run, (tx) =>
      this.#moveCursor(tx, async (linkRows) => {
        const changes = await changesIn(tx);
        const { added } = changes;
        if (added > 0 && linkRows + added > limit) return { ...cursor, status: 'over_limit' };
        await saveChanges(tx, changes);
        const reached = advance(pass, wholeFrom);
        const position = isMidPass(reached)
          ? reached
          : ((await lookBack(run, tx, asset, cursor.stream, pass)) ?? reached);
        return {
          ...cursor,
          ...position,
          rowCount: cursor.rowCount + added,
          status: isMidPass(position) ? 'fetching' : 'complete',
        };
      }),
    );
  }
}
