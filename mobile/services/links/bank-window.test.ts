import * as Linking from 'expo-linking';
import { AppState } from 'react-native';
import { readBankReturn } from './bank-return';
import { openBankWindow } from './bank-window';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const RETURN = 'creditscorefinance://link/return';
const bankApp = { openUrl: 'mydataProviderApp01://sign-in', installUrl: 'https://store.example' };
const page = { url: null, app: { ios: bankApp, android: bankApp }, state: 's', expiresAt: '' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [['code=c&state=s'], 'signed_in'],
  [['rsp_code=01', 'code=c&state=s'], 'signed_in'],
  [['rsp_code=01'], 'refused'],
  [['rsp_code=02'], 'refused'],
  [['rsp_code=03'], 'cancelled'],
  [[], 'cancelled'],
])("a bank's app that hands back %j ends as %s", async (queries, kind) => {
  const states = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  const visit = openBankWindow().visit(page, RETURN);
  await jest.advanceTimersByTimeAsync(0);
  const onLink = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  for (const query of queries) onLink?.({ url: `${RETURN}?${query}` });
  states.mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(1000);
  expect(readBankReturn(await visit).kind).toBe(kind);
});
