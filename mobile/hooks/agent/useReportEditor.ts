import { isSameContent } from '@csf/contract/reports/content';
import {
  reportContentInput,
  type ReportContent,
  type ReportDraft,
} from '@csf/contract/reports/schemas';
import { useState } from 'react';
import { agentText } from '@/components/agent/words';
import { showToast } from '@/components/base/Toast';
import { usePublishReportMutation, useSaveReportDraftMutation } from '@/services/api/agent';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { textSetAside } from '@/store/drafts';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

export type ReportForm = SchemaForm<ReportContent, ReportContent>;

interface ReportEditor {
  form: ReportForm;
  save: () => Promise<void>;
  publish: () => Promise<void>;
  /** True when another agent has saved since this one started editing. */
  isOvertaken: boolean;
  loadLatest: () => void;
  /** What this agent wrote and could not save, kept to copy from. */
  unsaved: ReportContent | undefined;
}

function contentOf({ factors, tips, agentNote }: ReportContent): ReportContent {
  return {
    factors: factors.map((factor) => ({ ...factor })),
    tips: [...tips],
    agentNote: agentNote ?? '',
  };
}

/** `latest` follows the server, while the form stays on the revision that it started from. */
export function useReportEditor(latest: ReportDraft): ReportEditor {
  const text = useText(agentText);
  const form = useSchemaForm(reportContentInput, contentOf(latest));
  const dispatch = useAppDispatch();
  const [startedFrom, setStartedFrom] = useState(latest.revision);
  const [sent, setSent] = useState<ReportContent>();
  const setAside = useAppSelector((state) => state.drafts.setAside[latest.id]);
  const [saveDraft] = useSaveReportDraftMutation();
  const [publishReport] = usePublishReportMutation();
  const { isDirty } = form.formState;
  const params = { id: latest.id };
  // A save whose reply was lost comes back as a newer draft, which is this agent's own.
  const isOwn = sent !== undefined && isSameContent(latest, sent);
  const revision = isOwn ? Math.max(latest.revision, startedFrom) : startedFrom;

  function keep(content: ReportContent | undefined): void {
    // A copy, since the store freezes what it is given.
    dispatch(textSetAside({ id: latest.id, content: content && contentOf(content) }));
  }

  function startFrom(draft: ReportDraft): void {
    form.reset(contentOf(draft));
    setStartedFrom(draft.revision);
  }

  async function saveContent(content: ReportContent): Promise<number> {
    setStartedFrom(revision);
    setSent(content);
    const saved = await saveDraft({ params, body: { ...content, revision } }).unwrap();
    startFrom(saved);
    return saved.revision;
  }

  return {
    form,
    save: form.submit(async (content) => {
      await saveContent(content);
      showToast(text.saved);
    }),
    publish: form.submit(async (content) => {
      const body = { revision: isDirty ? await saveContent(content) : revision };
      await publishReport({ params, body }).unwrap();
      keep(undefined);
      showToast(text.published);
    }),
    isOvertaken: latest.revision > revision,
    loadLatest() {
      if (isDirty) keep(form.getValues());
      startFrom(latest);
    },
    unsaved: latest.status === 'published' && isDirty ? form.getValues() : setAside,
  };
}
