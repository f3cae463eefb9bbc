import { addDays, addMonths, seoulDay } from '@csf/contract/time/seoul';
import type { TestClient, TestMember } from '@csf/server/testing/client';
import { samplePath } from '@csf/server/testing/statements/samples';
import { PLATE, TYPED_LOAN, type FullMember } from '@csf/server/testing/whole/full-member';
import { field } from '../core/steps';
import type { Tour } from './tour';

type Ids = FullMember['ids'];
export type OwnIds = Pick<Ids, 'account' | 'transaction' | 'typedLoan' | 'recordedRaise'>;

export async function tourAsGuest(tour: Tour, { credentials }: TestMember): Promise<void> {
  const { page } = tour;
  for (const name of ['Welcome', 'SignUp', 'ResetPassword', 'CertificateSignIn'])
    await tour.screen(name);
  await tour.screen('Document', { name: 'terms' });
  await tour.screen('Document', { name: 'privacy' }, 'Document-privacy');
  await tour.screen('LinkReturn');
  await tour.screen('SignIn');
  await field(page, tour.words('auth/words', 'accountText.email')).fill(credentials.email);
  await field(page, tour.words('auth/words', 'accountText.password')).fill(credentials.password);
  await page.keyboard.press('Enter');
  await tour.sheet('CodeSheet');
}

/** What works with no provider. */
export async function tourOwnMoney(tour: Tour, member: TestClient, ids: OwnIds): Promise<void> {
  const { page } = tour;
  const plain = 'Home Credit More FreeScore NotMe RecordScore Notices Goal WhatIf Raise RateCut';
  const forms = 'Trends Loans LoanForm AccountForm CardForm ChangePassword ChangeEmail NotFound';
  for (const name of `${plain} ${forms}`.split(' ')) await tour.screen(name);

  await tour.screen('Assets');
  await tour.sheet('AddSheet', tour.words('accounts/assets-words', 'assetsText.add'));
  await tour.screen('Account', { id: ids.account });
  await tour.screen('Search');
  await tour.sheet('RangeSheet', tour.words('transactions/words', 'searchText.filter'));
  await tour.screen('Transaction', { id: ids.transaction });
  await tour.sheet(
    'CategoryCard',
    new RegExp(tour.words('transactions/words', 'transactionText.scopes.once')),
  );
  await tour.screen('Spending');
  await tour.screen('Plan');
  await tour.screen('Upcoming');
  await tour.screen('Refinance', { loanId: ids.typedLoan });
  await tour.sheet('TermsSheet', tour.words('compare/refinance-words', 'refinanceText.change'));
  await tour.screen('LoanForm', { id: ids.typedLoan }, 'LoanForm-filled');
  await tour.sheet(
    'EntryPage',
    tour.words('loans/form-words', 'loanFormText.removals.delete.label'),
  );
  await tour.screen('RecordRaise', { id: ids.recordedRaise });

  await tour.screen('Settings');
  await tour.sheet(
    'LockSetting',
    page.getByRole('switch', { name: tour.words('lock/words', 'lockText.setting') }),
  );
  await tour.sheet('SignOutRow', tour.words('settings/words', 'settingsText.signOut'));
  await tour.screen('Devices');
  await tour.screen('DeleteAccount');
  await tour.sheet(
    'DeleteAccountButton',
    tour.words('settings/words', 'settingsText.deleteAccount'),
  );

  await tour.screen('Import');
  await tour.sheet(
    'Sources',
    tour.words('imports/guide-words', 'guideText.sources.kakaobank.title'),
  );
  await tour.sheet('ImportCard', tour.words('imports/words', 'importText.undoNamed', 'kbank.xlsx'));
  const choosing = page.waitForEvent('filechooser');
  await tour.button(tour.words('imports/words', 'importText.pick')).click();
  await (await choosing).setFiles(['kakaobank.xlsx', 'kb-business.csv'].map(samplePath));
  await tour.sheet('QuestionSheet');
  await tour.inspect('Import-review');
  await tour.sheet('LeaveGuard', tour.words('base/words', 'baseText.back'));
  await tour.button(tour.words('base/words', 'baseText.back')).click();
  await page
    .getByRole('button', {
      name: tour.words('imports/words', 'importText.leave.leave'),
      exact: true,
    })
    .click();

  const today = seoulDay(new Date());
  const terms = {
    monthlyPayment: 100_000,
    nextDueDate: addDays(today, -15),
    maturityDate: addMonths(today, 24),
  };
  const late = await member.call('POST /loans', {
    body: { ...TYPED_LOAN, ...terms, name: '밀린 대출' },
  });
  await tour.go('Upcoming');
  await page.getByRole('main').getByText('밀린 대출').first().waitFor();
  await tour.screen('Late', { id: late.id });
}

export async function tourProviders(tour: Tour, ids: Ids): Promise<void> {
  const { page } = tour;
  const plain = 'Compare LinkInstitution RaiseHistory Recommend Reports Inquiries InquiryCompose';
  for (const name of `${plain} ConsentHistory Permissions ChangeNumber`.split(' '))
    await tour.screen(name);

  await tour.go('Credit');
  await tour.sheet('HistoryCard', tour.words('credit/words', 'creditText.allChecks'));
  await tour.go('Plan');
  await tour.sheet('StepCard', tour.words('plan/words', 'planText.working'));
  await tour.go('Spending');
  await tour.sheet('TargetSheet', tour.words('cards/words', 'cardsText.editTarget'));
  await tour.go('Upcoming');
  await tour.sheet('ItemSheet', /[\d,]{5}/);
  await tour.screen('Comparison', { id: ids.comparison });
  await tour.sheet('OfferSheet', /\d%/);
  await tour.sheet('ComparisonScreen', tour.words('compare/words', 'compareText.delete'));
  await tour.screen('Link', { id: ids.link });
  await tour.sheet('LinkScreen', tour.words('links/link-words', 'linkText.unlink'));
  await tour.screen('LinkConsent', { institutions: 'k-bank' });
  await tour.sheet('ApprovalSheet', tour.words('links/consent-words', 'consentText.agree'));
  await tour.screen('RaiseRequest', { id: ids.raise });
  await tour.sheet('RequestRecord', tour.words('raise/request-words', 'recordText.consent'));
  await tour.screen('Products');
  await tour.sheet('FilterSheet', tour.words('products/words', 'productsText.filter'));
  await tour.sheet('ProductSheet', /\d%/);
  await tour.screen('Valuation');
  await tour.sheet('ValuationCard', tour.words('valuations/words', 'valuationText.delete', PLATE));
  await tour.screen('Inquiry', { id: ids.inquiry });
  await tour.sheet('CloseInquiryButton', tour.words('inquiries/words', 'inquiryText.close'));
  await tour.screen('Report', { id: ids.report });

  await tour.go('Devices');
  await tour.sheet(
    'DeviceRow',
    page
      .getByRole('button')
      .getByText(tour.words('settings/words', 'devicesText.end'), { exact: true })
      .first(),
  );

  await tour.screen('Consents');
  const mydata = page.getByRole('switch', {
    name: tour.words('consents/words', 'consentsText.consents.mydata.name'),
  });
  await mydata.click();
  await tour.sheet('ConsentsScreen', tour.words('form/words', 'formText.save'));
  await mydata.click();
}

export async function tourAsAgent(tour: Tour, ids: Ids): Promise<void> {
  await tour.screen('AgentConsole');
  await tour.screen('AgentInquiry', { id: ids.inquiry });
  await tour.screen('AgentReport', { id: ids.report });
  await tour.sheet('ReportEditor', tour.words('agent/words', 'agentText.publish'));
}
