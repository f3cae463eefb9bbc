import { createHash } from 'node:crypto';
import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import { portalListedId } from '@csf/contract/institutions/portal-listed';
import { LEGAL_NAMES } from './legal-names';

export const INDUSTRIES = ['bank', 'card', 'capital'] as const;
export type Industry = (typeof INDUSTRIES)[number];

type Institution = (typeof INSTITUTIONS)[number];

/** The ways in which providers differ while all of them follow the standard. */
export interface Quirks {
  /** Most rows in one page, whatever the limit asked for. */
  pageSize: number;
  authorizeStyle: 'web' | 'app' | 'none';
  /** Refuses to return a member to an app's scheme: the callback must be on a server. */
  serverCallbackOnly: boolean;
  honoursSearchTimestamp: boolean;
  /** Transactions carry a day without a time, and no number. */
  datesOnly: boolean;
  /** Whether a cancellation comes beside the original approval or takes its place. */
  changes: 'beside' | 'replace';
  /** Whether an overdrawn account reports a negative deposit balance or zero. */
  overdrawnBalance: 'negative' | 'zero';
  /** Every query of rows opens with an empty page that has a `next_page`. */
  emptyFirstPage: boolean;
  /** Applies the spans of scheduled transfers to the member's own calls too. */
  narrowWindows: boolean;
  /** `hhmm:hhmm` in Seoul, within which scheduled calls are served. */
  scheduledWindow: string;
}

export interface Organisation {
  code: string;
  institutionId: string;
  name: string;
  industry: Industry;
  viaRelay: boolean;
  quirks: Quirks;
}

const ORDINARY: Quirks = {
  pageSize: 500,
  authorizeStyle: 'web',
  serverCallbackOnly: false,
  honoursSearchTimestamp: true,
  datesOnly: false,
  changes: 'beside',
  overdrawnBalance: 'negative',
  emptyFirstPage: false,
  narrowWindows: false,
  scheduledWindow: '0000:2400',
};

/** Invented, to spread the awkward cases over the directory. None describes the real institution. */
const PARTICULARS: Record<string, Partial<Quirks>> = {
  'k-bank': { honoursSearchTimestamp: false, datesOnly: true },
  'toss-bank': { authorizeStyle: 'app', changes: 'replace' },
  'kb-kookmin-bank': { scheduledWindow: '0200:0800' },
  'woori-bank': { emptyFirstPage: true },
  'hana-bank': { overdrawnBalance: 'zero' },
  'nh-nonghyup-bank': { narrowWindows: true },
  'busan-bank': { serverCallbackOnly: true },
  'hyundai-card': { changes: 'replace' },
};

const SECTOR_LETTER: Record<Industry, string> = { bank: 'B', card: 'C', capital: 'L' };

export const RELAY_ORG_CODE = 'ZR00000000';
const RELAYED_BANK_IDS = [
  'busan-bank',
  'kyongnam-bank',
  'kwangju-bank',
  'jeonbuk-bank',
  'jeju-bank',
];

const NEWCOMER_NAME = '가상새봄저축은행';
/** A fictional savings bank that the portal lists and the app's own directory lacks. */
export const NEWCOMER: Institution = {
  id: portalListedId('bank', NEWCOMER_NAME),
  name: NEWCOMER_NAME,
  kind: 'savings_bank',
  internetOnly: false,
};

/** Plainly fake: `Z`, the sector, four characters hashed from the id, and branch `0000`. */
export function orgCodeOf(institutionId: string, industry: Industry): string {
  const digest = createHash('sha256').update(institutionId).digest().readUInt32BE();
  const institution = (digest % 36 ** 4).toString(36).toUpperCase().padStart(4, '0');
  return `Z${SECTOR_LETTER[industry]}${institution}0000`;
}

function industriesOf({ kind, sector, internetOnly }: Institution): Industry[] {
  if (internetOnly) return ['bank', 'card'];
  if (kind === 'card') return ['card'];
  if (kind === 'lender') return sector === 'capital' ? ['capital'] : [];
  return sector === 'foreign_branch' || sector === 'not_retail' ? [] : ['bank'];
}

function organisationOf(institution: Institution, industry: Industry): Organisation {
  const isSmall = institution.kind === 'savings_bank' || institution.kind === 'lender';
  const relayQuirks: Partial<Quirks> = isSmall ? { pageSize: 20, authorizeStyle: 'none' } : {};
  return {
    code: orgCodeOf(institution.id, industry),
    institutionId: institution.id,
    name: LEGAL_NAMES[institution.id] ?? institution.name,
    industry,
    viaRelay: isSmall || RELAYED_BANK_IDS.includes(institution.id),
    quirks: { ...ORDINARY, ...relayQuirks, ...PARTICULARS[institution.id] },
  };
}

export const ORGANISATIONS: readonly Organisation[] = [...INSTITUTIONS, NEWCOMER].flatMap(
  (institution) =>
    industriesOf(institution).map((industry) => organisationOf(institution, industry)),
);

const byCode = new Map(ORGANISATIONS.map((organisation) => [organisation.code, organisation]));

export function findOrganisation(code: string): Organisation | undefined {
  return byCode.get(code);
}
