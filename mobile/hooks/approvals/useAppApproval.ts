import type {
  Approval,
  ApprovalRequestInput,
  ApprovalStatus,
} from '@csf/contract/approvals/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { Platform } from 'react-native';
import {
  useApprovalQuery,
  useAskApprovalMutation,
  useCancelApprovalMutation,
} from '@/services/api/approvals';
import { serverNow } from '@/services/clock';
import { useCountdown } from '@/hooks/useCountdown';
import { useOnline } from '@/hooks/useOnline';
import { usePolling } from '@/hooks/usePolling';

interface Asked {
  id: string;
  /** What opens the certificate app on this device, best first. */
  addresses: string[];
  endsAt: number;
}

export interface AppApproval {
  /** `unasked` before the first request and after a cancellation; `unknown` if time ran out unheard. */
  status: ApprovalStatus | 'unasked' | 'unknown';
  asked: Asked | undefined;
  secondsLeft: number;
  isAsking: boolean;
  /** Why the request could not be sent. */
  error: unknown;
  /** True while the answer cannot be fetched. It is asked for again. */
  isOutOfTouch: boolean;
  ask: () => Promise<void>;
  cancel: () => void;
}

function addressesOf({ appLinks, appUrl }: Approval): string[] {
  const { OS } = Platform;
  const ofApp = OS === 'ios' || OS === 'android' ? appLinks?.[OS] : null;
  return [ofApp, appUrl].flatMap((address) => address ?? []);
}

/** Sends a request to the member's certificate app, and watches for the answer. */
export function useAppApproval(request: ApprovalRequestInput): AppApproval {
  const [asked, setAsked] = useState<Asked>();
  const [send, sending] = useAskApprovalMutation();
  const [withdraw] = useCancelApprovalMutation();
  const answer = useApprovalQuery(asked ? { params: { id: asked.id } } : skipToken);
  // One that the server went ahead with was approved, however long ago that is.
  const known = answer.currentData?.outcomes.length
    ? 'approved'
    : (answer.currentData?.status ?? 'pending');
  usePolling(answer, 'approval', asked && known === 'pending');
  const secondsLeft = useCountdown(known === 'pending' ? asked?.endsAt : undefined);
  const isOutOfTouch = !useOnline() || answer.error !== undefined;
  // At zero the server has the last word, since the member may have approved just in time.
  const status = known === 'pending' && secondsLeft === 0 && isOutOfTouch ? 'unknown' : known;

  return {
    status: asked ? status : 'unasked',
    asked,
    secondsLeft,
    isAsking: sending.isLoading,
    error: sending.error,
    isOutOfTouch,
    async ask() {
      const { data } = await send({ body: request });
      if (!data) return;
      setAsked({
        id: data.id,
        addresses: addressesOf(data),
        endsAt: serverNow() + data.secondsLeft * 1000,
      });
    },
    cancel() {
      if (asked && known === 'pending') void withdraw({ params: { id: asked.id } });
      setAsked(undefined);
      sending.reset();
    },
  };
}
