import type { InputOf, ReplyOf } from '@csf/contract/client';
import type { ProviderName } from '@csf/contract/config/offering';
import type { ConsentType } from '@csf/contract/consents/schemas';
import type { RouteKey, Routes } from '@csf/contract/routes';
import type { Command } from 'commander';
import type { Context } from './context';
import type { Db } from './db/database';
import type { ExportPart } from './export-part';
import type { MemberCall, PublicCall, SignedInCall } from './http/call';
import type { Job, Sweep } from './jobs/job';
import type { Account } from './members/member';
import type { Proceedings } from './proceeding';
import type { Serialised } from './reply-summary';
import type { Environment, SettingsGroup } from './settings-group';
import type { SummaryPart } from './summaries';

type CallOf<Key extends RouteKey> = Routes[Key]['access'] extends 'public'
  ? PublicCall
  : Routes[Key]['access'] extends 'signed_in'
    ? SignedInCall<ReplyOf<Key>>
    : MemberCall<ReplyOf<Key>>;

export type Handler<Key extends RouteKey> = (
  call: CallOf<Key>,
  input: InputOf<Key>,
) => Promise<ReplyOf<Key> | Serialised<ReplyOf<Key>>> | ReplyOf<Key>;

/** Opens the operator's database, or the demo's when the command was given `--data`. */
export type WithContext = (
  command: Command,
  work: (context: Context) => Promise<void>,
) => Promise<void>;

/** The hooks run inside the transaction that causes them, with the member locked. */
export interface Feature {
  routes?: { [Key in RouteKey]?: Handler<Key> };
  /** Pages to which a provider sends a member's browser. Each redirects to the address that it returns. */
  callbacks?: {
    path: string;
    provider: ProviderName;
    handOn(context: Context, query: unknown): string;
  }[];
  /** Routes whose `call.summaries()` arrive with the session, in the same round trip. */
  preloadSummaries?: RouteKey[];
  /** The one route that answers with `call.summarised`, whose reply arrives likewise. */
  preloadReply?: RouteKey;
  summaries?: SummaryPart<unknown>[];
  /** What it gives to a member's export. */
  exports?: ExportPart<unknown>[];
  jobs?: Job<never>[];
  sweeps?: Sweep[];
  /** The approvals that this feature spends, by their purpose. */
  proceedings?: Proceedings;
  /** Checked when `serve` and `worker` start. */
  settings?: SettingsGroup[];
  /** Checked as well, when that provider is set. */
  settingsWith?: Partial<Record<ProviderName, SettingsGroup[]>>;
  /** The values that make those settings work against the sandbox. */
  demoSettings?(sandboxUrl: string): Environment;
  /** Runs at every start of `demo`, so it must be quick and safe to repeat. */
  seedDemo?(context: Context): Promise<void>;
  commands?(program: Command, withContext: WithContext): void;
  /** Moves a member's rows out of the first release's tables, once. Their summaries are then rebuilt. */
  upgradeFromFormat1?(context: Context, tx: Db, member: Account): Promise<void>;
  onConsentWithdrawn?(context: Context, tx: Db, member: Account, type: ConsentType): Promise<void>;
  /** True while it keeps records that a texted code alone must not open. */
  holdsRecordsOf?(db: Db, member: Account): Promise<boolean>;
  onPasswordReset?(context: Context, tx: Db, member: Account): Promise<void>;
  /** A text on that topic was given up on, and never reached the member. */
  onTextFailed?(context: Context, tx: Db, member: Account, topic: string): Promise<void>;
  /** A row of the member's could not be opened, and was passed over. */
  onDamageFound?(context: Context, tx: Db, member: Account): Promise<void>;
  /** Runs just before the member's rows, key and jobs go. */
  onMemberDeleted?(context: Context, tx: Db, member: Account): Promise<void>;
}

export function defineFeature(feature: Feature): Feature {
  return feature;
}
