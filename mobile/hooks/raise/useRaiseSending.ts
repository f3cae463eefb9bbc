import type { RaiseItem } from '@csf/contract/raise/items';
import { useState } from 'react';
import { useStartRaiseMutation } from '@/services/api/raise';
import { isRefusal, toFailure } from '@/services/http/failure';
import { useLanguage } from '@/hooks/useText';

export interface RaiseSending {
  /** The items whose approval is being asked for. They hold still while the sheet is open. */
  approving: RaiseItem[] | undefined;
  isSending: boolean;
  problem: string | undefined;
  begin: (items: RaiseItem[]) => void;
  onApproved: (approvalId: string) => void;
  close: () => void;
}

interface Approved {
  items: RaiseItem[];
  approvalId: string;
}

/** Asks for an approval and spends it. One that a fault left unspent is used again, not asked for again. */
export function useRaiseSending(onStarted: (requestId: string) => void): RaiseSending {
  const language = useLanguage();
  const [startRaise, { isLoading }] = useStartRaiseMutation();
  const [approving, setApproving] = useState<RaiseItem[]>();
  const [unspent, setUnspent] = useState<Approved>();
  const [problem, setProblem] = useState<string>();

  async function send(body: Approved): Promise<void> {
    try {
      onStarted((await startRaise({ body }).unwrap()).id);
    } catch (error) {
      const failure = toFailure(error, language);
      if (failure.code === 'raise_already_open') return onStarted(String(failure.requestId));
      setUnspent(isRefusal(failure) ? undefined : body);
      setProblem(failure.message);
    }
  }

  return {
    approving,
    isSending: isLoading,
    problem,
    begin(items) {
      setProblem(undefined);
      if (unspent?.items.join() === items.join()) void send(unspent);
      else setApproving(items);
    },
    onApproved(approvalId) {
      setApproving(undefined);
      if (approving) void send({ items: approving, approvalId });
    },
    close: () => setApproving(undefined),
  };
}
