import { seoulDay, seoulInstant, seoulTime } from '@csf/contract/time/seoul';
import { type Cells, cellsOf, encrypted, workbookOf } from './write';

const MERCHANTS = [
  '이마트 별마루점',
  '배달의민족',
  '카카오T 택시',
  '교보문고',
  'CU 새벽길점',
  '쿠팡',
  '스타벅스 물빛로점',
];
const YEAR_MS = 360 * 24 * 60 * 60 * 1000;
const ROWS_A_DEPOSIT = 25;

export interface KakaobankOptions {
  rows: number;
  password?: string;
  last4?: string;
  /** The rows are spread over the year that ends on this day. */
  lastDay?: string;
}

const dotted = (day: string): string => day.replaceAll('-', '.');

/** Invented rows with an unbroken balance, oldest first. The same options give the same rows. */
export function kakaobankCells(options: KakaobankOptions): Cells {
  const { rows, last4 = '4072', lastDay = '2026-12-31' } = options;
  const start = seoulInstant(lastDay).getTime() - YEAR_MS;
  const won = new Intl.NumberFormat('en-US');
  let balance = 1_000_000;
  const transactions = Array.from({ length: rows }, (_, index) => {
    const at = new Date(start + Math.floor((YEAR_MS * index) / rows));
    const isDeposit = index % ROWS_A_DEPOSIT === 0;
    const amount = isDeposit ? 520_000 : -100 * (10 + ((index * 7919) % 397));
    balance += amount;
    const [channel, memo] = isDeposit
      ? ['일반입금', '(주)물빛소프트']
      : ['체크카드', MERCHANTS[index % MERCHANTS.length] ?? ''];
    const when = `${dotted(seoulDay(at))} ${seoulTime(at)}`;
    const direction = isDeposit ? '입금' : '출금';
    return [null, when, direction, won.format(amount), won.format(balance), channel, memo, ''];
  });
  const top = cellsOf(
    '|카카오뱅크 거래내역',
    '',
    '',
    `|성명|선우가람||조회기간|${dotted(seoulDay(new Date(start)))} - ${dotted(lastDay)}`,
    `|계좌번호|****-**-***${last4}||요청일시|${dotted(lastDay)} 23:59:59`,
    '',
    "|※ 금액앞에 '-' 표시는 출금 금액입니다.",
    '',
    '',
    '',
    '|거래일시|구분|거래금액|거래 후 잔액|거래구분|내용|메모',
  );
  return [...top, ...transactions];
}

export function kakaobankWorkbook(options: KakaobankOptions): Buffer {
  const workbook = workbookOf({ '카카오뱅크 거래내역': kakaobankCells(options) });
  return options.password ? encrypted(workbook, options.password) : workbook;
}
