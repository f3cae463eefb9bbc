import { findInstitution } from '@csf/contract/institutions/directory';
import { today, type World } from '../core/world';
import type { Person } from '../people/person';
import type { Result } from './apis/paging';
import { CallLog } from './control/call-log';
import { applyEdits, noEdits, type LedgerEdits } from './control/edits';
import { generateAssets } from './ledger/generate';
import type { Asset } from './ledger/model';
import type { Organisation } from './organisations';
import { Recent } from './recent';
import { holderKey, ledgerEdits } from './tables';
import { TransactionIds } from './wire/transaction-ids';

const NO_EDITS = noEdits();

/** The portal and every provider of one running sandbox, with what they keep only in memory. */
export class Network {
  readonly transactionIds = new TransactionIds(() => this.now());
  readonly calls = new CallLog();
  readonly results = new Recent<Result>(64);
  private readonly generated = new Recent<Asset[]>(200);
  private readonly edited = new Recent<{ base?: Asset[]; edits: LedgerEdits; assets: Asset[] }>(
    200,
  );

  constructor(readonly world: World) {}

  now(): number {
    return this.world.clock.now().getTime();
  }

  today(): string {
    return today(this.world);
  }

  nameOf(ci: string): string | undefined {
    return this.world.people.byCi(ci)?.name;
  }

  /** Closed assets too, and a bank's cards with its accounts. */
  holdings(person: Person, institutionId: string): Asset[] {
    const key = holderKey(person.ci, institutionId);
    const edits = ledgerEdits(this.world).get(key) ?? NO_EDITS;
    const base = edits.replaced ? undefined : this.everythingOf(person);
    const known = this.edited.get(key);
    if (known && known.base === base && known.edits === edits) return known.assets;
    const held = base?.filter((asset) => asset.institutionId === institutionId) ?? [];
    return this.edited.set(key, { base, edits, assets: applyEdits(held, edits) }).assets;
  }

  assetsAt(ci: string, { institutionId, industry }: Organisation): Asset[] {
    const person = this.world.people.byCi(ci);
    const held = person ? this.holdings(person, institutionId) : [];
    if (industry !== 'card') return held.filter((asset) => asset.kind !== 'card');
    // A card issuer's loans are card loans, but a bank's loans are not its card business's.
    return findInstitution(institutionId)?.kind === 'card'
      ? held
      : held.filter((asset) => asset.kind === 'card');
  }

  private everythingOf(person: Person): Asset[] {
    const key = JSON.stringify([person.ci, person.choices, person.deeds, this.today()]);
    return this.generated.get(key) ?? this.generated.set(key, generateAssets(person, this.today()));
  }
}

const networks = new WeakMap<World, Network>();

export function networkOf(world: World): Network {
  const network = networks.get(world) ?? new Network(world);
  networks.set(world, network);
  return network;
}
