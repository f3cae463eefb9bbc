import { CONSENT_TYPES, missingRequiredConsent } from '@csf/contract/consents/rules';
import type { Consents, ConsentType } from '@csf/contract/consents/schemas';
import { useState } from 'react';
import { useMeQuery, useSaveConsentsMutation } from '@/services/api/members';
import { useSession } from '@/hooks/useSession';

const NONE: Consents = {
  required_terms: false,
  credit_query: false,
  mydata: false,
  marketing: false,
};

interface ConsentsForm {
  consents: Consents;
  /** True while the required consents still bar the way to Home. */
  isGate: boolean;
  hasChanges: boolean;
  withdrawn: ConsentType[];
  isSaving: boolean;
  change: (types: readonly ConsentType[], isGranted: boolean) => void;
  save: () => Promise<void>;
}

/** Only what was switched here is sent, so a change made on another device stays. */
export function useConsentsForm(): ConsentsForm {
  useMeQuery();
  const saved = useSession().user?.consents ?? NONE;
  const [changes, setChanges] = useState<Partial<Consents>>({});
  const [saveConsents, { isLoading }] = useSaveConsentsMutation();
  const consents = { ...saved, ...changes };
  return {
    consents,
    isGate: missingRequiredConsent(saved) !== undefined,
    hasChanges: CONSENT_TYPES.some((type) => saved[type] !== consents[type]),
    withdrawn: CONSENT_TYPES.filter((type) => saved[type] && !consents[type]),
    isSaving: isLoading,
    change(types, isGranted) {
      setChanges({ ...changes, ...Object.fromEntries(types.map((type) => [type, isGranted])) });
    },
    async save() {
      await saveConsents({ body: changes }).unwrap();
      setChanges({});
    },
  };
}
