import type { Valuation } from '@csf/contract/valuations/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

const car: Valuation = {
  id: 'valuation-1',
  userId: 'member-1',
  kind: 'vehicle',
  query: '12가3456',
  description: '2019 현대 쏘나타',
  estimate: 12_500_000,
  low: 11_750_000,
  high: 13_250_000,
  asOf: '2027-01-04',
  createdAt: NOW,
};
const address = {
  id: '1'.repeat(25),
  road: '서울특별시 마포구 마포대로 137',
  lot: '서울특별시 마포구 공덕동 473',
  building: null,
  postcode: '04143',
};

function clientWith(...saved: Valuation[]) {
  return new FakeClient()
    .handle('GET /valuations', () => ({ items: saved, nextCursor: null }))
    .handle('POST /valuations', () => {
      saved.unshift(car);
      return car;
    })
    .handle('DELETE /valuations/:id', () => {
      saved.length = 0;
      return { ok: true };
    });
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(100);
}

async function searchFor(text: string) {
  fireEvent.press(screen.getByRole('radio', { name: 'Property' }));
  fireEvent.changeText(screen.getByLabelText('Address'), text);
  await press('Search addresses');
}

it('values a plate, and lists the estimate with its date', async () => {
  const { client } = await renderScreen('Valuation', { client: clientWith() });
  expect(await screen.findByText('No valuations yet')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Plate number'), '12 가 3456');
  await press('Get an estimate');
  expect(client.requests('POST /valuations')).toEqual([{ body: { plate: '12가3456' } }]);
  expect(await screen.findByText('₩12.5 million')).toBeOnTheScreen();
  expect(screen.getByText('Jan 4, 2027')).toBeOnTheScreen();
});

it('offers the plate that was meant when the keyboard was left in English', async () => {
  const { client } = await renderScreen('Valuation', { client: clientWith() });
  fireEvent.changeText(screen.getByLabelText('Plate number'), '12rk3456');
  await press('Get an estimate');
  expect(screen.getByText(/The keyboard is set to English/)).toBeOnTheScreen();
  expect(client.requests('POST /valuations')).toEqual([]);
  await press('Did you mean 12가3456?');
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('12가3456');
});

it('shows a toast and keeps the plate when the source is down', async () => {
  const client = clientWith().refuse('POST /valuations', 'provider_unavailable');
  await renderScreen('Valuation', { client });
  fireEvent.changeText(screen.getByLabelText('Plate number'), '12가3456');
  await press('Get an estimate');
  expect(screen.getByText(/We could not reach the institution/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('12가3456');
});

it('values a property only by an address picked from the search', async () => {
  const client = clientWith().reply('GET /addresses', { items: [address], nextCursor: null });
  await renderScreen('Valuation', { client });
  await searchFor('마포대로 137');
  await screen.findByText(address.road);
  expect(client.requests('POST /valuations')).toEqual([]);
  await press(/마포대로 137/);
  expect(client.requests('POST /valuations')).toEqual([{ body: { addressId: address.id } }]);
});

it('says why a search found nothing, and searches again on request', async () => {
  const client = clientWith().refuse('GET /addresses', 'address_query_broad');
  await renderScreen('Valuation', { client });
  await searchFor('서울');
  expect(await screen.findByText(/That matches too much/)).toBeOnTheScreen();
  client.reply('GET /addresses', { items: [], nextCursor: null });
  await press('Search addresses');
  expect(await screen.findByText(/No address matches/)).toBeOnTheScreen();
});

it('deletes a valuation after a question', async () => {
  await renderScreen('Valuation', { client: clientWith(car) });
  await screen.findByText('12가3456');
  await press('Delete 12가3456');
  await press('Delete');
  expect(await screen.findByText('No valuations yet')).toBeOnTheScreen();
});
