import type { FileFigures } from '@csf/contract/imports/schemas';
import { findInstitution } from '@csf/contract/institutions/directory';
import { importText } from '@/components/imports/words';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';

interface FileLabels {
  source: (file: FileFigures) => string;
  period: (period: FileFigures['period']) => string;
}

export function useFileLabels(): FileLabels {
  const text = useText(importText);
  const language = useLanguage();
  const format = useFormat();
  return {
    source({ kind, institutionId, fileName }) {
      if (kind === 'app') return text.banksalad;
      const institution = findInstitution(institutionId ?? '');
      return institution ? institutionNameIn(language, institution) : fileName;
    },
    period({ from, to }) {
      if (from === to) return format.day(from);
      if (from.slice(0, 4) !== to.slice(0, 4)) return `${format.day(from)} – ${format.day(to)}`;
      return language === 'ko'
        ? `${format.day(from)} – ${format.shortDay(to)}`
        : `${format.shortDay(from)} – ${format.day(to)}`;
    },
  };
}
