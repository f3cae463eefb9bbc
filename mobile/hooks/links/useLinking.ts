import type { LinkDetail } from '@csf/contract/links/schemas';
import { useState } from 'react';
import { useCreateLinkMutation } from '@/services/api/links';
import { toFailure, type Failure } from '@/services/http/failure';
import { useBankSignIn } from './useBankSignIn';
import { useLanguage } from '@/hooks/useText';

// More at once would queue in the browser, and run out of time there.
const AT_ONCE = 4;

export type Outcome =
  | { status: 'needs_sign_in' | 'linking' | 'nothing_held' }
  | { status: 'linked'; link: LinkDetail }
  /** `approvalId` is the approval that a retry can use; without one it signs in at the bank. */
  | { status: 'failed'; failure: Failure; approvalId?: string };

export interface Linking {
  /** By institution id. Empty until a way of authenticating has been gone through. */
  outcomes: Partial<Record<string, Outcome>>;
  linkApproved: (institutionIds: string[], approvalId: string) => Promise<void>;
  /** Resolves with false when the member cancelled at the bank. */
  signIn: (institutionId: string) => Promise<boolean>;
  awaitSignIns: (institutionIds: string[]) => void;
  reset: () => void;
}

/** Links several institutions, each to its own outcome. */
export function useLinking(): Linking {
  const language = useLanguage();
  const [outcomes, setOutcomes] = useState<Linking['outcomes']>({});
  const [createLink] = useCreateLinkMutation();
  const signInAtBank = useBankSignIn();

  function set(institutionIds: string[], outcome: Outcome): void {
    const changed = Object.fromEntries(institutionIds.map((id) => [id, outcome]));
    setOutcomes((earlier) => ({ ...earlier, ...changed }));
  }

  async function settle(
    attempt: Promise<LinkDetail | null>,
    approvalId?: string,
  ): Promise<Outcome> {
    try {
      const link = await attempt;
      return link ? { status: 'linked', link } : { status: 'needs_sign_in' };
    } catch (error) {
      const failure = toFailure(error, language);
      if (failure.code === 'link_nothing_held') return { status: 'nothing_held' };
      return { status: 'failed', failure, approvalId };
    }
  }

  return {
    outcomes,
    async linkApproved(institutionIds, approvalId) {
      set(institutionIds, { status: 'linking' });
      const queue = [...institutionIds];
      async function work(): Promise<void> {
        for (let id = queue.shift(); id !== undefined; id = queue.shift()) {
          const attempt = createLink({ body: { institutionId: id, approvalId } }).unwrap();
          set([id], await settle(attempt, approvalId));
        }
      }
      await Promise.all(Array.from({ length: AT_ONCE }, work));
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
