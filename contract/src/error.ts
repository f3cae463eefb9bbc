import type { Language } from './language';

/** Facts that go with an error, in its reply and into its words. Never personal data. */
export interface ErrorDetails {
  /** The input at fault, as a dotted path. */
  field?: string;
  /** When trying again can work, as an ISO instant. */
  retryAt?: string;
  [fact: string]: string | number | undefined;
}

export type Wording = string | ((details: ErrorDetails) => string);
export type ErrorTable = Record<string, { status: number } & Record<Language, Wording>>;
