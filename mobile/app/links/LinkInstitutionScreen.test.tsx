import { fireEvent, screen } from '@testing-library/react-native';
import { aLink, withLinks } from '@/testing/links';
import { renderScreen } from '@/testing/render';

const choice = (name: string | RegExp) => screen.findByRole('checkbox', { name });

test.each(['카카오', '카뱅', 'ㅋㅋㅇ', 'kakao'])('%s finds KakaoBank first', async (typed) => {
  await renderScreen('LinkInstitution', { client: withLinks([]), language: 'ko' });
  fireEvent.changeText(screen.getByLabelText('금융사 검색'), typed);
  await screen.findByText(/곳을 찾았어요/);
  expect(screen.getAllByRole('checkbox')[0]).toHaveTextContent(/카카오뱅크/);
});

test('a choice outlives searching, across both pages of the directory', async () => {
  const { currentRoute } = await renderScreen('LinkInstitution', { client: withLinks([]) });
  fireEvent.press(await choice(/Toss Bank/));
  fireEvent.changeText(screen.getByLabelText('Find an institution'), 'no such bank');
  expect(await screen.findByText('No institution has that name')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Find an institution'), '현대캐피탈');
  fireEvent.press(await choice(/Hyundai Capital/));
  fireEvent.press(screen.getByRole('button', { name: 'Link 2 institutions' }));

  await screen.findByText('Data from Toss Bank and 1 more');
  expect(currentRoute()?.params).toEqual({ institutions: 'toss-bank,hyundai-capital' });
});

test('says what is linked already, and links nothing offline', async () => {
  const { goOffline } = await renderScreen('LinkInstitution', { client: withLinks([aLink()]) });
  expect(await choice(/KakaoBank/)).toHaveTextContent(/Linked/);
  fireEvent.press(screen.getByRole('button', { name: 'Select all' }));
  goOffline();
  expect(screen.getByRole('button', { name: 'Link 3 institutions' })).toBeDisabled();
});
