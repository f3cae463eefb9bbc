import { findInstitution } from '@csf/contract/institutions/directory';
import type { ReactElement } from 'react';
import { RoundIcon } from '@/components/base/Icon';
import { Monogram } from '@/components/base/Monogram';

interface SourceMarkProps {
  institutionId?: string | null;
  isApp?: boolean;
  size?: number;
}

export function SourceMark({ institutionId, isApp, size = 44 }: SourceMarkProps): ReactElement {
  const institution = findInstitution(institutionId ?? '');
  if (isApp) return <RoundIcon name="leaf" tone="success" size={size} />;
  if (institution) return <Monogram institution={institution} size={size} />;
  return <RoundIcon name="document-text" tone="neutral" size={size} />;
}
