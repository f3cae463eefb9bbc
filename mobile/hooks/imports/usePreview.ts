import type { ImportOutcome, ImportReply } from '@csf/contract/imports/schemas';
import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '@/hooks/useOnline';
import { useLanguage } from '@/hooks/useText';
import { usePreviewImportMutation, type Upload } from '@/services/api/imports';
import { toFailure, type Failure } from '@/services/http/failure';

type Outcomes = [ImportOutcome, ...ImportOutcome[]];
export type Preview = { outcomes: Outcomes } | { failure: Failure };

export function outcomesOf({ others, ...first }: ImportReply): Outcomes {
  return [first, ...others];
}

export function totalAdded(outcomes: ImportOutcome[]): number {
  return outcomes.reduce((sum, { added }) => sum + added, 0);
}

/** Previews the upload whenever it changes and the device is online, and drops one that is overtaken. */
export function usePreview(upload: Upload | undefined, onEnd: (preview: Preview) => void): void {
  const language = useLanguage();
  const isOnline = useOnline();
  const [preview] = usePreviewImportMutation();
  const succeed = useEffectEvent((reply: ImportReply) => onEnd({ outcomes: outcomesOf(reply) }));
  const fail = useEffectEvent((error: unknown) => onEnd({ failure: toFailure(error, language) }));

  useEffect(() => {
    if (!upload || !isOnline) return;
    let isWanted = true;
    const call = preview(upload);
    call.unwrap().then(
      (reply) => isWanted && succeed(reply),
      (error: unknown) => isWanted && fail(error),
    );
    return () => {
      isWanted = false;
      call.abort();
      call.reset();
    };
  }, [upload, isOnline, preview]);
}
