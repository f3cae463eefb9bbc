import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import type { Credentials, Industry, LinkDetail } from '@csf/contract/links/schemas';
import type { LinkTerms } from '@csf/contract/links/terms';
import type { LoggedCall } from '@csf/sandbox/mydata/control/call-log';
import type { LedgerView } from '@csf/sandbox/mydata/control/ledger-view';
import { approve } from './approvals/approve';
import type { TestMember, TestSystem } from './client';

export const RETURN_URL = 'http://127.0.0.1:3000/link/return';

/** One member at one institution: what they do in the app, and the sandbox's controls of it. */
export class Customer {
  constructor(
    readonly system: TestSystem,
    readonly member: TestMember,
    readonly institutionId = 'kakaobank',
  ) {}

  /** As in `bank('PUT /holdings', { accounts: [{ opening: 500 }] })`. */
  bank<Reply = unknown>(route: string, fields: object = {}): Promise<Reply> {
    const [method, path] = route.split(' ');
    const holder = { phone: this.member.person.phone, institutionId: this.institutionId };
    return method === 'GET'
      ? this.system.control(`GET /mydata${path}?${new URLSearchParams(holder)}`)
      : this.system.control(`${method} /mydata${path}`, { ...holder, ...fields });
  }

  async misbehave(...rules: object[]): Promise<void> {
    await this.bank('PUT /replies', { rules });
  }

  ledger(): Promise<LedgerView> {
    return this.bank('GET /ledger');
  }

  async calls(): Promise<LoggedCall[]> {
    return (await this.bank<{ items: LoggedCall[] }>('GET /calls')).items;
  }

  async liveTokens(): Promise<number> {
    return (await this.bank<{ items: unknown[] }>('GET /tokens')).items.length;
  }

  /** Asks for an approval, and gives it in the certificate app. */
  approve(consent?: Partial<LinkTerms>): Promise<string> {
    return approve(this.system, this.member, {
      purpose: 'link',
      institutionIds: [this.institutionId],
      consent,
    });
  }

  /** Links or reconnects with the certificate app. The history waits for the jobs to run. */
  async link(consent?: Partial<LinkTerms>): Promise<LinkDetail> {
    const body = { institutionId: this.institutionId, approvalId: await this.approve(consent) };
    return this.member.call('POST /links', { body });
  }

  /** Fills in the institution's own sign-in page. */
  async signIn(industry?: Industry, choices: object = {}): Promise<Credentials> {
    const body = { institutionId: this.institutionId, industry, redirectUri: RETURN_URL };
    const page = await this.member.call('POST /links/bank-page', { body });
    const url = page.url ?? page.app?.android.openUrl;
    const { code, state } = await this.system.control<Credentials>('POST /mydata/sign-in', {
      url,
      ...choices,
    });
    return { code, state, redirectUri: RETURN_URL };
  }

  async linkByPage(industry?: Industry, choices?: object): Promise<LinkDetail> {
    const body = {
      institutionId: this.institutionId,
      credentials: await this.signIn(industry, choices),
    };
    return this.member.call('POST /links', { body });
  }

  async detail(): Promise<LinkDetail> {
    return this.member.call('GET /links/:id', { params: await this.#linkParams() });
  }

  async sync(): Promise<LinkDetail> {
    return this.member.call('POST /links/:id/sync', { params: await this.#linkParams() });
  }

  async unlink(): Promise<void> {
    await this.member.call('DELETE /links/:id', { params: await this.#linkParams() });
  }

  /** Every page of an account's history. */
  async history(
    accountId: string,
    query: { month?: string; limit?: number } = {},
  ): Promise<AccountTransaction[]> {
    const rows: AccountTransaction[] = [];
    let cursor: string | undefined;
    do {
      const request = { params: { id: accountId }, query: { limit: 100, ...query, cursor } };
      const page = await this.member.call('GET /accounts/:id/transactions', request);
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return rows;
  }

  async #linkParams(): Promise<{ id: string }> {
    const { items } = await this.member.call('GET /links');
    const link = items.find(({ institutionId }) => institutionId === this.institutionId);
    if (!link) throw new Error(`${this.institutionId} is not linked`);
    return { id: link.id };
  }
}

/** A new member, whose holdings at the institution are these, or else those of their generated life. */
export async function newCustomer(
  system: TestSystem,
  holdings?: object,
  institutionId?: string,
): Promise<Customer> {
  const customer = new Customer(system, await system.newMember(), institutionId);
  if (holdings) await customer.bank('PUT /holdings', holdings);
  return customer;
}
