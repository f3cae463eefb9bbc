import { expect, test } from 'vitest';
import { institutionId } from '../links/terms';
import { findInstitution, findInstitutionByName, INSTITUTIONS, nameKey } from './directory';
import { OTHER_NAMES } from './other-names';
import { portalListedId } from './portal-listed';

test.each([
  ['주식회사 국민은행', 'kb-kookmin-bank'],
  ['농협은행주식회사', 'nh-nonghyup-bank'],
  ['중소기업은행', 'industrial-bank-of-korea'],
  ['한국산업은행', 'korea-development-bank'],
  ['비씨카드(주)', 'bc-card'],
  ['㈜에스비아이저축은행', 'sbi-savings-bank'],
  ['엔에이치저축은행', 'nh-savings-bank'],
  ['에스앤티저축은행', 'savings-bank-0010569'],
  ['푸른상호저축은행', 'savings-bank-0010356'],
])('%s is %s', (name, id) => {
  expect(findInstitutionByName(name)?.id).toBe(id);
});

test('no name leads to another institution than its own', () => {
  for (const { id, name } of INSTITUTIONS) {
    for (const each of [name, ...(OTHER_NAMES[id] ?? [])]) {
      expect(findInstitutionByName(each)?.id).toBe(id);
    }
  }
  expect(Object.keys(OTHER_NAMES).filter((id) => !findInstitution(id))).toEqual([]);
});

test('initials are written in Latin letters, and not spelt out as the register does', () => {
  const speltOut = INSTITUTIONS.filter(({ name, nameEn }) => {
    const [initials] = nameEn?.match(/^[A-Z]{2,}(?![a-z])/) ?? [];
    return initials && name.startsWith(nameKey(initials));
  });
  expect(speltOut.map(({ name }) => name)).toEqual([]);
});

test('each has an English name of its own', () => {
  const names = INSTITUTIONS.flatMap(({ nameEn }) => nameEn?.match(/^[ -~]+$/) ?? []);
  expect(new Set(names).size).toBe(INSTITUTIONS.length);
});

test("an id from the portal's longest name is valid, and gives the name back", () => {
  const id = institutionId.parse(
    portalListedId('capital', 'Example Finance Co., Ltd.'.padEnd(60, 'x')),
  );
  expect(findInstitution(id)).toMatchObject({ kind: 'lender', sector: 'capital' });
  expect(findInstitution(id)?.name).toMatch(/^Example Finance Co\. Ltd\.x+$/);
});
