import { BRANDS } from '@csf/contract/institutions/brands';
import { findInstitutionByName, INSTITUTIONS, nameKey } from '@csf/contract/institutions/directory';
import type { Institution } from '@csf/contract/institutions/schemas';
import { wordOf } from './cells/text';

/** What a table or a product is: a bank's account, or a card. */
export type Holds = 'bank' | 'card';

const SUFFIX: Record<Holds, string> = { bank: '은행', card: '카드' };

/** The longest first, so that 신한저축은행 is not taken for a shorter name inside it. */
const NAMES = INSTITUTIONS.map((entry) => ({ entry, word: nameKey(wordOf(entry.name)) })).sort(
  (a, b) => b.word.length - a.word.length,
);

/** A bank may issue cards, but an issuer keeps no accounts. */
export function canHold({ kind }: Institution, holds: Holds): boolean {
  return holds === 'card' ? kind !== 'lender' : kind !== 'card';
}

/** The bank or the issuer that a title, a sheet's name or a file's name spells out. */
export function institutionIn(text: string, holds: Holds): string | undefined {
  const word = wordOf(text);
  const spelt = nameKey(word);
  const kinds = holds === 'card' ? ['card'] : ['bank', 'savings_bank'];
  const listed = NAMES.find((name) => kinds.includes(name.entry.kind) && spelt.includes(name.word));
  const short = BRANDS.find(({ brand }) => new RegExp(`(${brand})${SUFFIX[holds]}`).test(word));
  return listed?.entry.id ?? short?.[holds];
}

/** `롯데 달빛 카드` is Lotte's, but `하나로통장` is not Hana's: a Korean brand must be a whole word. */
export function institutionOfProduct(name: string, holds: Holds): string | null {
  const leading = BRANDS.find(({ brand }) =>
    new RegExp(`^(${brand})(\\s|(?<=[A-Z])[가-힣])`).test(name),
  );
  return institutionIn(name, holds) ?? leading?.[holds] ?? institutionIn(name, 'bank') ?? null;
}

export function institutionNamed(name: string): string | null {
  const found = findInstitutionByName(name)?.id;
  return found ?? institutionIn(name, 'bank') ?? institutionIn(name, 'card') ?? null;
}
