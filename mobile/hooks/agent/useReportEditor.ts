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

function contentOf({ factors, tips, agentNote }: ReportDraft): ReportContent {
  return { factors, tips, agentNote: agentNote ?? '' };
}

/** `latest` follows the server, while the form stays on the revision that it started from. */
export function useReportEditor(latest: ReportDraft): ReportEditor {
  const text = useText(agentText);
  const form = useSchemaForm(reportContentInput, contentOf(latest));
  const [revision, setRevision] = useState(latest.revision);
  const [setAside, keep] = useState<ReportContent>();
  const [saveDraft] = useSaveReportDraftMutation();
  const [publishReport] = usePublishReportMutation();
  const { isDirty } = form.formState;
  const params = { id: latest.id };

  function startFrom(draft: ReportDraft): void {
    form.reset(contentOf(draft));
    setRevision(draft.revision);
  }

  async function saveContent(content: ReportContent): Promise<number> {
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
