import { convertQwertyToHangul, disassemble, getChoseong } from 'es-hangul';
import { fold } from '../input/fold';
import { nameKey } from '../institutions/directory';
import { OTHER_NAMES } from '../institutions/other-names';
import type { Institution, InstitutionKind } from '../institutions/schemas';

const KIND_ORDER: readonly InstitutionKind[] = ['bank', 'savings_bank', 'card', 'lender'];

/** Names that people use and that no rule derives from the official one. */
const NICKNAMES: Partial<Record<string, readonly string[]>> = {
  kakaobank: ['카뱅', '카카오은행'],
  'k-bank': ['케뱅', 'K뱅크'],
  'toss-bank': ['토뱅', '토스은행'],
  'industrial-bank-of-korea': ['IBK'],
  'korea-development-bank': ['KDB'],
  'citibank-korea': ['시티은행'],
};

const ONLY_INITIALS = /^[ㄱ-ㅎ]+$/;
const NO_MATCH = Number.POSITIVE_INFINITY;

function placeIn(name: string, query: string): number {
  if (name === query) return 0;
  if (name.startsWith(query)) return 1;
  return name.includes(query) ? 2 : NO_MATCH;
}

/** Letter by letter, so that 카캉 already matches while 카카오 is being typed. */
function rankName(name: string, query: string): number {
  const spelling = ONLY_INITIALS.test(query) ? getChoseong(name) : disassemble(name);
  return placeIn(spelling, disassemble(query));
}

function rank(institution: Institution, query: string): number {
  const { id, name: official, nameEn = '' } = institution;
  const names = [
    official,
    nameKey(official),
    nameEn,
    ...(NICKNAMES[id] ?? []),
    ...(OTHER_NAMES[id] ?? []),
  ];
  return Math.min(...names.map((name) => rankName(fold(name), query)));
}

function directoryOrder(first: Institution, second: Institution): number {
  return (
    Number(second.internetOnly) - Number(first.internetOnly) ||
    KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind)
  );
}

function matching(institutions: readonly Institution[], query: string): Institution[] {
  return institutions
    .map((institution) => ({ institution, rank: rank(institution, query) }))
    .filter((entry) => entry.rank !== NO_MATCH)
    .sort((first, second) => first.rank - second.rank)
    .map((entry) => entry.institution);
}

/** What was meant by Korean typed with the keyboard left in English: zkzkdh for 카카오. */
function asHangulKeys(typed: string): string | undefined {
  try {
    return /^[a-z ]{2,}$/i.test(typed) ? fold(convertQwertyToHangul(typed)) : undefined;
  } catch {
    // The library refuses key sequences that spell no Hangul.
    return undefined;
  }
}

/** Finds by Korean or English name, nickname or initial consonants. Best match first. */
export function searchInstitutions(
  institutions: readonly Institution[],
  typed: string,
): Institution[] {
  const ordered = [...institutions].sort(directoryOrder);
  if (typed.trim() === '') return ordered;

  const query = fold(typed);
  if (query === '') return [];
  const found = matching(ordered, query);
  if (found.length > 0) return found;

  const meant = asHangulKeys(typed);
  return meant ? matching(ordered, meant) : [];
}
