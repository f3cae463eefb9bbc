import { signInFully, TEST_PASSWORD, TestMember } from '@csf/server/testing/client';
import { button, field } from './core/steps';
import { linkAlready } from './links/steps';
import { expect, expectAccessible, screenshot, test } from './support';

const WORDS = {
  signUp: { ko: '가입하기', en: 'Sign up' },
  email: { ko: '이메일', en: 'Email' },
  password: { ko: '비밀번호', en: 'Password' },
  create: { ko: '계정 만들기', en: 'Create account' },
  name: { ko: '이름', en: 'Name' },
  birthDate: { ko: '생년월일', en: 'Birth date' },
  phone: { ko: '휴대폰 번호', en: 'Mobile number' },
  sendCode: { ko: '인증번호 받기', en: 'Send code' },
  code: { ko: '인증번호', en: 'Code' },
  confirm: { ko: '확인', en: 'Confirm' },
  agree: { ko: '필수 항목에 모두 동의', en: 'Agree to the required ones' },
  proceed: { ko: '계속하기', en: 'Continue' },
  link: { ko: '자산 연결하기', en: 'Link accounts' },
  back: { ko: '뒤로', en: 'Back' },
  loading: { ko: '불러오는 중', en: 'Loading' },
  home: { ko: '홈', en: 'Home' },
  credit: { ko: '신용', en: 'Credit' },
  assets: { ko: '자산', en: 'Assets' },
  add: { ko: '추가', en: 'Add' },
  typeAccount: { ko: '계좌·자산 입력', en: 'Enter an account' },
  typeCard: { ko: '신용카드 입력', en: 'Enter a credit card' },
  more: { ko: '전체', en: 'More' },
  recordScore: { ko: '점수 기록하기', en: 'Record a score' },
  notMe: { ko: '모르는 대출이나 카드가 있나요?', en: 'See a loan or card that is not yours?' },
  addLoan: { ko: '대출 추가', en: 'Add a loan' },
  search: { ko: '거래 검색', en: 'Search' },
  trends: { ko: '수입·지출 흐름', en: 'Trends' },
  setGoal: { ko: '목표 설정', en: 'Set a goal' },
  whatIf: { ko: '점수 시뮬레이션', en: 'What if' },
  console: { ko: '상담원 콘솔', en: 'Agent console' },
};

const MENU = {
  '/plan': { ko: '내 신용 플랜', en: 'My credit plan' },
  '/raise': { ko: '신용점수 올리기', en: 'Credit-raising' },
  '/reports': { ko: '신용 리포트', en: 'Reports' },
  '/compare': { ko: '대출 비교', en: 'Loan compare' },
  '/loans': { ko: '대출 관리', en: 'Loan manager' },
  '/rate-cut': { ko: '금리 인하 진단', en: 'Rate-cut diagnosis' },
  '/upcoming': { ko: '나갈 돈', en: 'Upcoming' },
  '/import': { ko: '파일 가져오기', en: 'Import files' },
  '/spending': { ko: '카드·소비', en: 'Cards & spending' },
  '/recommend': { ko: '카드 추천', en: 'Card recommendation' },
  '/products': { ko: '금융상품', en: 'Products' },
  '/valuation': { ko: '차·집 시세', en: 'Valuation' },
  '/inquiries': { ko: '1:1 문의', en: 'Inquiries' },
  '/settings': { ko: '설정', en: 'Settings' },
};

const LIFE = { loans: [{ institutionId: 'kakaobank', monthsAgo: 14 }], score: 760 };

const DEVICES = [
  { name: 'ko-light', language: 'ko', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  {
    name: 'en-dark-small',
    language: 'en',
    colorScheme: 'dark',
    viewport: { width: 320, height: 640 },
  },
];

for (const { name: device, ...options } of DEVICES) {
  test.describe(device, () => {
    test.use(options);

    test('every screen is reached by tapping, speaks the language and passes axe', async ({
      page,
      demo,
      language,
      openElsewhere,
    }) => {
      test.slow();
      const words = Object.fromEntries(
        Object.entries(WORDS).map(([key, both]) => [key, both[language]]),
      );
      const tab = (name, where = page) => where.getByRole('tab', { name }).click();
      const entry = (name, where = page) => button(where, new RegExp(`^${name}`)).click();

      async function inspect(path, where = page) {
        await expect(where).toHaveURL(path);
        const main = where.getByRole('main');
        await expect(main.getByRole('heading', { level: 1 })).toHaveText(
          language === 'ko' ? /[가-힣]/ : /^[^가-힣]+$/,
        );
        await expect(main.getByRole('progressbar', { name: words.loading })).toHaveCount(0);
        await expectAccessible(where);
        await screenshot(where, `${device}${path.replace('/', '-')}`);
      }

      const person = await demo.newPerson({ life: LIFE });
      const credentials = { email: `${person.phone}@members.example`, password: TEST_PASSWORD };
      await page.goto('/');
      await inspect('/welcome');
      await button(page, words.signUp).click();
      await field(page, words.email).fill(credentials.email);
      await field(page, words.password).fill(credentials.password);
      await button(page, words.create).click();

      await inspect('/verify');
      for (const key of ['name', 'birthDate', 'phone'])
        await field(page, words[key]).fill(person[key]);
      await button(page, words.sendCode).click();
      await expect(field(page, words.code)).toBeVisible();
      await field(page, words.code).fill(await demo.lastCode(person.phone));
      await button(page, words.confirm).click();

      await inspect('/consents');
      await page.getByRole('checkbox', { name: words.agree }).click();
      await button(page, words.proceed).click();
      await button(page, words.link).click();
      await inspect('/link');

      const session = await signInFully(demo.url, credentials, () => demo.lastCode(person.phone));
      const member = new TestMember(demo, session, person);
      await member.call('PUT /consents', { body: { mydata: true } });
      await member.call('POST /credit/refresh');
      await linkAlready(demo, member, ['kakaobank']);
      await button(page, words.back).click();

      await tab(words.credit);
      await inspect('/credit');
      await button(page, words.recordScore).click();
      await inspect('/record-score');
      await button(page, words.back).click();
      await button(page, words.notMe).click();
      await inspect('/not-me');
      await button(page, words.back).click();
      await tab(words.assets);
      await inspect('/assets');
      for (const [path, way] of [
        ['/transactions', words.search],
        ['/trends', words.trends],
      ]) {
        await entry(way);
        await inspect(path);
        await button(page, words.back).click();
      }
      for (const [path, way] of [
        ['/assets/entry', words.typeAccount],
        ['/cards/entry', words.typeCard],
      ]) {
        await page.getByRole('button', { name: words.add, exact: true }).click();
        await entry(way);
        await inspect(path);
        await button(page, words.back).click();
      }
      await tab(words.home);
      await inspect('/');
      await tab(words.more);
      await inspect('/more');
      for (const [path, name] of Object.entries(MENU)) {
        await entry(name[language]);
        await inspect(path);
        if (path === '/plan') {
          await entry(words.setGoal);
          await inspect('/plan/goal');
          await button(page, words.back).click();
          await entry(words.whatIf);
          await inspect('/what-if');
          await button(page, words.back).click();
        }
        if (path === '/loans') {
          await button(page, words.addLoan).click();
          await inspect('/loans/entry');
          await button(page, words.back).click();
        }
        await button(page, words.back).click();
      }

      const refinancing = `/refinance/${(await member.call('GET /loans')).items[0].id}`;
      await page.goto(refinancing);
      await inspect(refinancing);
      for (const path of [
        '/notices',
        '/settings/devices',
        '/settings/email',
        '/settings/number',
        '/consent-history',
      ]) {
        await page.goto(path);
        await inspect(path);
      }

      const agentPage = await openElsewhere(await demo.agent());
      await tab(words.more, agentPage);
      await entry(words.console, agentPage);
      await inspect('/agent', agentPage);
    });
  });
}
