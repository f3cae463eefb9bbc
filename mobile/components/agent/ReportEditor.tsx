import { MESSAGE_LIMIT } from '@csf/contract/inquiries/message';
import type { ReportDraft } from '@csf/contract/reports/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { ConfirmSheet } from '@/components/base/Sheet';
import { Heading } from '@/components/base/Text';
import { LeaveGuard } from '@/components/form/LeaveGuard';
import { MultilineField } from '@/components/form/TextField';
import { ReportBody } from '@/components/reports/ReportBody';
import { ReportHead } from '@/components/reports/ReportCard';
import { useReportEditor } from '@/hooks/agent/useReportEditor';
import { useText } from '@/hooks/useText';
import { askBeforeUnload } from '@/services/device/unload';
import { FactorFields, TipFields } from './ReportFields';
import { agentText } from './words';

function PublishButton({
  disabled,
  onPress,
}: Pick<ButtonProps, 'disabled' | 'onPress'>): ReactElement {
  const text = useText(agentText);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={text.publish}
        needsNetwork
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={isAsking}
        title={text.publishTitle}
        message={text.publishMessage}
        confirmLabel={text.publishConfirm}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onPress();
        }}
      />
    </>
  );
}

export function ReportEditor({ draft }: { draft: ReportDraft }): ReactElement {
  const text = useText(agentText);
  const { form, save, publish, isOvertaken, loadLatest, unsaved } = useReportEditor(draft);
  const hasUnsaved = unsaved !== undefined;
  useEffect(() => (hasUnsaved ? askBeforeUnload() : undefined), [hasUnsaved]);
  return (
    <>
      <ReportHead report={draft} />
      {draft.status === 'published' ? (
        <ReportBody content={draft} />
      ) : (
        <>
          <Banner icon="language" message={text.writeIn[draft.language]} />
          <FactorFields form={form} />
          <TipFields form={form} />
          <Card>
            <MultilineField
              control={form.control}
              name="agentNote"
              label={text.note}
              limit={MESSAGE_LIMIT}
              readOnly={form.isSubmitting}
            />
            {isOvertaken && (
              <Banner
                tone="danger"
                message={text.overtaken}
                action={{ label: text.loadLatest, onPress: loadLatest }}
              />
            )}
            <Button
              variant="secondary"
              label={text.save}
              needsNetwork
              disabled={isOvertaken}
              loading={form.isSubmitting}
              onPress={save}
            />
            <PublishButton disabled={isOvertaken || form.isSubmitting} onPress={publish} />
          </Card>
        </>
      )}
      {unsaved && (
        <>
          <Heading>{text.unsaved}</Heading>
          <ReportBody content={unsaved} />
        </>
      )}
      <LeaveGuard when={form.formState.isDirty} />
    </>
  );
}
