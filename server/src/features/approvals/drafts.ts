import { RECORDS_TARGET } from '@csf/contract/approvals/limits';
import type { ApprovalPurpose, ApprovalRequest } from '@csf/contract/approvals/schemas';
import { RAISE_NEEDS } from '@csf/contract/config/offering';
import { findInstitution } from '@csf/contract/institutions/directory';
import type { Language } from '@csf/contract/language';
import { DEFAULT_LINK_TERMS } from '@csf/contract/links/terms';
import { nameItems } from '@csf/contract/raise/items';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { Account } from '../../platform/members/member';
import { requireOffered } from '../../platform/offered';
import { bureausOf } from '../../providers/bureau';
import { consentDocuments } from '../../providers/mydata/consent/consent-document';
import type { Org } from '../../providers/mydata/types';
import { recordsDocument } from './records-document';
import type { ConsentDraft } from './tables';

export function targetsOf(request: ApprovalRequest): string[] {
  return request.purpose === 'link' ? [...new Set(request.institutionIds)] : [RECORDS_TARGET];
}

export const REQUEST_TITLES: Record<ApprovalPurpose, Record<Language, string>> = {
  raise: { ko: '신용점수 올리기: 납부 내역 제출', en: 'Raise your score: send payment records' },
  renewal: { ko: '신용점수 올리기: 1년간 자동 연장', en: 'Raise your score: renew for a year' },
  link: { ko: '자산 연결: 개인신용정보 전송 요구', en: 'Link accounts: send my financial data' },
};

export function requireConsentFor(member: Account, purpose: ApprovalPurpose): void {
  if (purpose === 'link' && !member.consents.mydata) {
    throw new AppError('consent_required', { consent: 'mydata' });
  }
}

function institutionTitle(id: string, language: Language): string {
  const institution = findInstitution(id);
  return (language === 'en' ? institution?.nameEn : undefined) ?? institution?.name ?? id;
}

/** With the provider that a link's consent is for. */
type AddressedDraft = ConsentDraft & { org?: Org };

/** The documents that this request asks the member to sign. */
export async function draftsFor(
  { context, language }: { context: Context; language: Language },
  request: ApprovalRequest,
  askedAt: Date,
): Promise<AddressedDraft[]> {
  requireOffered(context, request.purpose === 'link' ? ['mydata'] : RAISE_NEEDS);
  if (request.purpose !== 'link') {
    const bureaus = bureausOf(context);
    const title = `${nameItems(request.items, language)} → ${bureaus.join(', ')}`;
    const document = recordsDocument(request, bureaus, askedAt);
    return [{ target: RECORDS_TARGET, business: null, title, document }];
  }
  const terms = request.consent ?? DEFAULT_LINK_TERMS;
  const drafts: AddressedDraft[] = [];
  for (const id of targetsOf(request)) {
    const title = institutionTitle(id, language);
    for (const { org, text } of await consentDocuments(context, id, terms)) {
      drafts.push({ target: id, business: org.industry, title, document: text, org });
    }
  }
  return drafts;
}
