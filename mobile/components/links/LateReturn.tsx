import type { Credentials, LinkDetail } from '@csf/contract/links/schemas';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { baseText } from '@/components/base/words';
import { useLanguage, useText } from '@/hooks/useText';
import { useCreateLinkMutation } from '@/services/api/links';
import { toFailure } from '@/services/http/failure';
import { forgetUnfinished } from '@/services/links/unfinished';
import { outcomeText } from './outcome-words';

interface LateReturnProps {
  institutionId: string;
  credentials: Credentials;
  onLinked: (link: LinkDetail) => void;
  onRetry: () => void;
}

/** Finishes a link whose code came after its screen had stopped waiting. */
export function LateReturn(props: LateReturnProps): ReactElement {
  const { institutionId, credentials, onLinked, onRetry } = props;
  const text = useText(outcomeText);
  const base = useText(baseText);
  const language = useLanguage();
  const [createLink, { error }] = useCreateLinkMutation();

  const finish = useEffectEvent(async () => {
    forgetUnfinished(credentials.state);
    const { data: link } = await createLink({ body: { institutionId, credentials } });
    if (link) onLinked(link);
  });
  useEffect(() => void finish(), []);

  if (!error) return <EmptyState icon="sync" title={text.working} message={text.workingHelp} />;
  return (
    <EmptyState
      icon="alert"
      tone="warning"
      title={text.status.failed}
      message={toFailure(error, language).message}
      action={{ label: base.retry, onPress: onRetry }}
    />
  );
}
