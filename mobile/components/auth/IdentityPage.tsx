import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Page } from '@/components/base/Page';
import type { IdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useText } from '@/hooks/useText';
import { CodeCard } from './CodeCard';
import { DetailsCard } from './DetailsCard';
import { LockCard } from './LockCard';
import { verifyText } from './words';

interface IdentityPageProps {
  title: string;
  heading: string;
  right?: ReactNode;
  check: IdentityCheck;
  /** Under the details. */
  children?: ReactNode;
  codeFields: ReactNode;
  confirm: ButtonProps;
}

/** Draws whichever step an identity check has reached. */
export function IdentityPage({
  heading,
  check,
  children,
  codeFields,
  confirm,
  ...header
}: IdentityPageProps): ReactElement {
  const text = useText(verifyText);
  if (check.lockSeconds > 0) {
    return (
      <Page {...header}>
        <LockCard seconds={check.lockSeconds} />
      </Page>
    );
  }
  if (check.sent) {
    return (
      <Page {...header} footer={<Button needsNetwork {...confirm} />}>
        <CodeCard sent={check.sent} check={check}>
          {codeFields}
        </CodeCard>
      </Page>
    );
  }
  const send = (
    <Button
      label={text.sendCode}
      needsNetwork
      loading={check.form.isSubmitting}
      onPress={check.send}
    />
  );
  return (
    <Page {...header} footer={send}>
      <DetailsCard heading={heading} check={check} />
      {children}
    </Page>
  );
}
