import { describe, expect, it } from 'vitest';
import { candidatesAmong, groupHoldings, type Pairing } from './grouping';
import type { SourcedHolding } from './holdings';
import type { RowLikeness } from './likeness';
import { isUnlisted, mergeHoldings } from './merge-holdings';

const NO_ROWS = { compared: 0, byAmount: 0, byTime: 0, byBalance: 0 };

function holding(
  key: string,
  more: Partial<SourcedHolding> = {},
  facts: object = {},
): SourcedHolding {
  return {
    id: key,
    key,
    source: 'file',
    sourceId: key,
    institutionId: 'kakaobank',
    last4: null,
    state: 'active',
    asOf: '2026-11-30T14:59:59.999Z',
    covered: { from: '2026-10-01', to: '2026-11-30' },
    history: { status: 'complete', percent: 100, transactionCount: 0 },
    opening: null,
    hasPurchases: false,
    facts: {
      type: 'account',
      kind: 'deposit',
      product: 'checking',
      name: key,
      balance: null,
      debt: null,
      ...facts,
    },
    ...more,
  };
}

function group(holdings: SourcedHolding[], rows: RowLikeness = NO_ROWS, pairings: Pairing[] = []) {
  const compared = candidatesAmong(holdings).map((pair) => ({ ...pair, rows }));
  const { groups, questions } = groupHoldings(holdings, compared, pairings);
  return {
    accounts: groups
      .map((each) =>
        each
          .map(({ id }) => id)
          .sort()
          .join('+'),
      )
      .sort(),
    questions,
  };
}

describe('groupHoldings', () => {
  const file = holding('file', { last4: '4072' });
  const app = holding('app', { source: 'app' });

  it("joins a file to the link's account that ends in the same digits", () => {
    const linked = (last4: string) => holding(last4, { source: 'link', sourceId: 'link', last4 });
    expect(group([file, linked('4072'), linked('9911')])).toEqual({
      accounts: ['4072+file', '9911'],
      questions: [],
    });
  });

  it('joins an account with no number by its matching times and amounts', () => {
    expect(
      group([file, app], { compared: 9, byAmount: 9, byTime: 9, byBalance: 0 }).accounts,
    ).toEqual(['app+file']);
  });

  it('joins a file with no number to the one whose closing balance it opens with', () => {
    const later = holding('later', {
      covered: { from: '2026-12-01', to: '2026-12-31' },
      opening: 1_092_665,
    });
    expect(group([holding('earlier', {}, { balance: 1_092_665 }), later]).accounts).toEqual([
      'earlier+later',
    ]);
  });

  it('neither joins nor asks about two accounts whose rows differ', () => {
    expect(group([file, app], { ...NO_ROWS, compared: 9 })).toEqual({
      accounts: ['app', 'file'],
      questions: [],
    });
  });

  it('keeps apart two assets of one name and balance in one export', () => {
    const asset = (key: string) =>
      holding(key, { source: 'app', sourceId: 'export' }, { name: '저축예금', balance: 84_210 });
    expect(group([asset('1'), asset('2')])).toEqual({ accounts: ['1', '2'], questions: [] });
  });

  it('asks about two that the member took apart, however alike their rows', () => {
    const rows = { compared: 9, byAmount: 9, byTime: 9, byBalance: 0 };
    expect(group([file, app], rows, [{ keys: ['app', 'file'], isSame: null }])).toEqual({
      accounts: ['app', 'file'],
      questions: [['app', 'file']],
    });
  });

  describe('rows under a name that two assets of one export share', () => {
    const exported = { source: 'app', sourceId: 'export', institutionId: null } as const;
    const rows = holding('rows', exported, { name: '저축예금' });
    const assets = [84_210, 650_500].map((balance, at) =>
      holding(`asset${at + 1}`, { ...exported, covered: null }, { name: '저축예금', balance }),
    );
    function withFile(balance: number) {
      const holdings = [...assets, rows, holding('file', { last4: '4072' }, { balance })];
      const compared = candidatesAmong(holdings).map((pair) => ({
        ...pair,
        rows:
          pair.keys.join() === 'file,rows'
            ? { compared: 9, byAmount: 9, byTime: 9, byBalance: 0 }
            : NO_ROWS,
      }));
      const { groups, questions } = groupHoldings(holdings, compared, []);
      return { groups: groups.map((each) => each.map(({ id }) => id).sort()).sort(), questions };
    }

    it('are no third account', () => {
      expect(group([...assets, rows])).toEqual({
        accounts: ['asset1+rows', 'asset2'],
        questions: [],
      });
    });

    it("go with the asset whose balance their bank's file has, which then counts once", () => {
      expect(withFile(650_500)).toEqual({
        groups: [['asset1'], ['asset2', 'file', 'rows']],
        questions: [],
      });
    });

    it("bring a question when their bank's file has neither balance", () => {
      expect(withFile(10).questions).toEqual([
        ['asset1', 'rows'],
        ['asset2', 'rows'],
      ]);
    });
  });

  it('asks when it stays unclear, and only once', () => {
    expect(group([file, app]).questions).toEqual([['app', 'file']]);
    const answered = (isSame: boolean) =>
      group([file, app], NO_ROWS, [{ keys: ['app', 'file'], isSame }]);
    expect(answered(true)).toEqual({ accounts: ['app+file'], questions: [] });
    expect(answered(false)).toEqual({ accounts: ['app', 'file'], questions: [] });
  });

  it('asks before it takes a typed asset for one in a file', () => {
    const facts = { kind: 'property', balance: 130_000_001 };
    const told = (source: 'typed' | 'app') =>
      holding(source, { source, institutionId: null }, facts);
    expect(group([told('typed'), told('app')])).toEqual({
      accounts: ['app', 'typed'],
      questions: [['app', 'typed']],
    });
  });
});

describe('mergeHoldings', () => {
  const link = holding('link', { source: 'link' }, { balance: 100 });
  const newer = {
    asOf: '2026-12-31T14:59:59.999Z',
    covered: { from: '2026-12-01', to: '2026-12-31' },
  };

  it("takes the best source's name and the newest's balance, and joins their periods", () => {
    expect(mergeHoldings([holding('file', newer, { balance: 200 }), link])).toMatchObject({
      facts: { name: 'link', balance: 200 },
      covered: [{ from: '2026-10-01', to: '2026-12-31' }],
    });
  });

  it('takes the balance of the file with the later row, of two that end on one day', () => {
    const morning = holding('file', { lastRowAt: '2026-11-30T00:00:00.000Z' }, { balance: 100 });
    const evening = holding('file', { lastRowAt: '2026-11-30T10:00:00.000Z' }, { balance: 900 });
    expect(mergeHoldings([morning, evening]).facts).toMatchObject({ balance: 900 });
  });

  it('does not take a missing balance for a newer one', () => {
    expect(mergeHoldings([link, holding('file', newer)]).facts).toMatchObject({ balance: 100 });
  });

  it('lets no file reopen an account that its bank has closed', () => {
    expect(
      mergeHoldings([{ ...link, state: 'closed' }, holding('file', newer, { balance: 200 })]).state,
    ).toBe('closed');
  });

  it('turns an overdraft into a deposit when a newer file shows it repaid', () => {
    const debt = { principal: 3_000_000, outstanding: 1_200_000, nextDueDate: null };
    const drawn = holding(
      'link',
      { source: 'link' },
      { kind: 'loan', product: 'overdraft', balance: 1_200_000, debt },
    );
    expect(mergeHoldings([drawn, holding('file', newer, { balance: 40_000 })]).facts).toMatchObject(
      {
        kind: 'deposit',
        balance: 40_000,
        debt: { principal: 3_000_000, outstanding: 0 },
      },
    );
  });
});

it("marks an asset that another app's newer export leaves out, unless its bank has spoken since", () => {
  const december = { asOf: '2026-12-31T14:59:59.999Z' };
  const matured = holding('matured', { source: 'app' }, { balance: 6_000_000 });
  const kept = holding('kept', { source: 'app', ...december }, { balance: 100 });
  const file = holding('file', december, { balance: 100 });
  expect(isUnlisted([matured], [matured, kept])).toBe(true);
  expect(isUnlisted([kept], [matured, kept])).toBe(false);
  expect(isUnlisted([matured], [matured, file])).toBe(false);
  expect(isUnlisted([matured, file], [matured, kept, file])).toBe(false);
});
