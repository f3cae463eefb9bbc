import { combineFreshness } from '@csf/contract/freshness/combine';
import type { Freshness, SourceKind } from '@csf/contract/freshness/schemas';
import { screen } from '@testing-library/react-native';
import { JUST_SYNCED } from '@/testing/links';
import { renderComponent } from '@/testing/render';
import { AsOf } from './AsOf';

const from = (source: SourceKind, day: string): Freshness => ({
  sources: [source],
  asOf: `${day}T03:00:00.000Z`,
  gaps: [],
});

test('a current figure has its source and time, and no warning', async () => {
  await renderComponent(<AsOf freshness={JUST_SYNCED} />);
  expect(screen.getByText('Linked · as of Jan 6, 12:00')).toBeOnTheScreen();
  expect(screen.queryByText(/old$/)).toBeNull();
});

test.each([
  ['en', '2 months old', 'Import a newer file'],
  ['ko', '2개월 전 정보예요', '새 파일 가져오기'],
] as const)(
  'an old file says its age in words, with the way to renew it (%s)',
  async (language, age, name) => {
    await renderComponent(<AsOf freshness={from('file', '2026-11-05')} />, { language });
    expect(screen.getByText(age)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name })).toBeEnabled();
  },
);

test('a total offers to renew the part that is old', async () => {
  const parts = [JUST_SYNCED, from('file', '2027-01-05'), from('bureau', '2026-11-27')];
  await renderComponent(<AsOf freshness={combineFreshness(parts)} />);
  expect(screen.getByText(/oldest part as of Nov 27, 2026$/)).toBeOnTheScreen();
  expect(screen.getByText('Part of this is 40 days old')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check again' })).toBeEnabled();
});

test('a failed score check is mended by checking again, and not by a file', async () => {
  const gaps = [{ kind: 'failed' as const, linkId: null, institutionId: null }];
  await renderComponent(<AsOf freshness={{ ...from('bureau', '2027-01-05'), gaps }} />);
  expect(screen.getByRole('button', { name: 'Check again' })).toBeEnabled();
});
