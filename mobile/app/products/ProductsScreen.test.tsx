import type { LoanProduct, ProductPage, SavingProduct } from '@csf/contract/products/schemas';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { FormScroll } from '@/components/base/keyboard';
import { FakeClient } from '@/testing/fake-client';
import { advance, renderScreen } from '@/testing/render';

const shared = {
  institutionId: 'k-bank',
  institutionName: '케이뱅크',
  institutionNameEn: 'K bank',
  institutionKind: 'bank',
  joining: { who: '실명의 개인', minAge: null, maxAge: null, restricted: false, lastDay: null },
  eligibility: 'open',
  asOf: '2026-12',
  demo: false,
} as const;
const deposit: SavingProduct = {
  ...shared,
  id: 'deposit-1',
  kind: 'deposit',
  name: '가상 정기예금',
  channels: ['스마트폰'],
  rate: 3,
  bestRate: 3.2,
  termMonths: 12,
  compound: false,
  maxAmount: 5_000_000,
  interest: { amount: 5_000_000, beforeTax: 150_000, afterTax: 126_900 },
  bonusConditions: '급여 이체',
  notes: '',
};
const loan: LoanProduct = {
  ...shared,
  id: 'loan-1',
  kind: 'loan',
  name: '가상 신용대출',
  channels: [],
  loanKind: 'credit',
  rate: 5.5,
  rateBasis: 'band',
  bureaus: ['KCB'],
};

async function open(matchedTo: ProductPage['matchedTo'] = null, listed = loan) {
  const client = new FakeClient().handle('GET /products', ({ query }) => {
    const items = query?.q ? [] : [query?.kind === 'loan' ? listed : deposit];
    return { items, nextCursor: null, total: items.length, matchedTo };
  });
  await renderScreen('Products', { client });
  await screen.findByText('K bank');
  return () => client.requests('GET /products').map((request) => request.query);
}

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(100);
}

it('shows the rate, the interest after tax, a limit that cuts it, and the date', async () => {
  await open();
  expect(screen.getByRole('button', { name: /K bank/ })).toHaveTextContent(
    /3\.00%up to 3\.20%Earns ₩126,900 after taxAs of Dec 2026On its limit of ₩5 million/,
  );
  await press(/K bank/);
  expect(screen.getByText('실명의 개인')).toBeOnTheScreen();
  expect(screen.getByText(/Disclosed to the Financial Supervisory Service/)).toBeOnTheScreen();
});

it('filters by amount, term, kind of institution and rate', async () => {
  const queries = await open();
  await press('Filter');
  fireEvent.changeText(screen.getByLabelText('Amount to deposit (won)'), '3천만');
  fireEvent(screen.getByLabelText('Term'), 'valueChange', '24');
  fireEvent(screen.getByLabelText('Kind of institution'), 'valueChange', 'savings_bank');
  fireEvent(screen.getByLabelText('Rate'), 'valueChange', '3.5');
  await press('Apply');
  expect(queries().at(-1)).toEqual({
    kind: 'deposit',
    amount: 30_000_000,
    termMonths: 24,
    institutionKind: 'savings_bank',
    minRate: 3.5,
    show: 'joinable',
    limit: 20,
  });
});

it('searches once typing pauses, and offers a way out of an empty list', async () => {
  const queries = await open();
  fireEvent.changeText(screen.getByLabelText('Institution or product'), '없');
  fireEvent.changeText(screen.getByLabelText('Institution or product'), '없는 은행');
  await screen.findByText('No product matches');
  expect(queries().map((query) => query?.q)).toEqual([undefined, '없는 은행']);
  await press('Clear filters');
  expect(await screen.findByText('K bank')).toBeOnTheScreen();
});

it('refuses a search that is too long beside its field, and sends nothing', async () => {
  const queries = await open();
  fireEvent.changeText(screen.getByLabelText('Institution or product'), '가'.repeat(101));
  await advance(1000);
  expect(screen.getByText('Search with 100 characters or fewer.')).toBeOnTheScreen();
  expect(queries()).toHaveLength(1);
});

it.each([
  [{ score: 900, band: '801-900' }, /scores of 801 to 900; yours is 900/],
  [null, /With no score yet, you see overall averages/],
] as const)('says whose loan rates it shows when matched to %j', async (matchedTo, note) => {
  await open(matchedTo);
  await press('Loans', 'radio');
  expect(await screen.findByText(note)).toBeOnTheScreen();
});

it("does not call overall averages the rates of the member's band", async () => {
  await open({ score: 420, band: '401-500' }, { ...loan, rateBasis: 'average' });
  await press('Loans', 'radio');
  expect(
    await screen.findByText(/No rate is disclosed for scores of 401 to 500/),
  ).toBeOnTheScreen();
});

it('scrolls its list clear of the keyboard', async () => {
  await open();
  expect(within(screen.UNSAFE_getByType(FormScroll)).getByText('K bank')).toBeOnTheScreen();
});
