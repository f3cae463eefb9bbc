import type { Institution } from './schemas';

// An institution that only the MyData portal lists carries its industry and name in its id, so
// every process and the app can show it with nothing to look up.

const PORTAL_ID = /^portal:(bank|card|capital):([^,]{1,65})$/;

const KINDS: Partial<Record<string, Pick<Institution, 'kind' | 'sector'>>> = {
  card: { kind: 'card' },
  capital: { kind: 'lender', sector: 'capital' },
};

/** Ids are joined with commas in the app's addresses, and are 80 characters at most. */
export function portalListedId(industry: string, name: string): string {
  return `portal:${industry}:${name
    .replace(/[,\s]+/g, ' ')
    .trim()
    .slice(0, 65)}`;
}

export function readPortalListed(id: string): Institution | undefined {
  const [, industry = '', name] = PORTAL_ID.exec(id) ?? [];
  if (!name) return undefined;
  const kind = name.includes('저축은행') ? 'savings_bank' : 'bank';
  return { id, name, kind, internetOnly: false, ...KINDS[industry] };
}
