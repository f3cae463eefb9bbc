import { randomBytes } from 'node:crypto';
import { addMonths } from '@csf/contract/time/seoul';
import { answerRequests, findRequest, openRequest } from '../../approvals/requests';
import { today } from '../../core/world';
import type { Person } from '../../people/person';
import type { TestSandbox } from '../../testing';
import { OPERATOR } from '../operator';
import { findOrganisation, orgCodeOf, RELAY_ORG_CODE, type Industry } from '../organisations';
import { wireDay } from '../wire/scalars';

type Text = Record<string, string>;
/** Whatever `JSON.parse` gives: the tests, not the types, say what a reply holds. */
type Json = ReturnType<typeof JSON.parse>;

export function transactionId(): string {
  return `${OPERATOR.orgCode}M${randomBytes(7).toString('hex').toUpperCase()}`;
}

/** A bare operator for the sandbox's own tests: one person at one organisation. */
export class Caller {
  readonly orgCode: string;
  tokens: Text = {};

  constructor(
    private readonly sandbox: TestSandbox,
    readonly person: Person,
    private readonly institutionId: string,
    private readonly industry: Industry = 'bank',
  ) {
    this.orgCode = orgCodeOf(institutionId, industry);
  }

  async form(path: string, fields: Text): Promise<Json> {
    const client = { client_id: OPERATOR.clientId, client_secret: OPERATOR.clientSecret };
    const response = await fetch(`${this.sandbox.url}/mydata${path}`, {
      method: 'POST',
      headers: { 'x-api-tran-id': transactionId() },
      body: new URLSearchParams({ org_code: this.orgCode, ...client, ...fields }),
    });
    return response.json();
  }

  /** Signs a consent and keeps the tokens. */
  async consent(terms: object = {}, fields: Text = {}): Promise<this> {
    const consent = JSON.stringify({
      snd_org_code: this.orgCode,
      rcv_org_code: OPERATOR.orgCode,
      is_scheduled: 'true',
      end_date: wireDay(addMonths(today(this.sandbox.world), 12)),
      purpose: '통합조회',
      period: '99991231',
      is_consent_trans_memo: 'true',
      is_consent_merchant_name_regno: 'true',
      ...terms,
    });
    const relay = findOrganisation(this.orgCode)?.viaRelay ? RELAY_ORG_CODE : '0000000000';
    const txId = `MD_${OPERATOR.orgCode}_${this.orgCode}_${relay}_ZA00000000_20270310120000_000000000001`;
    const { world } = this.sandbox;
    const { certTxId } = openRequest(world, this.person, {
      signTxId: transactionId(),
      title: '전송 요구',
      consents: [{ txId, title: '전송 요구', content: consent }],
    });
    answerRequests(world, this.person, 'approved', certTxId);
    const password = findRequest(world, certTxId)?.consents[0]?.signature ?? '';
    this.tokens = await this.form('/oauth/2.0/token', {
      grant_type: 'password',
      tx_id: txId,
      ca_code: 'ZA00000000',
      username: this.person.ci,
      password,
      password_len: String(password.length),
      request_type: '1',
      auth_type: '1',
      consent_type: '1',
      consent,
      consent_len: String(consent.length),
      cert_tx_id: certTxId,
      ...fields,
    });
    return this;
  }

  authorize(query: Text = {}): Promise<Response> {
    const parameters = new URLSearchParams({
      org_code: this.orgCode,
      response_type: 'code',
      client_id: OPERATOR.clientId,
      redirect_uri: 'http://127.0.0.1:3000/link/return',
      app_scheme: 'example://',
      state: 'abc123',
      ...query,
    });
    return fetch(`${this.sandbox.url}/mydata/v2/oauth/2.0/authorize?${parameters}`, {
      redirect: 'manual',
      headers: { 'x-api-tran-id': transactionId(), 'x-user-ci': this.person.ci },
    });
  }

  /** As in `send('GET /accounts', { limit: '500' })`. */
  send(
    route: string,
    input: Text = {},
    headers: Text = {},
    signal?: AbortSignal,
  ): Promise<Response> {
    const [method, path] = route.split(' ');
    const fields = { org_code: this.orgCode, ...input };
    const query = method === 'GET' ? `?${new URLSearchParams(fields)}` : '';
    return fetch(`${this.sandbox.url}/mydata/v2/${this.industry}${path}${query}`, {
      method,
      signal,
      body: method === 'GET' ? undefined : JSON.stringify(fields),
      headers: {
        authorization: `Bearer ${this.tokens.access_token}`,
        'content-type': 'application/json; charset=UTF-8',
        'x-api-tran-id': transactionId(),
        'x-api-type': 'user-refresh',
        ...headers,
      },
    });
  }

  async call(route: string, input: Text = {}, headers: Text = {}): Promise<Json> {
    return (await this.send(route, input, headers)).json();
  }

  /** As in `control('PUT /holdings', { cards: [{}] })`, for this person and institution. */
  async control(route: string, body: object = {}): Promise<Json> {
    const [method, path] = route.split(' ');
    const holder = { phone: this.person.phone, institutionId: this.institutionId };
    const response = await (method === 'GET'
      ? this.sandbox.send(`GET /control/mydata${path}?${new URLSearchParams(holder)}`)
      : this.sandbox.send(`${method} /control/mydata${path}`, { ...holder, ...body }));
    if (!response.ok) throw new Error(await response.text());
    return response.json();
  }
}
