type Row = Record<string, unknown>;

const KEY = { dcls_month: '202612', fin_co_no: '0011625', fin_prdt_cd: 'D001' };

/** A fictional product's row in the FSS disclosure format. It serves for all three kinds. */
export function baseRow(changes: Row = {}): Row {
  return {
    ...KEY,
    kor_co_nm: '신한은행',
    fin_prdt_nm: '가상 정기예금',
    join_way: '인터넷,스마트폰',
    join_deny: '1',
    join_member: '실명의 개인',
    spcl_cnd: '급여 이체 0.2%p',
    etc_note: '1만원 이상',
    max_limit: null,
    crdt_prdt_type: '1',
    cb_name: 'KCB',
    dcls_end_day: null,
    fin_co_subm_day: '202612201144',
    ...changes,
  };
}

export function savingOption(changes: Row = {}): Row {
  return { ...KEY, intr_rate_type: 'S', save_trm: '12', intr_rate: 3, intr_rate2: 3.2, ...changes };
}

export function loanOption(changes: Row = {}): Row {
  return { ...KEY, crdt_prdt_type: '1', crdt_lend_rate_type: 'A', ...changes };
}

export function fssFile(division: string, rows: Row[], options: Row[], changes: Row = {}): Buffer {
  const result = {
    prdt_div: division,
    total_count: rows.length,
    max_page_no: 1,
    now_page_no: 1,
    err_cd: '000',
    err_msg: '정상',
    baseList: rows,
    optionList: options,
    ...changes,
  };
  return Buffer.from(JSON.stringify({ result }, null, 2));
}
