import { expect, test } from 'vitest';
import { checkServiceSettings } from '../src/cli/service-settings';
import { identityRequired, onlyProviders } from '../src/platform/provider-settings';
import { proxyDeclared } from '../src/platform/settings';
import { testEnvironment } from '../testing/environment';
import { settingsPage } from '../testing/settings-page';

const working = testEnvironment('http://127.0.0.1:3001', 'https://app.example');

test('every wrong setting is named at once, and no value is repeated', () => {
  const environment = {
    ...working,
    MASTER_KEY: 'hunter2',
    BUREAU_URL: 'http://bureau.example',
    OPERATOR_NAME: ' ',
  };
  expect(() => checkServiceSettings(environment)).toThrow(
    new RegExp(
      [
        '^Check these settings:',
        'MASTER_KEY: needs 32 random bytes: openssl rand -base64 32',
        'OPERATOR_NAME is missing',
        'BUREAU_URL: needs an https:// address, unless it is on this machine$',
      ].join('\n  '),
    ),
  );
});

test('stray spaces and letter case in a setting do no harm', () => {
  expect(() =>
    checkServiceSettings({
      ...working,
      MASTER_KEY: `${working.MASTER_KEY}\n`,
      BUREAU: ' nice',
      STAGING: 'TRUE',
    }),
  ).not.toThrow();
});

test("a provider's own settings are required only with it", () => {
  const unlicensed = { ...working, MYDATA_ORG_CODE: '', MYDATA_CLIENT_ID: '' };
  expect(() => checkServiceSettings(unlicensed)).toThrow('MYDATA_ORG_CODE is missing');
  expect(() =>
    checkServiceSettings({ ...unlicensed, ...onlyProviders(['identity']) }),
  ).not.toThrow();
  expect(() => checkServiceSettings({ ...working, IDENTITY_URL: ' ' }, [identityRequired])).toThrow(
    'IDENTITY_URL is missing',
  );
});

test('an HTTPS address requires the number of proxies', () => {
  const check = (more) => () => checkServiceSettings({ ...working, ...more }, [proxyDeclared]);
  expect(check({ TRUSTED_PROXIES: ' ' })).toThrow('needs TRUSTED_PROXIES');
  expect(check({ TRUSTED_PROXIES: '1' })).not.toThrow();
  expect(check({ TRUSTED_PROXIES: '0' })).not.toThrow();
  expect(check({ PUBLIC_URL: 'http://127.0.0.1:3000' })).not.toThrow();
});

// After changing a setting: npm run test:node -- server/tests/settings --update
test("the manual's table of settings is their schema's", async () => {
  await expect(await settingsPage()).toMatchFileSnapshot('../../docs/settings.md');
});
