import { RECORDS_TARGET } from '@csf/contract/approvals/limits';
import type { ApprovalOutcome } from '@csf/contract/approvals/schemas';
import { isErrorCode, statusOfError } from '@csf/contract/errors';
import { useLanguage } from '@/hooks/useText';
import { api } from '@/services/api/api';
import { APPROVAL_CHANGES, approvalsApi } from '@/services/api/approvals';
import { localFailure, type Failure } from '@/services/http/failure';
import { useAppDispatch } from '@/store/hooks';
import { poll } from '@/store/polling';

/** `id` is that of the link or the raise request that was made. */
export type Ending = { id: string | null } | { failure: Failure };

type Follow = (
  approvalId: string,
  onEnded: (ending: Ending, target: string) => void,
  targets?: string[],
) => Promise<void>;

function endingOf({ id, error }: ApprovalOutcome): Ending {
  if (!error) return { id };
  const code = isErrorCode(error.code) ? error.code : 'internal';
  return { failure: { status: statusOfError(code), code, message: error.message } };
}

/** Watches the server go ahead with an approval, and reports each target once. It only looks on. */
export function useOutcomes(): Follow {
  const dispatch = useAppDispatch();
  const language = useLanguage();

  async function read(id: string): Promise<ApprovalOutcome[]> {
    const options = { subscribe: false, forceRefetch: true };
    const { data } = await dispatch(
      approvalsApi.endpoints.approval.initiate({ params: { id } }, options),
    );
    return data?.outcomes ?? [];
  }

  return async (approvalId, onEnded, targets = [RECORDS_TARGET]) => {
    const awaited = new Set(targets);
    async function hearsNews(): Promise<boolean> {
      const ended = (await read(approvalId)).filter(
        ({ target, status }) => status !== 'working' && awaited.has(target),
      );
      if (ended.length > 0) dispatch(api.util.invalidateTags([...APPROVAL_CHANGES]));
      for (const outcome of ended) {
        awaited.delete(outcome.target);
        onEnded(endingOf(outcome), outcome.target);
      }
      return ended.length > 0;
    }

    await hearsNews();
    let isHeard = true;
    while (isHeard && awaited.size > 0) isHeard = await dispatch(poll('approvedWork', hearsNews));
    if (isHeard) return;
    dispatch(api.util.invalidateTags([...APPROVAL_CHANGES]));
    for (const target of awaited) onEnded({ failure: localFailure('timeout', language) }, target);
  };
}
