import { useState } from 'react';
import { useOutcomes } from '@/hooks/approvals/useOutcomes';
import { useMarkRead } from '@/hooks/useMarkRead';
import { useCreateLinkMutation } from '@/services/api/links';
import { toFailure, type Failure } from '@/services/http/failure';
import { useBankSignIn } from './useBankSignIn';
import { useLanguage } from '@/hooks/useText';

export type Outcome =
  | { status: 'needs_sign_in' | 'linking' | 'nothing_held' }
  | { status: 'linked'; linkId: string | null }
  /** `approvalId` is the approval that a retry can use; without one it signs in at the bank. */
  | { status: 'failed'; failure: Failure; approvalId?: string };

export interface Linking {
  /** By institution id. Empty until a way of authenticating has been gone through. */
  outcomes: Partial<Record<string, Outcome>>;
  /** Shows how the server gets on with an approval. */
  follow: (institutionIds: string[], approvalId: string) => Promise<void>;
  retry: (institutionId: string, approvalId: string) => Promise<void>;
  /** Resolves with false when the member cancelled at the bank. */
  signIn: (institutionId: string) => Promise<boolean>;
  awaitSignIns: (institutionIds: string[]) => void;
  reset: () => void;
}

function afterFailure(failure: Failure, approvalId?: string): Outcome {
  if (failure.code === 'link_nothing_held') return { status: 'nothing_held' };
  // A retry finds that the first try went through after all.
  if (failure.code === 'approval_spent') return { status: 'linked', linkId: null };
  return { status: 'failed', failure, approvalId };
}

/** Links several institutions, each to its own outcome. */
export function useLinking(): Linking {
  const language = useLanguage();
  const [outcomes, setOutcomes] = useState<Linking['outcomes']>({});
  const [createLink] = useCreateLinkMutation();
  const followOutcomes = useOutcomes();
  const signInAtBank = useBankSignIn();
  const [followedId, setFollowedId] = useState('');
  const empty = Object.values(outcomes).filter((each) => each?.status === 'nothing_held');
  useMarkRead(followedId, followedId !== '' && empty.length);

  function set(institutionIds: string[], outcome: Outcome): void {
    const changed = Object.fromEntries(institutionIds.map((id) => [id, outcome]));
    setOutcomes((earlier) => ({ ...earlier, ...changed }));
  }

  async function settle(
    attempt: Promise<{ id: string } | null>,
    approvalId?: string,
  ): Promise<Outcome> {
    try {
      const link = await attempt;
      return link ? { status: 'linked', linkId: link.id } : { status: 'needs_sign_in' };
    } catch (error) {
      return afterFailure(toFailure(error, language), approvalId);
    }
  }

  return {
    outcomes,
    follow(institutionIds, approvalId) {
      setFollowedId(approvalId);
      set(institutionIds, { status: 'linking' });
      return followOutcomes(
        approvalId,
        (ending, id) =>
          set(
            [id],
            'failure' in ending
              ? afterFailure(ending.failure, approvalId)
              : { status: 'linked', linkId: ending.id },
          ),
        institutionIds,
      );
    },
    async retry(institutionId, approvalId) {
      set([institutionId], { status: 'linking' });
      const attempt = createLink({ body: { institutionId, approvalId } }).unwrap();
      set([institutionId], await settle(attempt, approvalId));
    },
    async signIn(institutionId) {
      set([institutionId], { status: 'linking' });
      const outcome = await settle(signInAtBank(institutionId));
      set([institutionId], outcome);
      return outcome.status !== 'needs_sign_in';
    },
    awaitSignIns: (institutionIds) => set(institutionIds, { status: 'needs_sign_in' }),
    reset: () => setOutcomes({}),
  };
}
