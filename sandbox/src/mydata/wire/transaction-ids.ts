import { seoulDay } from '@csf/contract/time/seoul';
import type { FastifyRequest } from 'fastify';
import { OPERATOR } from '../operator';

export const TRANSACTION_HEADER = 'x-api-tran-id';

const FORMAT = new RegExp(`^${OPERATOR.orgCode}M[A-Z0-9]{14}$`);

/** Holds each call to a well-formed id that has not been used that day. */
export class TransactionIds {
  private day = '';
  private readonly seen = new Set<string>();

  constructor(
    private readonly now: () => number,
    private readonly format = FORMAT,
  ) {}

  accept(request: FastifyRequest): boolean {
    const today = seoulDay(new Date(this.now()));
    if (today !== this.day) this.seen.clear();
    this.day = today;
    const id = request.headers[TRANSACTION_HEADER];
    if (typeof id !== 'string' || !this.format.test(id) || this.seen.has(id)) return false;
    this.seen.add(id);
    return true;
  }
}
