import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import type { ImportFile, ImportReply } from '@csf/contract/imports/schemas';
import type { Period } from '@csf/contract/ledger/entries';
import { shiftMonth } from '@csf/contract/time/seoul';
import type { TestClient } from './client';
import { readSample } from './statements/samples';

export function sampleUpload(name: string): ImportFile {
  const { fileName, bytes, password } = readSample(name);
  return { fileName, file: bytes.toString('base64'), password };
}

export function importSample(member: TestClient, name: string): Promise<ImportReply> {
  return member.call('POST /imports', { body: sampleUpload(name) });
}

/** Every page of every account's history. */
export async function transactionsHeld(member: TestClient): Promise<AccountTransaction[]> {
  const rows: AccountTransaction[] = [];
  for (const { id } of (await member.call('GET /accounts')).items) {
    let cursor: string | undefined;
    do {
      const request = { params: { id }, query: { limit: 100, cursor } };
      const page = await member.call('GET /accounts/:id/transactions', request);
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  return rows;
}

/** The spending of every month that the period touches. */
export async function spentIn(member: TestClient, { from, to }: Period): Promise<number> {
  let spent = 0;
  for (let month = from.slice(0, 7); month <= to; month = shiftMonth(month, 1)) {
    spent += (await member.call('GET /cards', { query: { month } })).spent;
  }
  return spent;
}
