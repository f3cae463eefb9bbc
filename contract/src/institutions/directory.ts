import rows from './directory.json' with { type: 'json' };
import { OTHER_NAMES } from './other-names';
import { readPortalListed } from './portal-listed';
import { institution, type Institution } from './schemas';

/**
 * Real institutions, from public bank-code tables, the FSS company list and news of P2P
 * registrations. The English names are model-supplied and unconfirmed. Ids are stored: keep them.
 */
export const INSTITUTIONS: readonly Institution[] = institution.array().parse(rows);

/** A to Z as the register of companies spells them: SBI저축은행 is 에스비아이저축은행 there. */
const LETTERS =
  '에이 비 씨 디 이 에프 지 에이치 아이 제이 케이 엘 엠 엔 오 피 큐 알 에스 티 유 브이 더블유 엑스 와이 제트'.split(
    ' ',
  );

/** The same for every spelling of a name: spaces, letter case, legal form and Latin letters. */
export function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/주식회사|유한회사|\([주유]\)|상호(?=저축)|\s/g, '')
    .toUpperCase()
    .replace(/[A-Z]/g, (letter) => LETTERS[letter.charCodeAt(0) - 65] ?? letter);
}

const byId = new Map(INSTITUTIONS.map((entry) => [entry.id, entry]));
const byName = new Map(
  INSTITUTIONS.flatMap((entry) =>
    [entry.name, ...(OTHER_NAMES[entry.id] ?? [])].map((name) => [nameKey(name), entry] as const),
  ),
);

export function findInstitution(id: string): Institution | undefined {
  return byId.get(id) ?? readPortalListed(id);
}

/** By its everyday, legal or former name. */
export function findInstitutionByName(name: string): Institution | undefined {
  return byName.get(nameKey(name));
}
