import { findInstitutionByName } from '@csf/contract/institutions/directory';
import { institutionNameIn } from '@/utils/institution';
import { useLanguage } from './useText';

/** Puts a Korean name, as a bureau or an issuer gave it, into the member's language if it can. */
export function useInstitutionName(): (koreanName: string) => string {
  const language = useLanguage();
  return (koreanName) => {
    const institution = findInstitutionByName(koreanName);
    return institution ? institutionNameIn(language, institution) : koreanName;
  };
}
