import rows from './directory.json' with { type: 'json' };
import { institution, type Institution } from './schemas';

/**
 * Real institutions, from public bank-code tables, the FSS company list and news of P2P
 * registrations. The English names are model-supplied and unconfirmed. Ids are stored: keep them.
 */
export const INSTITUTIONS: readonly Institution[] = institution.array().parse(rows);

function nameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/주식회사|\(주\)|\s/g, '')
    .toUpperCase();
}

const byId = new Map(INSTITUTIONS.map((entry) => [entry.id, entry]));
const byName = new Map(INSTITUTIONS.map((entry) => [nameKey(entry.name), entry]));

export function findInstitution(id: string): Institution | undefined {
  return byId.get(id);
}

/** Ignores spaces, letter case and the company's legal form. */
export function findInstitutionByName(name: string): Institution | undefined {
  return byName.get(nameKey(name));
}
