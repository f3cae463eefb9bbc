import type { RaiseItem } from '@csf/contract/raise/items';
import { useState } from 'react';
import { useOutcomes, type Ending } from '@/hooks/approvals/useOutcomes';
import { useLanguage } from '@/hooks/useText';
import { useStartRaiseMutation } from '@/services/api/raise';
import { isRefusal, toFailure, type Failure } from '@/services/http/failure';

interface Approved {
  items: RaiseItem[];
  approvalId: string;
}

/** What was approved and did not go, and why. */
export interface Unsent extends Approved {
  failure: Failure;
}

interface RaiseSending {
  /** The items whose approval is being asked for. They hold still while the sheet is open. */
  approving: RaiseItem[] | undefined;
  isSending: boolean;
  unsent: Unsent | undefined;
  begin: (items: RaiseItem[]) => void;
  onApproved: (approvalId: string) => void;
  close: () => void;
}

function leavesApprovalUsable(failure: Failure): boolean {
  return !isRefusal(failure) || failure.code === 'raise_already_open';
}

/** Asks for an approval, which the server spends. One left unspent is used again, not asked for again. */
export function useRaiseSending(onStarted: (requestId: string) => void): RaiseSending {
  const language = useLanguage();
  const follow = useOutcomes();
  const [startRaise] = useStartRaiseMutation();
  const [approving, setApproving] = useState<RaiseItem[]>();
  const [isSending, setSending] = useState(false);
  const [unsent, setUnsent] = useState<Unsent>();

  function settle(approved: Approved, ending: Ending): void {
    setSending(false);
    if ('failure' in ending) setUnsent({ ...approved, ...ending });
    else if (ending.id) onStarted(ending.id);
  }

  function watch(approved: Approved): Promise<void> {
    setSending(true);
    return follow(approved.approvalId, (ending) => settle(approved, ending));
  }

  async function sendAgain({ items, approvalId, failure }: Unsent): Promise<void> {
    // With no word from the server, they may have gone already.
    if (failure.status === 0) return watch({ items, approvalId });
    setSending(true);
    const { data, error } = await startRaise({ body: { items, approvalId } });
    settle({ items, approvalId }, data ? { id: data.id } : { failure: toFailure(error, language) });
  }

  return {
    approving,
    isSending,
    unsent,
    begin(items) {
      setUnsent(undefined);
      const isApproved =
        unsent?.items.join() === items.join() && leavesApprovalUsable(unsent.failure);
      if (isApproved) void sendAgain(unsent);
      else setApproving(items);
    },
    onApproved(approvalId) {
      if (!approving) return;
      setApproving(undefined);
      void watch({ items: approving, approvalId });
    },
    close: () => setApproving(undefined),
  };
}
