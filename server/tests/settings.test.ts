import { readdirSync, readFileSync } from 'node:fs';
import { PROVIDERS } from '@csf/contract/config/offering';
import { expect, test } from 'vitest';
import { metricsSettings } from '../src/cli/metrics-server';
import { checkServiceSettings, serviceSettingsWith } from '../src/cli/service-settings';
import { identityRequired, onlyProviders } from '../src/platform/provider-settings';
import { databaseSettings, proxyDeclared } from '../src/platform/settings';
import { testEnvironment } from '../testing/environment';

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

test('the manual names every setting', () => {
  const folder = new URL('../../docs/', import.meta.url);
  const pages = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.md'));
  const manual = pages.map((name) => readFileSync(new URL(name, folder), 'utf8')).join();
  const names = [...serviceSettingsWith(PROVIDERS), databaseSettings, metricsSettings].flatMap(
    (group) => Object.keys(group.shape),
  );
  expect(names.filter((name) => !manual.includes(`\`${name}`))).toEqual([]);
});
