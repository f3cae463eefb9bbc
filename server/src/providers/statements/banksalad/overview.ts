import { MAX_SCORE } from '@csf/contract/credit/grade';
import type { Sheet } from '../files/sheet';
import { blockOf, type Item, itemsIn, itemsOf } from './blocks';

const INVESTMENTS = '투자성 자산';

/** A line of 재무현황, which lists every asset and debt. Later blocks repeat some, with details. */
export interface Line {
  group: string;
  name: string;
  amount: number;
}

export interface Asset extends Line {
  company: string | undefined;
}

export interface Overview {
  holder: string | undefined;
  score: number | undefined;
  assets: Asset[];
  debts: Line[];
  loans: Item[];
}

/** A group's name is on its first row only, and an empty group still has a row. */
function linesOf(items: Item[]): Line[] {
  let group = '';
  return items.flatMap((item) => {
    group = item.text('항목') ?? group;
    const [name, amount] = [item.text('상품명'), item.won('금액')];
    if (!name && !amount) return [];
    return [{ group, name: name ?? group, amount: amount ?? item.refuse('금액') }];
  });
}

/** Assets and debts are side by side, under the same three headings. */
function balanceSheetOf(sheet: Sheet): { assets: Line[]; debts: Line[] } {
  const { headings, rows } = blockOf(sheet, '재무현황', '상품명');
  const second = headings.indexOf('항목', headings.indexOf('항목') + 1);
  const isLeft = (at: number): boolean => second < 0 || at < second;
  const side = (left: boolean): string[] =>
    headings.map((word, at) => (isLeft(at) === left ? word : ''));
  return {
    assets: linesOf(itemsOf(sheet, side(true), rows)),
    debts: linesOf(itemsOf(sheet, side(false), rows)),
  };
}

function scoreOf(customer: Item | undefined): number | undefined {
  const score = Number(customer?.text('신용점수(KCB)')?.replace(/,| ?점$/g, ''));
  return Number.isInteger(score) && score > 0 && score <= MAX_SCORE ? score : undefined;
}

export function readOverview(sheet: Sheet): Overview {
  const [customer] = itemsIn(sheet, '고객정보', '이름');
  const { assets, debts } = balanceSheetOf(sheet);
  const investments = itemsIn(sheet, '투자현황', '상품명').filter((item) => item.text('상품명'));
  const insurances = itemsIn(sheet, '보험현황', '금융사');
  const companies = new Map(
    [...investments, ...insurances].map((item) => [
      item.text('상품명') ?? item.text('보험명'),
      item.text('금융사'),
    ]),
  );
  const names = new Set(assets.map(({ name }) => name));
  const isListed = assets.some(({ group }) => group.includes('투자'));
  const unlisted = investments
    .filter((item) => !isListed && !names.has(item.text('상품명') ?? ''))
    .map((item) => ({
      group: INVESTMENTS,
      name: item.text('상품명') ?? '',
      amount: item.won('평가금액') ?? item.refuse('평가금액'),
    }));
  return {
    holder: customer?.text('이름'),
    score: scoreOf(customer),
    assets: [...assets, ...unlisted].map((line) => ({
      ...line,
      company: companies.get(line.name),
    })),
    debts,
    loans: itemsIn(sheet, '대출현황', '상품명').filter(
      (item) => item.text('상품명') ?? item.won('대출잔액'),
    ),
  };
}
