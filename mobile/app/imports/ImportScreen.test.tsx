import type { ErrorCode } from '@csf/contract/errors';
import type { ImportFile, ImportOutcome, ImportRecord } from '@csf/contract/imports/schemas';
import { act, screen, within } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { discardCopy } from '@/services/device/picked-file';
import { connectionChanged } from '@/store/device';
import { FakeClient } from '@/testing/fake-client';
import { aHome, NO_PROVIDERS } from '@/testing/fixtures';
import { anImport, anOutcome } from '@/testing/imports';
import { advance, renderScreen } from '@/testing/render';
import { button, press, type } from '@/testing/steps';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/services/device/picked-file', () => ({
  readBase64: async ({ uri }: { uri: string }) => uri,
  discardCopy: jest.fn(),
}));

interface KnownFile {
  outcome?: Partial<ImportOutcome>;
  password?: string;
  isNameless?: boolean;
  refusal?: ErrorCode;
}

const FILES: Record<string, KnownFile> = {
  'kbank.xlsx': { outcome: { institutionId: 'k-bank', rows: 21, added: 21 } },
  'kakao.xlsx': { password: '871123' },
  'toss.xlsx': { password: '871123', outcome: { institutionId: 'toss-bank', rows: 32, added: 32 } },
  'banksalad.zip': {
    password: '4821',
    outcome: {
      kind: 'app',
      institutionId: null,
      rows: 53,
      added: 53,
      score: { bureau: 'KCB', score: 784 },
      loans: [{ name: '전세자금대출', outstanding: 84_000_000, rate: 3.85 }],
    },
  },
  'nameless.csv': { isNameless: true },
  'gaps.xlsx': {
    outcome: {
      findings: [{ kind: 'balance_gap', from: '2026-10-03', to: '2026-10-09', amount: -50_000 }],
    },
  },
  'scan.pdf': { refusal: 'statement_is_pdf' },
};

function importingClient() {
  const client = new FakeClient();
  const stored: ImportRecord[] = [];

  function read({ fileName, password, institutionId }: ImportFile, earlier: string[]) {
    const known = FILES[fileName] ?? {};
    if (known.refusal) throw client.refusal(known.refusal);
    if (known.password && password !== known.password)
      throw client.refusal(password ? 'file_password_wrong' : 'file_password_needed');
    if (known.isNameless && !institutionId)
      throw client.refusal('statement_institution_needed', { holds: 'bank' });
    const overlaps = fileName === 'banksalad.zip' && earlier.includes('kakao.xlsx');
    return anOutcome({
      fileName,
      ...known.outcome,
      ...(institutionId && { institutionId }),
      ...(overlaps && { added: 25 }),
    });
  }

  return client
    .reply('GET /home', aHome())
    .handle('GET /imports', () => ({ items: stored, nextCursor: null }))
    .handle('DELETE /imports/:id', () => stored.splice(0) && { ok: true })
    .handle('POST /imports', ({ body }) => {
      const first = read(body, []);
      const others = (body.others ?? []).map((file) => read(file, [body.fileName]));
      if (body.preview) return { ...first, others };
      stored.push(...[first, ...others].map((it) => anImport({ ...it, id: it.fileName })));
      return { ...first, others };
    });
}

async function choose(names: string[], { size = 12_000, by = 'Choose files' } = {}) {
  const assets = names.map((name) => ({
    name,
    uri: `contents of ${name}`.padEnd(size),
    size,
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  await press(by);
  await settle();
}

/** Each file's reply starts the next one's request. */
async function settle() {
  for (let round = 0; round < 6; round += 1) await advance(100);
}

async function open(password: string) {
  type({ 'File password': password });
  await press('Open the file');
  await settle();
}

const saves = (client: FakeClient) =>
  client.requests('POST /imports').filter(({ body }) => !body.preview);
const openImport = (client = importingClient()) => renderScreen('Import', { client });

test('a source tells how to get its file, and that menus may differ', async () => {
  await openImport();
  await press(/^KakaoBank/);
  expect(screen.getByText(/거래내역 다운로드/)).toBeOnTheScreen();
  expect(screen.getByText(/Menus may differ/)).toBeOnTheScreen();
});

test('a plain file is previewed with no question, saved, listed and undone', async () => {
  const { client } = await openImport();
  await choose(['kbank.xlsx']);
  expect(screen.getByText('21 new transactions found')).toBeOnTheScreen();
  expect(screen.getByText('₩1,092,665')).toBeOnTheScreen();
  expect(screen.getByText('한빛마트')).toBeOnTheScreen();
  expect(screen.queryByLabelText('File password')).toBeNull();
  expect(saves(client)).toEqual([]);
  expect(discardCopy).toHaveBeenCalledWith(expect.objectContaining({ name: 'kbank.xlsx' }));

  await press('Save');
  expect(screen.getByText('21 transactions imported')).toBeOnTheScreen();
  await press('Import more files');
  await press('Undo kbank.xlsx');
  await press('Undo the import');
  expect(client.requests('DELETE /imports/:id')).toEqual([{ params: { id: 'kbank.xlsx' } }]);
  expect(screen.queryByText('kbank.xlsx')).toBeNull();
  expect(screen.getByText('The import was undone')).toBeOnTheScreen();
});

test('one password opens every file that shares it, and overlapping rows are new once', async () => {
  const { client, store } = await openImport();
  await choose(['kakao.xlsx', 'toss.xlsx', 'banksalad.zip']);
  await open('000000');
  expect(screen.getByText(/That password is wrong/)).toBeOnTheScreen();
  await open('871123');
  expect(screen.getByText('Toss Bank')).toBeOnTheScreen();
  // Banksalad refused the borrowed password, which the member never typed for it.
  expect(screen.queryByText(/That password is wrong/)).toBeNull();
  await open('4821');

  expect(screen.getByText('85 new transactions found')).toBeOnTheScreen();
  const banksalad = within(screen.getByLabelText('banksalad.zip'));
  expect(banksalad.getByText('25 new of 53')).toBeOnTheScreen();
  expect(banksalad.getByText('784')).toBeOnTheScreen();
  await press('Save 3 files');
  expect(saves(client)).toHaveLength(1);
  expect(saves(client)[0]?.body.others?.map(({ password }) => password)).toEqual([
    '871123',
    '4821',
  ]);
  expect(JSON.stringify(store.getState())).not.toMatch(/871123|contents of/);
});

test('a file that names no institution asks for it', async () => {
  const { client } = await openImport();
  await choose(['nameless.csv']);
  type({ 'Search institutions': '국민' });
  await press(/KB Kookmin Bank/);
  await press('Save');
  expect(saves(client)[0]?.body.institutionId).toBe('kb-kookmin-bank');
});

test('a refused file says why, and holds the others back until it is removed', async () => {
  await openImport();
  await choose(['gaps.xlsx', 'scan.pdf']);
  expect(screen.getByText(/A PDF cannot be read/)).toBeOnTheScreen();
  expect(screen.getByText(/Oct 3 – Oct 9, 2026: .* differ by ₩50,000/)).toBeOnTheScreen();
  expect(button('Save 2 files')).toBeDisabled();
  await press('Remove scan.pdf');
  expect(button('Save')).toBeEnabled();
});

test('a file past the limit is refused on the device, and one picked twice is held once', async () => {
  const { client } = await openImport();
  await choose(['kakao.xlsx'], { size: 21 * 1024 * 1024 });
  expect(screen.getByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(client.requests('POST /imports')).toEqual([]);
  await choose(['kbank.xlsx', 'kbank.xlsx'], { by: 'Add more files' });
  expect(screen.getAllByLabelText('kbank.xlsx')).toHaveLength(1);
});

test('a save whose reply never came is retried with the same key', async () => {
  const { client } = await openImport();
  await choose(['kbank.xlsx']);
  client.delay('POST /imports', 60_000);
  await press('Save');
  await advance(16_000);
  expect(screen.getByText('We could not confirm that it was saved')).toBeOnTheScreen();
  client.delay('POST /imports', 0);
  await press('Save');
  const [, first, second] = client.idempotencyKeys('POST /imports');
  expect(first).toMatch(/.{20}/);
  expect(second).toBe(first);
  expect(screen.getByText('21 transactions imported')).toBeOnTheScreen();
});

test('a large file is given longer than 15 seconds', async () => {
  await openImport(importingClient().delay('POST /imports', 50_000));
  await choose(['kbank.xlsx'], { size: 4_000_000 });
  await advance(40_000);
  expect(screen.getByText('A large file can take a few minutes.')).toBeOnTheScreen();
  await advance(11_000);
  expect(screen.getByText('21 new transactions found')).toBeOnTheScreen();
});

test('files chosen offline are read once the connection is back', async () => {
  const { client, store, goOffline } = await openImport();
  goOffline();
  await choose(['kbank.xlsx']);
  expect(screen.getByText('Reading goes on once you are connected')).toBeOnTheScreen();
  client.isReachable = true;
  act(() => void store.dispatch(connectionChanged(true)));
  expect(await screen.findByText('21 new transactions found')).toBeOnTheScreen();
});

test('Home invites a file while nothing is known, asks before leaving, and refreshes after', async () => {
  const client = importingClient().reply('GET /home', aHome(NO_PROVIDERS));
  const { currentRoute } = await renderScreen('Home', { client });
  await press('Start with my files');
  await choose(['kbank.xlsx']);
  await press('Back');
  await press('Keep going');
  const asked = client.requests('GET /home').length;
  await press('Save');
  expect(client.requests('GET /home').length).toBeGreaterThan(asked);
  await press('See it on Home');
  expect(currentRoute()?.name).toBe('Home');
});

test('a save goes on after the member leaves, and says when it has ended', async () => {
  const client = importingClient().reply('GET /home', aHome(NO_PROVIDERS));
  const { currentRoute } = await renderScreen('Home', { client });
  await press('Start with my files');
  await choose(['kbank.xlsx']);
  client.delay('POST /imports', 5_000);
  await press('Save');
  await press('Back');
  await press('Leave');
  expect(currentRoute()?.name).toBe('Home');
  await advance(5_000);
  expect(screen.getByText('21 transactions imported')).toBeOnTheScreen();
});
