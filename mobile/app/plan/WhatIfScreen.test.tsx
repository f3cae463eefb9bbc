import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aCreditDetail } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

test('the lender and the term that were chosen last are asked about', async () => {
  const client = new FakeClient()
    .reply('GET /credit', aCreditDetail({ loans: [] }))
    .handle('POST /plan/what-if', () => new Promise(() => undefined));
  await renderScreen('WhatIf', { client });
  fireEvent.press(await screen.findByRole('radio', { name: 'Savings bank' }));
  // Choosing a kind resets the form, which its controls must outlive.
  fireEvent(screen.getByLabelText('What if I'), 'valueChange', 'new_loan');
  fireEvent.press(screen.getByRole('radio', { name: '5 yr' }));
  fireEvent.changeText(screen.getByLabelText('Amount to borrow (won)'), '500만');
  fireEvent.changeText(screen.getByLabelText('New rate (% a year)'), '12');
  expect(screen.getByRole('radio', { name: '5 yr' })).toBeChecked();
  fireEvent.press(screen.getByRole('button', { name: 'Calculate' }));
  await advance(0);
  expect(client.requests('POST /plan/what-if')).toEqual([
    {
      body: {
        kind: 'new_loan',
        lender: 'savings_bank',
        amount: 5_000_000,
        rate: 12,
        termMonths: 60,
      },
    },
  ]);
});
