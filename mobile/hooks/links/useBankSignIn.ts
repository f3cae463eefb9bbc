import type { Industry, LinkDetail } from '@csf/contract/links/schemas';
import { outcomeText } from '@/components/links/outcome-words';
import { useBankPageMutation, useCreateLinkMutation } from '@/services/api/links';
import { ApiError } from '@/services/http/failure';
import { readBankReturn, returnAddress } from '@/services/links/bank-return';
import { openBankWindow } from '@/services/links/bank-window';
import { leaveUnfinished } from '@/services/links/unfinished';
import { useText } from '@/hooks/useText';

/** Resolves with null when the member cancels. Call it straight from a tap. */
type BankSignIn = (institutionId: string, industry?: Industry) => Promise<LinkDetail | null>;

function signInFailure(message: string): ApiError {
  return new ApiError({ status: 0, code: 'link_sign_in_invalid', message });
}

/** Links through the institution's own sign-in page. */
export function useBankSignIn(): BankSignIn {
  const text = useText(outcomeText);
  const [requestPage] = useBankPageMutation();
  const [createLink] = useCreateLinkMutation();

  return async (institutionId, industry) => {
    const redirectUri = returnAddress();
    const bankWindow = openBankWindow();
    try {
      const page = await requestPage({ body: { institutionId, industry, redirectUri } }).unwrap();
      const returnedTo = await bankWindow.visit(page, redirectUri).catch(() => {
        throw signInFailure(text.pageDidNotOpen);
      });
      const reply = readBankReturn(returnedTo);
      if (returnedTo === null) leaveUnfinished(page.state, { institutionId, redirectUri });
      if (reply.kind === 'cancelled') return null;
      if (reply.kind !== 'signed_in') throw signInFailure(text.signInFailed[reply.kind]);
      const credentials = { code: reply.code, state: reply.state, redirectUri };
      return await createLink({ body: { institutionId, credentials } }).unwrap();
    } finally {
      bankWindow.close();
    }
  };
}
