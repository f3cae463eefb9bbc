import { useState } from 'react';
import { z } from 'zod';
import { useSession } from '@/hooks/useSession';
import { useConfirmSignInMutation, useSignInMutation } from '@/services/api/auth';

const challenged = z.object({ challenge: z.string(), expiresAt: z.string(), resendAt: z.string() });

interface Credentials {
  email: string;
  password: string;
}

interface SignIn {
  /** Enters the app, or leaves a code `waiting`. Any other refusal is thrown. */
  begin: (credentials: Credentials) => Promise<void>;
  error: unknown;
  waiting?: {
    sent: z.output<typeof challenged>;
    onConfirm: (code: string) => Promise<void>;
    onResend: () => Promise<void>;
    onClose: () => void;
  };
}

export function useSignIn(): SignIn {
  const session = useSession();
  const [signIn, { error }] = useSignInMutation();
  const [confirm] = useConfirmSignInMutation();
  const [waiting, setWaiting] = useState<SignIn['waiting']>();

  async function begin(credentials: Credentials): Promise<void> {
    const reply = await signIn({
      body: { ...credentials, deviceToken: await session.deviceToken() },
    });
    if (reply.data) return session.start(reply.data);
    const sent = challenged.safeParse(reply.error).data;
    if (!sent) throw reply.error;
    setWaiting({
      sent,
      onConfirm: (code) =>
        confirm({ body: { challenge: sent.challenge, code } })
          .unwrap()
          .then(session.start),
      onResend: () => begin(credentials),
      onClose: () => setWaiting(undefined),
    });
  }

  return { begin, error, waiting };
}
