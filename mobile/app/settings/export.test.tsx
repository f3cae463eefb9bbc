import { fireEvent, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { FakeClient } from '@/testing/fake-client';
import { advance, renderScreen } from '@/testing/render';

jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));

const ZIP = Uint8Array.of(80, 75, 3, 4);
const pickFolder = Directory.pickDirectoryAsync as jest.Mock;
const row = () => screen.getByRole('button', { name: /Download my data/ });

async function download(client = new FakeClient().reply('GET /export', ZIP)) {
  await renderScreen('Settings', { client });
  fireEvent.press(row());
  await advance(0);
}

beforeEach(() => pickFolder.mockReset());

test('the export is saved in the folder picked, however long past 15 seconds it takes', async () => {
  const write = jest.fn();
  const createFile = jest.fn(() => ({ write }));
  pickFolder.mockResolvedValue({ createFile });
  await download(new FakeClient().reply('GET /export', ZIP).delay('GET /export', 20_000));
  expect(row()).toBeDisabled();

  await advance(20_000);
  expect(createFile).toHaveBeenCalledWith(
    'credit-score-finance-2027-01-06-120020.zip',
    'application/zip',
  );
  expect(write).toHaveBeenCalledWith(ZIP);
  expect(await screen.findByText(/^Downloaded/)).toBeOnTheScreen();
});

test('a closed picker says nothing, and a folder that cannot be written to says so', async () => {
  pickFolder.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
  await download();
  await advance(100);
  expect(screen.queryByText(/^Downloaded|could not be saved/)).toBeNull();

  pickFolder.mockResolvedValue({
    createFile() {
      throw new Error('No space left on device');
    },
  });
  fireEvent.press(row());
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

test('a refusal is shown, and no folder is asked for', async () => {
  const client = new FakeClient().refuse('GET /export', 'rate_limited');
  await download(client);
  expect(await screen.findByText(client.refusal('rate_limited').failure.message)).toBeOnTheScreen();
  expect(pickFolder).not.toHaveBeenCalled();
});
