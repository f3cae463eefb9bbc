import { createHash } from 'node:crypto';
import {
  changeSeenAt,
  isOpen,
  type Asset,
  type Card,
  type Purchase,
  type PurchaseChange,
} from '../ledger/model';
import { covers } from '../oauth/terms';
import { orgCodeOf } from '../organisations';
import { wireDay, wireMoney, wireTime, type Fields } from '../wire/scalars';
import { askedAsset, ifChanged, type Api, type Call } from './call';
import { assetPage, pageOf, resultOf } from './paging';
import { dayWindow } from './windows';

const CARD_TYPE = { credit: '01', debit: '02' };
const UNREGISTERED_BANK = 'ZZZZ0000';

export function isCard(asset: Asset): asset is Card {
  return asset.kind === 'card';
}

function list(call: Call): Fields {
  const rows = call.assets
    .filter(isCard)
    .filter((card) => isOpen(card, call.now))
    .map((card) => ({
      card_id: card.id,
      card_num: `${card.number.slice(0, 6)}******${card.number.slice(-4)}`,
      is_consent: covers(call.grant.terms, card),
      card_name: card.name,
      card_member: 1,
      card_type: CARD_TYPE[card.type],
    }));
  return assetPage(call, 'card', rows);
}

function basic(call: Call): Fields {
  const card = askedAsset(call, isCard);
  const isDebit = card.type === 'debit';
  const bankId = isDebit ? card.institutionId : card.paidFrom?.institutionId;
  return ifChanged(call, {
    is_trans_payable: true,
    is_cash_card: isDebit,
    linked_bank_code: bankId ? orgCodeOf(bankId, 'bank').slice(2) : UNREGISTERED_BANK,
    account_num: card.paidFrom?.number,
    card_brand: 'I01',
    annual_fee: card.annualFee,
    issue_date: wireDay(card.issuedOn),
  });
}

/** An invented business number, the same for a merchant everywhere. */
function businessNumber(merchant: string): string {
  const digits = String(createHash('sha256').update(merchant).digest().readUInt32BE() % 1e5);
  return `000-00-${digits.padStart(5, '0')}`;
}

export function merchantFields(call: Call, { merchant, abroad }: Purchase): Fields {
  if (!call.grant.terms.merchants) return {};
  return {
    merchant_name: merchant,
    merchant_regno: abroad ? undefined : businessNumber(merchant),
  };
}

/** A row of the reply: a purchase as approved, or as cancelled or corrected. */
interface Approval {
  purchase: Purchase;
  change?: PurchaseChange;
}

function statusOf({ purchase, change }: Approval): string {
  if (change) return change.amount === undefined ? '02' : '03';
  return purchase.unapproved ? '04' : '01';
}

function amountFields({ purchase, change }: Approval): Fields {
  const { abroad, amount, instalments } = purchase;
  if (!abroad) {
    return { approved_amt: amount, modified_amt: change?.amount, total_install_cnt: instalments };
  }
  const corrected = change?.amount && wireMoney((abroad.amount * change.amount) / amount);
  return {
    approved_amt: wireMoney(abroad.amount),
    modified_amt: corrected,
    country_code: abroad.country,
    currency_code: abroad.currency,
    krw_amt: abroad.wonKnown ? (change?.amount ?? amount) : undefined,
  };
}

function approvalRow(call: Call, card: Card, approval: Approval): Fields {
  return {
    approved_num: approval.purchase.approvalNumber,
    approved_dtime: wireTime(approval.purchase.at),
    status: statusOf(approval),
    pay_type: CARD_TYPE[card.type],
    trans_dtime: approval.change && wireTime(approval.change.at),
    ...merchantFields(call, approval.purchase),
    ...amountFields(approval),
  };
}

function approvals(call: Call, place: 'domestic' | 'overseas'): Fields {
  const card = askedAsset(call, isCard);
  const inWindow = dayWindow(call);
  const replaces = call.organisation.quirks.changes === 'replace';
  return pageOf(call, 'approved', (asOf) => {
    const rows: Approval[] = [];
    for (const purchase of card.purchases) {
      if (purchase.at > asOf || Boolean(purchase.abroad) !== (place === 'overseas')) continue;
      const change = changeSeenAt(purchase, asOf);
      const approvedNow = inWindow(purchase.at);
      if (approvedNow && !(change && replaces)) rows.push({ purchase });
      if (change && (inWindow(change.at) || (approvedNow && replaces))) {
        rows.push({ purchase, change });
      }
    }
    rows.sort(
      (first, second) =>
        (first.change ?? first.purchase).at - (second.change ?? second.purchase).at,
    );
    return resultOf(rows.reverse(), (row) => approvalRow(call, card, row));
  });
}

export const CARD_APIS: Api[] = [
  { method: 'GET', path: '/cards', scope: 'list', answer: list },
  { method: 'GET', path: '/cards/:card_id', scope: 'card', answer: basic },
  ...(['domestic', 'overseas'] as const).map<Api>((place) => ({
    method: 'GET',
    path: `/cards/:card_id/approval-${place}`,
    scope: 'card',
    answer: (call) => approvals(call, place),
  })),
];
