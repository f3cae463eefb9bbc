import { findInstitution } from '@csf/contract/institutions/directory';
import { productName } from '@csf/contract/institutions/product-name';
import type { AccountLabel, ItemLabel } from '@csf/contract/upcoming/schemas';
import { useLanguage } from '@/hooks/useText';
import { accountName } from '@/utils/account-name';
import { institutionNameIn } from '@/utils/institution';

interface Names {
  ofInstitution: (id: string) => string;
  ofAccount: (account: AccountLabel) => string;
  ofItem: (item: Omit<ItemLabel, 'id'>) => string;
}

export function useNames(): Names {
  const language = useLanguage();

  function at(institutionId: string | null, name: string): string {
    const institution = findInstitution(institutionId ?? '');
    if (!institution) return name;
    return productName(institutionNameIn(language, institution), institution.name, name);
  }

  return {
    ofInstitution: (id) => at(id, ''),
    ofAccount: (account) => at(account.institutionId, accountName(account)),
    ofItem: ({ institutionId, name }) => at(institutionId, name),
  };
}
