import type { ApprovalRequestInput } from '@csf/contract/approvals/schemas';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { useAppApproval } from '@/hooks/approvals/useAppApproval';
import { useCertificateForm } from '@/hooks/approvals/useCertificateForm';
import { usePermission } from '@/hooks/usePermission';
import { useLanguage, useText } from '@/hooks/useText';
import { usePresentCertificateMutation } from '@/services/api/approvals';
import { toFailure } from '@/services/http/failure';
import { CertificateActions, CertificateFields } from './CertificateFields';
import { Standing } from './Standing';
import { OpenAppButton, Waiting } from './Waiting';
import { approvalText } from './words';

export interface ApprovalSheetProps {
  visible: boolean;
  request: ApprovalRequestInput;
  /** Called once. The server then goes ahead by itself, which `useOutcomes` follows. */
  onApproved: (approvalId: string) => void;
  onClose: () => void;
  title?: string;
  /** What the member is agreeing to: what goes from whom to whom. */
  children?: ReactNode;
}

interface Step {
  title: string;
  body: ReactNode;
  footer?: ReactNode;
}

function OpenSheet(props: ApprovalSheetProps): ReactElement {
  const request = { ...props.request, proceed: true };
  const text = useText(approvalText);
  const language = useLanguage();
  const mayUseFile = usePermission('storage').state !== 'denied';
  const [wantsFile, setWantsFile] = useState(false);
  const inApp = useAppApproval(request);
  const [present, { data: signed }] = usePresentCertificateMutation();
  const certificate = useCertificateForm((upload) =>
    present({ body: { ...request, ...upload } }).unwrap(),
  );

  const idByFile = signed && 'id' in signed ? signed.id : undefined;
  const approvedId = inApp.status === 'approved' ? inApp.asked?.id : idByFile;
  const report = useEffectEvent(props.onApproved);
  useEffect(() => {
    if (approvedId !== undefined) report(approvedId);
  }, [approvedId]);

  function chooseAgain(): void {
    inApp.cancel();
    setWantsFile(false);
  }

  function close(): void {
    inApp.cancel();
    props.onClose();
  }

  function currentStep(): Step {
    const anotherWay = mayUseFile && (
      <Button variant="text" label={text.anotherWay} onPress={chooseAgain} />
    );
    const askButton = (label: string): ReactElement => (
      <>
        {inApp.error !== undefined && (
          <Banner tone="danger" message={toFailure(inApp.error, language).message} />
        )}
        <Button label={label} needsNetwork loading={inApp.isAsking} onPress={inApp.ask} />
      </>
    );

    if (approvedId !== undefined) {
      return {
        title: idByFile === undefined ? text.appTitle : text.fileTitle,
        body: (
          <Standing
            icon="checkmark"
            tone="success"
            title={text.approvedTitle}
            message={text.approved}
          />
        ),
      };
    }
    if (inApp.status === 'pending') {
      return {
        title: text.appTitle,
        body: <Waiting approval={inApp} />,
        footer: (
          <>
            <OpenAppButton approval={inApp} />
            {anotherWay}
          </>
        ),
      };
    }
    if (inApp.status === 'declined' || inApp.status === 'expired' || inApp.status === 'unknown') {
      const icon = inApp.status === 'declined' ? 'hand-left' : 'hourglass';
      return {
        title: text.appTitle,
        body: (
          <Standing
            icon={icon}
            tone="warning"
            title={text[`${inApp.status}Title`]}
            message={text[inApp.status]}
          />
        ),
        footer: (
          <>
            {askButton(text.askAgain)}
            {anotherWay}
          </>
        ),
      };
    }
    if (wantsFile && mayUseFile) {
      return {
        title: text.fileTitle,
        body: <CertificateFields certificate={certificate} />,
        footer: (
          <>
            <CertificateActions certificate={certificate} label={text.sign} />
            {anotherWay}
          </>
        ),
      };
    }
    return {
      title: props.title ?? text.title,
      body: props.children,
      footer: (
        <>
          {askButton(text.inApp)}
          {mayUseFile && (
            <Button
              variant="text"
              label={text.withFile}
              disabled={inApp.isAsking}
              onPress={() => setWantsFile(true)}
            />
          )}
        </>
      ),
    };
  }

  const { title, body, footer } = currentStep();
  return (
    <Sheet visible title={title} footer={footer} onClose={close}>
      {body}
    </Sheet>
  );
}

/** Gets one approval, in the certificate app or with a certificate file. Each opening starts afresh. */
export function ApprovalSheet(props: ApprovalSheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}
