import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { Refusal } from '../../core/refusal';
import { assetKey, type Asset } from '../ledger/model';
import type { Network } from '../network';
import { ledgerEdits } from '../tables';
import {
  addChosenAssets,
  chosenAssets,
  chosenEntry,
  chosenPurchase,
  entryFrom,
  instant,
  purchaseFrom,
  type Editing,
} from './chosen-assets';
import { editsOf, noEdits } from './edits';
import { readHolder } from './holder';
import { ledgerView } from './ledger-view';

const naming = z.object({ asset: z.string().optional() });

/** The asset that the body names, or else the first of that kind. */
function namedAsset(held: Asset[], body: unknown, kind?: Asset['kind']): string {
  const { asset: key } = naming.parse(body);
  const asset = held.find((it) => (!kind || it.kind === kind) && (!key || assetKey(it) === key));
  if (!asset) throw new Refusal(404, 'unknown_asset', 'The person holds no such asset there');
  return assetKey(asset);
}

/** The key of the asset that has a row with this number or approval number. */
function holderOfRow(held: Asset[], body: unknown, number: string): string {
  const holders = held.filter((asset) =>
    asset.kind === 'card'
      ? asset.purchases.some((it) => it.approvalNumber === number)
      : asset.kind === 'deposit' && asset.entries.some((it) => it.number === number),
  );
  return namedAsset(holders, body);
}

type Edit = (editing: Editing, body: unknown, held: () => Asset[]) => void;

const EDITS: Record<string, Edit> = {
  'PUT /holdings': (editing, body) => {
    Object.assign(editing.edits, noEdits(), { replaced: true });
    addChosenAssets(chosenAssets.parse(body), editing);
  },
  'POST /holdings': (editing, body) => addChosenAssets(chosenAssets.parse(body), editing),
  'POST /entries': (editing, body, held) => {
    const { entries } = z.object({ entries: z.array(chosenEntry) }).parse(body);
    const rows = editsOf(editing.edits, namedAsset(held(), body, 'deposit'));
    rows.entries = rows.entries.concat(entries.map((entry) => entryFrom(entry, editing)));
  },
  'POST /purchases': (editing, body, held) => {
    const { purchases } = z.object({ purchases: z.array(chosenPurchase) }).parse(body);
    const rows = editsOf(editing.edits, namedAsset(held(), body, 'card'));
    rows.purchases = rows.purchases.concat(purchases.map((it) => purchaseFrom(it, editing)));
  },
  'POST /purchase-change': (editing, body, held) => {
    const {
      approvalNumber,
      at = editing.now,
      amount,
    } = z
      .object({ approvalNumber: z.string(), at: instant.optional(), amount: z.int().optional() })
      .parse(body);
    const rows = editsOf(editing.edits, holderOfRow(held(), body, approvalNumber));
    rows.changes[approvalNumber] = { at, amount };
  },
  'POST /restate': (editing, body, held) => {
    const { approvalNumber, ...restatement } = z
      .object({
        approvalNumber: z.string(),
        amount: z.int().optional(),
        wonKnown: z.boolean().optional(),
      })
      .parse(body);
    const rows = editsOf(editing.edits, holderOfRow(held(), body, approvalNumber));
    rows.restated = { ...rows.restated, [approvalNumber]: restatement };
  },
  'POST /withdraw': (editing, body, held) => {
    const { number } = z.object({ number: z.string() }).parse(body);
    const rows = editsOf(editing.edits, holderOfRow(held(), body, number));
    rows.withdrawn = [...(rows.withdrawn ?? []), number];
  },
  'POST /close': (editing, body, held) => {
    editsOf(editing.edits, namedAsset(held(), body)).closedAt = editing.now;
  },
};

/** Each edit answers with the keys of the assets then held, and leaves the ledger built. */
export function mountHoldingsControl(app: FastifyInstance, network: Network): void {
  app.get('/mydata/ledger', (request) => {
    const { person, institutionId } = readHolder(network, request.query);
    return ledgerView(network.holdings(person, institutionId), network.now());
  });

  for (const [route, edit] of Object.entries(EDITS)) {
    const [method = '', path = ''] = route.split(' ');
    app.route({
      method,
      url: `/mydata${path}`,
      handler({ body }) {
        const { person, institutionId, key } = readHolder(network, body);
        const table = ledgerEdits(network.world);
        const edits = structuredClone(table.get(key)) ?? noEdits();
        const held = (): Asset[] => network.holdings(person, institutionId);
        edit({ edits, institutionId, now: network.now(), today: network.today() }, body, held);
        table.set(key, edits);
        return { assets: held().map(assetKey) };
      },
    });
  }
}
