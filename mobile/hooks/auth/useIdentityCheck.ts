import {
  identityInput,
  type IdentityInput,
  type SentCode,
  type VerificationState,
} from '@csf/contract/auth/schemas';
import { readBirthDate } from '@csf/contract/input/birth-date';
import { typed } from '@csf/contract/input/reading';
import { useState } from 'react';
import { serverToday } from '@/services/clock';
import { isFailure } from '@/services/http/failure';
import { useCountdown } from '@/hooks/useCountdown';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';

const detailsSchema = identityInput.extend({
  birthDate: typed((text) => readBirthDate(text, serverToday())),
});

export type DetailsForm = SchemaForm<IdentityInput, IdentityInput>;

export interface IdentityCheck {
  form: DetailsForm;
  /** The code that is waiting to be typed. */
  sent: SentCode | null;
  lockSeconds: number;
  send: () => Promise<void>;
  /** Sends again to the same details, or returns to them when a restart has lost them. */
  resend: () => Promise<boolean>;
  editDetails: () => void;
  /** Runs a call that may be answered with the lock. */
  minding: (call: Promise<unknown>) => Promise<void>;
}

/** The steps that verification and a password reset share: details, a code, and the lock. */
export function useIdentityCheck(
  sendCode: (details: IdentityInput) => Promise<SentCode>,
  onServer?: VerificationState,
): IdentityCheck {
  const [sentHere, setSentHere] = useState<SentCode | null>();
  const [lockedHere, setLockedHere] = useState<string>();
  const lockSeconds = useCountdown(lockedHere ?? onServer?.lockedUntil);
  const form = useSchemaForm(
    detailsSchema,
    { name: '', birthDate: '', phone: '' },
    {
      fieldOfError: {
        subscriber_mismatch: 'phone',
        sms_limit: 'phone',
        identity_attempts_limit: 'phone',
      },
    },
  );

  async function minding(call: Promise<unknown>): Promise<void> {
    try {
      await call;
    } catch (error) {
      if (!isFailure(error) || error.code !== 'verification_locked') throw error;
      setLockedHere(error.retryAt);
      setSentHere(null);
    }
  }

  async function resend(): Promise<boolean> {
    const details = detailsSchema.safeParse(form.getValues());
    if (details.success) await minding(sendCode(details.data).then(setSentHere));
    else setSentHere(null);
    return details.success;
  }

  return {
    form,
    sent: sentHere === undefined ? (onServer?.pending ?? null) : sentHere,
    lockSeconds,
    send: form.submit((details) => minding(sendCode(details).then(setSentHere))),
    resend,
    editDetails: () => setSentHere(null),
    minding,
  };
}
