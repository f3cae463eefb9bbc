/** How an item can end, and the final status that each ending gives it. */
export const OUTCOME_STATUS = {
  counted: 'applied',
  renewed: 'applied',
  already_counted: 'no_gain',
  at_top: 'no_gain',
  no_effect: 'no_gain',
  dependant: 'rejected',
  not_enrolled: 'rejected',
  other_name: 'rejected',
  budget_carrier: 'rejected',
  no_income: 'rejected',
  too_short: 'rejected',
  late_payment: 'rejected',
  overdue: 'rejected',
  not_scorable: 'rejected',
  approval_refused: 'failed',
  source_unavailable: 'failed',
  bureau_unavailable: 'failed',
  cancelled: 'failed',
} as const;

export type Outcome = keyof typeof OUTCOME_STATUS;

export const OPEN_ITEM_STATUSES = ['collecting', 'submitting', 'reviewing'] as const;
export const FINAL_ITEM_STATUSES = ['applied', 'no_gain', 'rejected', 'failed'] as const;
export type OpenItemStatus = (typeof OPEN_ITEM_STATUSES)[number];
export type ItemStatus = OpenItemStatus | (typeof FINAL_ITEM_STATUSES)[number];

export const RAISE_STATUSES = ['submitted', 'processing', 'applied', 'rejected'] as const;
export type RaiseStatus = (typeof RAISE_STATUSES)[number];

export function isOutcome(code: unknown): code is Outcome {
  return typeof code === 'string' && Object.hasOwn(OUTCOME_STATUS, code);
}

export function isItemOpen(status: ItemStatus): status is OpenItemStatus {
  return OPEN_ITEM_STATUSES.some((open) => open === status);
}

/** True for an item that ended without a decision, although the bureau may have its record. */
export function isUnconfirmed(item: { status: ItemStatus; collectedAt: string | null }): boolean {
  return item.status === 'failed' && item.collectedAt !== null;
}

export function isRequestOpen(status: RaiseStatus): status is 'submitted' | 'processing' {
  return status === 'submitted' || status === 'processing';
}

/** A request is applied when the bureau accepted any of its items, with or without points. */
export function finalStatusOf(items: readonly ItemStatus[]): 'applied' | 'rejected' {
  const accepted = items.some((status) => status === 'applied' || status === 'no_gain');
  return accepted ? 'applied' : 'rejected';
}
