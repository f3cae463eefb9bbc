import { addMonths } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { accountKey, assetKey, type Asset } from '../ledger/model';
import { OPERATOR } from '../operator';
import type { Organisation } from '../organisations';
import { OAuthRefusal } from '../wire/refusal';
import { booleanField, dayField, firstProblem } from '../wire/scalars';

/** What a member agreed that a provider may send. */
export interface Terms {
  scheduled: boolean;
  /** The last day on which the consent holds. */
  endsOn: string;
  purpose: string;
  memos: boolean;
  merchants: boolean;
  /** Asset keys; absent when every asset is covered, future ones too. */
  assets?: string[];
  /** Those that a signed consent names. Absent where the provider's own page asked. */
  scopes?: string[] | undefined;
}

export const LONGEST_YEARS = 5;
const EVERY_ASSET = 'all_asset';

const signedDocument = z.object({
  snd_org_code: z.string(),
  rcv_org_code: z.literal(OPERATOR.orgCode),
  is_scheduled: booleanField,
  end_date: dayField,
  purpose: z.string().min(1).max(150),
  period: dayField,
  is_consent_trans_memo: booleanField.default(false),
  is_consent_merchant_name_regno: booleanField.default(false),
  target_info: z
    .array(
      z.object({
        scope: z.string(),
        asset_list: z
          .array(z.object({ asset: z.string(), seqno: z.string().optional() }))
          .default([]),
      }),
    )
    .optional(),
});

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new OAuthRefusal('invalid_request', 'the signed consent is not JSON');
  }
}

export function readSignedTerms(text: string, organisation: Organisation, today: string): Terms {
  const parsed = signedDocument.safeParse(parseJson(text));
  if (!parsed.success) {
    throw new OAuthRefusal('invalid_request', `consent: ${firstProblem(parsed.error)}`);
  }
  const document = parsed.data;
  if (document.snd_org_code !== organisation.code) {
    throw new OAuthRefusal('invalid_grant', 'the consent was signed for another provider');
  }
  if (document.end_date < today || document.end_date > addMonths(today, 12 * LONGEST_YEARS)) {
    throw new OAuthRefusal('invalid_request', 'consent: end_date');
  }
  const assets = document.target_info
    ?.flatMap((target) => target.asset_list)
    .map(({ asset, seqno }) => accountKey(asset, seqno));
  return {
    scheduled: document.is_scheduled,
    endsOn: document.end_date,
    purpose: document.purpose,
    memos: document.is_consent_trans_memo,
    merchants: document.is_consent_merchant_name_regno,
    assets: assets?.includes(EVERY_ASSET) ? undefined : assets,
    scopes: document.target_info?.map(({ scope }) => scope),
  };
}

export function covers(terms: Terms, asset: Asset): boolean {
  return terms.assets?.includes(assetKey(asset)) ?? true;
}

const SCOPES = {
  bank: ['bank.deposit', 'bank.loan'],
  card: ['card.card', 'card.bill', 'card.loan'],
  capital: ['capital.loan'],
};

function scopesOfAsset(asset: Asset, { industry }: Organisation): string[] {
  if (asset.kind === 'card') return ['card.card', 'card.bill'];
  if (asset.kind === 'loan') return [`${industry}.loan`];
  return asset.overdraft ? SCOPES.bank : ['bank.deposit'];
}

/** The provider derives the scopes from the assets that the member chose, within those signed. */
export function scopesFor(terms: Terms, organisation: Organisation, held: Asset[]): string[] {
  const chosen = terms.assets
    ? held.filter((asset) => covers(terms, asset)).flatMap((it) => scopesOfAsset(it, organisation))
    : SCOPES[organisation.industry];
  const signed = chosen.filter((scope) => terms.scopes?.includes(scope) ?? true);
  return [`${organisation.industry}.list`, ...new Set(signed)];
}
