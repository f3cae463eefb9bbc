import { useLanguage } from './useText';

interface Named {
  institutionName: string;
  institutionNameEn: string | null;
}

/** An offer's or a product's institution, in English where it has an English name. */
export function useInstitutionLabel(): (record: Named) => string {
  const language = useLanguage();
  return (record) => (language === 'en' && record.institutionNameEn) || record.institutionName;
}
