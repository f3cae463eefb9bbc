import { findInstitution } from '@csf/contract/institutions/directory';
import { mainIndustry } from '@csf/contract/links/linkable';
import type { Industry } from '@csf/contract/links/schemas';
import type { LinkTerms } from '@csf/contract/links/terms';
import { addMonths, seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { AppError } from '../../../platform/errors';
import { orgsOf } from '../portal/directory';
import { refusalOf } from '../refusals';
import { toWireDay } from '../wire/scalars';
import { mydataSettings } from '../settings';
import type { Org } from '../types';

const WEEKLY = '1/w';
const UNTIL_DELETION_IS_ASKED = '99991231';
const PURPOSE = '본인신용정보 통합조회와 신용관리 서비스 이용';

/** Only what the app shows. */
const SCOPES: Record<Industry, string[]> = {
  bank: ['bank.list', 'bank.deposit', 'bank.loan'],
  card: ['card.list', 'card.card', 'card.bill', 'card.loan'],
  capital: ['capital.list', 'capital.loan'],
};

/** An institution's businesses, or the refusal that says why it cannot be linked. */
export async function linkableOrgs(
  context: Context,
  institutionId: string,
): Promise<[Org, ...Org[]]> {
  const institution = findInstitution(institutionId);
  if (!institution) throw new AppError('institution_unknown');
  if (!mainIndustry(institution)) throw new AppError('institution_not_linkable');
  const [main, ...others] = await orgsOf(context, institutionId).catch((error: unknown) => {
    throw refusalOf(context, error);
  });
  if (!main) throw new AppError('institution_not_linkable');
  return [main, ...others];
}

function documentFor(context: Context, org: Org, terms: LinkTerms): object {
  return {
    snd_org_code: org.code,
    rcv_org_code: context.read(mydataSettings).MYDATA_ORG_CODE,
    is_scheduled: String(terms.backgroundSync),
    ...(terms.backgroundSync && { fnd_cycle: WEEKLY, add_cycle: WEEKLY }),
    end_date: toWireDay(addMonths(seoulDay(context.clock.now()), terms.years * 12)),
    purpose: PURPOSE,
    period: UNTIL_DELETION_IS_ASKED,
    ...(org.industry === 'bank' && { is_consent_trans_memo: String(terms.memos) }),
    ...(org.industry === 'card' && { is_consent_merchant_name_regno: String(terms.merchantNames) }),
    target_info: SCOPES[org.industry].map((scope) =>
      scope.endsWith('.list') ? { scope } : { scope, asset_list: [{ asset: 'all_asset' }] },
    ),
  };
}

/** What the member signs to link an institution: one document for each of its businesses. */
export async function consentDocuments(
  context: Context,
  institutionId: string,
  terms: LinkTerms,
): Promise<{ org: Org; text: string }[]> {
  const orgs = await linkableOrgs(context, institutionId);
  return orgs.map((org) => ({
    org,
    text: JSON.stringify(documentFor(context, org, terms)),
  }));
}
