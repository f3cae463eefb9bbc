import type { Config } from '@csf/contract/config/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';
import { Text } from '@/components/base/Text';
import { discardCopy } from '@/services/device/picked-file';
import type { PermissionState } from '@/store/device';
import { anApproval, APPROVAL_ID } from '@/testing/approvals';
import { FakeClient } from '@/testing/fake-client';
import { aConfig, aUser } from '@/testing/fixtures';
import { advance, renderComponent } from '@/testing/render';
import { ApprovalSheet, type ApprovalSheetProps } from './ApprovalSheet';

jest.mock('expo-document-picker');
jest.mock('@/services/device/picked-file', () => ({
  readBase64: async () => 'MIIK',
  discardCopy: jest.fn(),
}));

const REQUEST: ApprovalSheetProps['request'] = { purpose: 'raise', items: ['pension'] };

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(0);
}
const willPick = (name: string, size = 3000) =>
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({
    canceled: false,
    assets: [{ name, size, lastModified: 0, uri: 'file:///copy' }],
  });

type Options = Partial<ApprovalSheetProps> & { storage?: PermissionState; config?: Config };

async function open({ storage = 'undecided', config = aConfig(), ...props }: Options = {}) {
  const client = new FakeClient()
    .reply('GET /config', config)
    .reply('POST /approvals', anApproval())
    .reply('GET /approvals/:id', anApproval())
    .reply('DELETE /approvals/:id', anApproval({ status: 'declined' }));
  const [onApproved, onClose] = [jest.fn(), jest.fn()];
  const rendered = await renderComponent(
    <ApprovalSheet visible request={REQUEST} onApproved={onApproved} onClose={onClose} {...props}>
      <Text>Pension records go to KCB</Text>
    </ApprovalSheet>,
    { client, preferences: { storage } },
  );
  return { ...rendered, onApproved, onClose };
}

describe('in the certificate app', () => {
  test('one tap asks, the time counts down, and the answer is noticed once without another', async () => {
    const { client, onApproved } = await open();
    expect(screen.getByText('Pension records go to KCB')).toBeOnTheScreen();
    await press('Approve in certificate app');
    expect(client.requests('POST /approvals')).toEqual([{ body: { ...REQUEST, proceed: true } }]);
    await advance(2000);
    expect(screen.getByText('4:58')).toBeOnTheScreen();

    client.reply('GET /approvals/:id', anApproval({ status: 'approved' }));
    await advance(1500);
    const polls = client.requests('GET /approvals/:id').length;
    await advance(5000);
    expect(onApproved.mock.calls).toEqual([[APPROVAL_ID]]);
    expect(client.requests('GET /approvals/:id')).toHaveLength(polls);
  });

  test("the authority's link opens its app, or else its web page", async () => {
    const openURL = jest
      .spyOn(Linking, 'openURL')
      .mockRejectedValueOnce(new Error('no app'))
      .mockResolvedValue(true);
    const { client } = await open();
    const appLinks = { ios: 'cert://ios', android: 'cert://android' };
    client.reply('POST /approvals', anApproval({ appLinks, appUrl: 'https://ca.example/1' }));
    await press('Approve in certificate app');
    await press('Open certificate app');
    expect(openURL.mock.calls).toEqual([
      [expect.stringMatching(/^cert:/)],
      ['https://ca.example/1'],
    ]);
  });

  test.each([
    ['declined', 'The request was declined'],
    ['expired', 'The request has expired'],
  ] as const)(
    '%s is a state of its own, from which the member asks again',
    async (status, title) => {
      const { client, onApproved } = await open();
      client.reply('GET /approvals/:id', anApproval({ status }));
      await press('Approve in certificate app');
      expect(await screen.findByText(title)).toBeOnTheScreen();

      const again = anApproval({ id: '00000000-0000-4000-8000-00000000a002' });
      client.reply('POST /approvals', again).reply('GET /approvals/:id', again);
      await press('Ask again');
      expect(await screen.findByText('5:00')).toBeOnTheScreen();
      expect(onApproved).not.toHaveBeenCalled();
    },
  );

  test('a member who comes back long after approving is not told that time ran out', async () => {
    const { client, onApproved } = await open();
    const outcomes = [{ target: 'records', status: 'done', id: null, error: null } as const];
    client.reply('GET /approvals/:id', anApproval({ status: 'expired', outcomes }));
    await press('Approve in certificate app');
    await screen.findByText('Approved');
    expect(onApproved).toHaveBeenCalledTimes(1);
  });

  test('with no answer heard in time, it does not claim that nothing was sent', async () => {
    const { client } = await open();
    client
      .reply('POST /approvals', anApproval({ secondsLeft: 2 }))
      .refuse('GET /approvals/:id', 'provider_unavailable');
    await press('Approve in certificate app');
    await advance(3000);
    expect(screen.getByText(/If you approved, it goes ahead/)).toBeOnTheScreen();
  });

  test('a poll that fails is said, and polling goes on', async () => {
    const { client, onApproved } = await open();
    client.refuse('GET /approvals/:id', 'provider_unavailable');
    await press('Approve in certificate app');
    expect(await screen.findByText(/cannot check for your answer/)).toBeOnTheScreen();
    client.reply('GET /approvals/:id', anApproval({ status: 'approved' }));
    await advance(1500);
    expect(onApproved).toHaveBeenCalledTimes(1);
  });

  test("a refusal shows the server's words, and closing cancels a waiting request", async () => {
    const { client, onClose } = await open();
    client.refuse('POST /approvals', 'approval_limit', { limit: 10 });
    await press('Approve in certificate app');
    expect(await screen.findByText(/10 approvals are waiting/)).toBeOnTheScreen();
    client.reply('POST /approvals', anApproval());
    await press('Approve in certificate app');
    await screen.findByText('5:00');
    await press('Close');
    expect(client.requests('DELETE /approvals/:id')).toEqual([{ params: { id: APPROVAL_ID } }]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test("the demo links to the member's own phone", async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await open({
      config: aConfig({
        demo: {
          people: [],
          sample: { name: '', birthDate: '', phone: '' },
          phonePageUrl: 'http://sandbox.test/phone',
        },
      }),
    });
    await press('Approve in certificate app');
    await press('Open the demo phone');
    expect(openURL).toHaveBeenCalledWith(
      `http://sandbox.test/phone?phone=${aUser().phone}&lang=en`,
    );
  });
});

describe('with a certificate file', () => {
  test('it asks for file access, keeps the file through a wrong password, and signs', async () => {
    const { client, onApproved } = await open();
    await press('Use a certificate file');
    willPick('mine.pfx');
    await press('Allow and choose a file');
    expect(discardCopy).toHaveBeenCalled();

    client.refuse('POST /auth/cert', 'certificate_wrong_password', { field: 'password' });
    fireEvent.changeText(screen.getByLabelText('Certificate password'), 'guess');
    await press('Sign and continue');
    expect(await screen.findByText('The certificate’s password is wrong.')).toBeOnTheScreen();

    client.reply('POST /auth/cert', anApproval({ status: 'approved', method: 'file' }));
    fireEvent.changeText(screen.getByLabelText('Certificate password'), 'right');
    await press('Sign and continue');
    await screen.findByText('Approved');
    expect(client.requests('POST /auth/cert')[1]?.body).toEqual({
      ...REQUEST,
      proceed: true,
      file: 'MIIK',
      password: 'right',
    });
    expect(onApproved.mock.calls).toEqual([[APPROVAL_ID]]);
  });

  test.each([
    ['signCert.der', 1500, /are both needed/],
    ['signPri.key', 1300, /are both needed/],
    ['holiday.mp4', 90_000_000, /too large for a certificate/],
  ])('%s is explained before any password, and never sent', async (name, size, advice) => {
    const { client } = await open({ storage: 'granted' });
    await press('Use a certificate file');
    willPick(name, size);
    await press(/Choose certificate file/);
    expect(screen.getByText(advice)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Certificate password'), 'right');
    await press('Sign and continue');
    expect(screen.getByText(advice)).toBeOnTheScreen();
    expect(client.requests('POST /auth/cert')).toEqual([]);
  });

  test('signCert.der and signPri.key may be picked one after the other', async () => {
    const { client } = await open({ storage: 'granted' });
    client.reply('POST /auth/cert', anApproval({ status: 'approved', method: 'file' }));
    await press('Use a certificate file');
    willPick('signPri.key');
    await press(/Choose certificate file/);
    willPick('signCert.der');
    await press(/Now choose signCert.der/);
    expect(screen.getByText('signCert.der, signPri.key')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Certificate password'), 'right');
    await press('Sign and continue');
    await screen.findByText('Approved');
    expect(client.requests('POST /auth/cert')[0]?.body).toMatchObject({
      file: 'MIIK',
      keyFile: 'MIIK',
    });
  });

  test('denying file access hides it, and leaves the certificate app', async () => {
    await open();
    await press('Use a certificate file');
    await press('Don’t allow');
    expect(screen.queryByRole('button', { name: 'Use a certificate file' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Approve in certificate app' })).toBeEnabled();
  });
});

test('offline, nothing can be asked', async () => {
  const { goOffline } = await open();
  goOffline();
  expect(screen.getByRole('button', { name: 'Approve in certificate app' })).toBeDisabled();
});
