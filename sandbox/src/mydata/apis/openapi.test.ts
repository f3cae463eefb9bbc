import { existsSync, readFileSync } from 'node:fs';
import { Ajv } from 'ajv';
import { expect, onTestFinished, test } from 'vitest';
import { startTestSandbox } from '../../testing';
import { Caller } from '../testing/caller';

const EXTRACT = new URL(
  '../../../../../shared/data/mydata/openapi_v202109_extract.json',
  import.meta.url,
);

const QUERY = {
  search_timestamp: '0',
  limit: '500',
  from_date: '20260311',
  to_date: '20270310',
  from_month: '202604',
  to_month: '202703',
  charge_month: '202702',
};

const HOLDERS = [
  ...['kakaobank', 'k-bank', 'toss-bank', 'industrial-bank-of-korea', 'ok-savings-bank'].map(
    (id) => [id, 'bank'],
  ),
  ['kakaobank', 'card'],
  ['hyundai-card', 'card'],
  ['hyundai-capital', 'capital'],
];

/** The inputs with which each asset that a path serves is asked about. */
function subjectsOf(path, { accounts, loans, cards }) {
  const named = ({ number, seqno }) => ({ account_num: number, ...(seqno && { seqno }) });
  if (path.includes('{card_id}')) return cards.map((card) => ({ card_id: card.id }));
  if (path.includes('/deposit/')) return accounts.map(named);
  if (!/(bank|capital)\/.*loans?\//.test(path)) return [{}];
  const overdrafts = path.endsWith('transactions') ? [] : accounts.filter((it) => it.overdraft);
  return [...loans, ...overdrafts].map(named);
}

test.runIf(existsSync(EXTRACT))(
  "every path's replies fit the standard's OpenAPI file",
  async () => {
    const sandbox = await startTestSandbox();
    onTestFinished(() => sandbox.close());
    const openApi = JSON.parse(readFileSync(EXTRACT, 'utf8'));
    const ajv = new Ajv({ strict: false }).addSchema(openApi, 'standard');
    const person = sandbox.world.people.require('01000000201');
    const checked = new Set();

    for (const [institutionId, industry] of HOLDERS) {
      const caller = await new Caller(sandbox, person, institutionId, industry).consent();
      const ledger = await caller.control('GET /ledger');
      const prefix = `/v1/${industry}`;
      for (const path of Object.keys(openApi.paths).filter((it) => it.startsWith(prefix))) {
        const [[method, operation]] = Object.entries(openApi.paths[path]);
        const [{ schema }] = Object.values(operation.responses['200'].content);
        for (const { card_id, ...subject } of subjectsOf(path, ledger)) {
          const route = `${method.toUpperCase()} ${path.slice(prefix.length).replace('{card_id}', card_id)}`;
          const reply = await caller.call(route, { ...QUERY, ...subject });
          ajv.validate(`standard${schema.$ref}`, reply);
          expect([route, reply.rsp_code, ajv.errors]).toEqual([route, '00000', null]);
          checked.add(path);
        }
      }
    }
    expect(checked.size).toBe(24);
  },
);
