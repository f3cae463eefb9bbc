import type { ErrorTable } from '../error';
import { FILES_AT_ONCE, megabytes, STATEMENT_LIMITS } from './limits';

const FILE_MB = megabytes(STATEMENT_LIMITS.fileBytes);
const ROWS = STATEMENT_LIMITS.rows.toLocaleString('en-US');

export const importsErrors = {
  file_password_needed: {
    status: 400,
    ko: '비밀번호가 걸린 파일이에요. 은행 파일은 보통 생년월일 6자리예요.',
    en: 'This file needs its password. For a bank, that is usually your six-digit birth date.',
  },
  file_password_wrong: {
    status: 400,
    ko: '파일 비밀번호가 맞지 않아요. 은행 파일은 보통 생년월일 6자리이고, 뱅크샐러드는 내보낼 때 직접 정한 번호예요.',
    en: 'The file’s password is wrong. A bank usually uses your six-digit birth date, and Banksalad the one that you chose.',
  },
  file_empty: {
    status: 400,
    ko: '빈 파일이에요. 파일을 다시 내려받아 주세요.',
    en: 'The file is empty. Download it again.',
  },
  file_cut_off: {
    status: 400,
    ko: '파일이 중간에 잘렸거나 손상됐어요. 파일을 다시 내려받아 주세요.',
    en: 'The file is cut off or damaged. Download it again.',
  },
  file_too_large: {
    status: 400,
    ko: `파일이 너무 커요. ${FILE_MB}MB까지 가져올 수 있으니 기간을 나눠서 받아 주세요.`,
    en: `The file is too large. The limit is ${FILE_MB} MB, so export a shorter period.`,
  },
  file_unpacks_too_large: {
    status: 400,
    ko: ({ limit }) => `압축을 풀면 너무 큰 파일이에요. 푼 크기는 ${limit}MB까지 읽을 수 있어요.`,
    en: ({ limit }) => `The file is too large once unpacked. The limit is ${limit} MB.`,
  },
  file_too_demanding: {
    status: 400,
    ko: '파일이 너무 크거나 복잡해서 열 수 없어요. 기간을 나눠서 받아 주세요.',
    en: 'Opening the file takes too much time or memory. Export a shorter period.',
  },
  statement_is_pdf: {
    status: 400,
    ko: 'PDF 파일은 읽을 수 없어요. 거래 내역을 엑셀 파일로 받아 주세요.',
    en: 'A PDF cannot be read. Export your transactions as an Excel file.',
  },
  statement_kind_unknown: {
    status: 400,
    ko: ({ kind }) =>
      `${kind} 형식은 읽을 수 없어요. 엑셀, CSV 또는 뱅크샐러드 zip 파일을 선택해 주세요.`,
    en: ({ kind }) =>
      `A file of the kind ${kind} cannot be read. Pick an Excel file, a CSV or Banksalad’s zip.`,
  },
  statement_zip_unclear: {
    status: 400,
    ko: ({ count }) =>
      `압축 파일 안에 엑셀이나 CSV 파일이 ${count}개 있어요. 압축을 풀고 거래 내역 파일을 직접 선택해 주세요.`,
    en: ({ count }) =>
      `The zip holds ${count} Excel or CSV files, and one was expected. Unpack it and pick the statements themselves.`,
  },
  statement_layout_unknown: {
    status: 400,
    ko: ({ headers }) =>
      `거래 내역 표를 찾지 못했어요. 날짜와 금액 열이 있어야 해요. 파일의 열 이름: ${headers || '없음'}`,
    en: ({ headers }) =>
      `No table of transactions was found. It needs a date and an amount column. Headers seen: ${headers || 'none'}`,
  },
  statement_is_bill: {
    status: 400,
    ko: '카드 명세서는 할부 내역이 매달 중복돼서 가져올 수 없어요. 카드사에서 이용내역을 받아 주세요.',
    en: 'This is a monthly bill, which repeats instalments. Export the card’s usage list (이용내역) instead.',
  },
  statement_institution_needed: {
    status: 400,
    ko: '어느 금융사의 파일인지 적혀 있지 않아요. 금융사를 선택해 주세요.',
    en: 'The file does not name its institution. Choose the bank or card issuer.',
  },
  statement_row_unreadable: {
    status: 400,
    ko: ({ row, column, value }) =>
      `${row}행의 ${column} 값을 읽을 수 없어요(“${value}”). 값을 수정하거나 파일을 다시 받아 주세요.`,
    en: ({ row, column, value }) =>
      `Row ${row} cannot be read: its ${column} is “${value}”. Correct it, or export the file again.`,
  },
  statement_row_too_wide: {
    status: 400,
    ko: ({ row }) =>
      `${row}행의 칸이 머리글보다 많아요. 쉼표가 들어간 값은 따옴표로 묶어서 저장해 주세요.`,
    en: ({ row }) =>
      `Row ${row} has more cells than the header. A value that holds the separator must be in quotes.`,
  },
  statement_has_no_rows: {
    status: 400,
    ko: '파일에 거래 내역이 없어요. 조회 기간을 확인하고 다시 받아 주세요.',
    en: 'The file has no transactions. Check the period, and export it again.',
  },
  statement_date_ambiguous: {
    status: 400,
    ko: ({ row, value }) =>
      `${row}행의 날짜 “${value}”에서 연, 월, 일의 순서를 알 수 없어요. 2026-01-31처럼 저장해 주세요.`,
    en: ({ row, value }) =>
      `The date “${value}” in row ${row} can be read in more than one way. Save dates like 2026-01-31.`,
  },
  statement_too_many_rows: {
    status: 400,
    ko: `거래가 너무 많아요. 파일 하나에 ${ROWS}건까지 읽을 수 있으니 기간을 나눠서 받아 주세요.`,
    en: `The file has too many rows. The limit is ${ROWS}, so export a shorter period.`,
  },
  statement_too_many_holdings: {
    status: 400,
    ko: `파일 하나에 계좌, 카드, 대출을 ${STATEMENT_LIMITS.holdings}개까지 읽을 수 있어요.`,
    en: `One file may hold up to ${STATEMENT_LIMITS.holdings} accounts, cards and loans.`,
  },
  files_too_many: {
    status: 400,
    ko: `한 번에 ${FILES_AT_ONCE}개, 모두 ${FILE_MB}MB, 거래 ${ROWS}건까지 가져올 수 있어요. 나눠서 가져와 주세요.`,
    en: `Import up to ${FILES_AT_ONCE} files, ${FILE_MB} MB and ${ROWS} rows at a time, and the rest afterwards.`,
  },
  import_limit: {
    status: 409,
    ko: ({ limit }) => `파일은 ${limit}개까지 가져올 수 있어요. 겹치는 파일을 먼저 되돌려 주세요.`,
    en: ({ limit }) => `You can keep ${limit} imports. Undo some that others overlap first.`,
  },
} satisfies ErrorTable;
