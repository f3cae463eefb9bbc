/** What an issuer will take, or took, on one day for all of a member's cards. */
export interface Bill {
  /** The day on which the money leaves, after any holiday. */
  dueDate: string;
  amount: number;
  /** The part of it that repays long-term card loans, where the issuer says. */
  forLoans: number;
  /** Until it is issued, purchases may still be added to it. */
  isIssued: boolean;
}

/** A purchase that is being paid off by the month, as of the latest bill. */
export interface InstalmentPlan {
  boughtOn: string;
  merchant: string | null;
  /** With its fee. */
  monthly: number;
  monthsLeft: number;
}

/** What a card issuer says is owed next. */
export interface Billing {
  /** False when the member's consent leaves bills out. The rest is then empty. */
  isConsented: boolean;
  /** The day of the month that the member chose, before any move past a holiday. */
  billingDay: number | null;
  /** Oldest first. */
  bills: Bill[];
  instalments: InstalmentPlan[];
}

/** How a lender or an issuer says that it collects. */
export interface Collection {
  /** The last digits of the account that it debits. */
  fromLast4: string | null;
  dayOfMonth: number | null;
  /** The last month in which only interest is paid. */
  interestOnlyUntil: string | null;
}
