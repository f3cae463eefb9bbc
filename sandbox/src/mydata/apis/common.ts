import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { isOpen, WON, type DepositAccount, type LoanAccount } from '../ledger/model';
import type { Network } from '../network';
import { covers } from '../oauth/terms';
import { OPERATOR } from '../operator';
import { findOrganisation, type Industry } from '../organisations';
import { ApiRefusal } from '../wire/refusal';
import { readInput } from '../wire/requests';
import { encode, SUCCESS, wireDay, wireTime, type Fields } from '../wire/scalars';
import { TRANSACTION_HEADER } from '../wire/transaction-ids';
import type { Api, Call } from './call';
import { assetPage } from './paging';

export const consents: Api = {
  method: 'GET',
  path: '/consents',
  scope: 'list',
  answer({ grant: { terms }, organisation: { industry } }) {
    const cycle = terms.scheduled ? '1/w' : undefined;
    return {
      is_scheduled: terms.scheduled,
      fnd_cycle: cycle,
      add_cycle: cycle,
      end_date: wireDay(terms.endsOn),
      purpose: terms.purpose,
      period: '99991231',
      is_consent_trans_memo: industry === 'bank' ? terms.memos : undefined,
      is_consent_merchant_name_regno: industry === 'card' ? terms.merchants : undefined,
    };
  },
};

function accountRow(call: Call, account: DepositAccount | LoanAccount): Fields {
  const deposit = account.kind === 'deposit' ? account : undefined;
  return {
    account_num: account.number,
    is_consent: covers(call.grant.terms, account),
    seqno: account.seqno,
    is_foreign_deposit: deposit && Object.keys(deposit.opening).some((code) => code !== WON),
    prod_name: account.name,
    is_minus: deposit && deposit.overdraft !== undefined,
    account_type: account.type,
    account_status: '01',
  };
}

export function accountList(call: Call): Fields {
  const accounts = call.assets.filter((asset) => asset.kind !== 'card');
  const rows = accounts
    .filter((account) => isOpen(account, call.now))
    .sort((first, second) => (first.type + first.number).localeCompare(second.type + second.number))
    .map((account) => accountRow(call, account));
  const page = assetPage(call, 'account', rows);
  const [firstOpened = ''] = accounts.map((account) => account.openedOn).sort();
  return page.account_list ? { reg_date: wireDay(firstOpened), ...page } : page;
}

/** Some providers give only the day of a transaction. */
export function transactionTime({ organisation }: Call, at: number): string {
  return wireTime(at).slice(0, organisation.quirks.datesOnly ? 8 : 14);
}

const catalogueQuery = z.object({ org_code: z.string(), client_id: z.literal(OPERATOR.clientId) });

/** `/<industry>/apis`, which needs no token. The API codes are the sandbox's own. */
export function serveCatalogue(
  app: FastifyInstance,
  network: Network,
  industry: Industry,
  apis: Api[],
): void {
  app.get(`/${industry}/apis`, async (request) => {
    if (!network.transactionIds.accept(request)) throw new ApiRefusal('40002', TRANSACTION_HEADER);
    const query = readInput(catalogueQuery, request.query);
    if (findOrganisation(query.org_code)?.industry !== industry) throw new ApiRefusal('40303');
    const rows = apis.map((api, index) => ({
      api_code: `ZZ${String(index + 1).padStart(2, '0')}`,
      api_uri: api.path.replace(':card_id', '{card_id}'),
    }));
    return encode({ ...SUCCESS, version: 'v2', api_cnt: rows.length, api_list: rows });
  });
}
