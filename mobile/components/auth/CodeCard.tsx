import type { SentCode } from '@csf/contract/auth/schemas';
import { formatPhone } from '@csf/contract/input/phone';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Inline } from '@/components/base/Layout';
import { Text } from '@/components/base/Text';
import { showToast } from '@/components/base/Toast';
import { useCountdown } from '@/hooks/useCountdown';
import { useFailureToast } from '@/hooks/useFailureToast';
import type { IdentityCheck } from '@/hooks/auth/useIdentityCheck';
import { useText } from '@/hooks/useText';
import { formatCountdown } from '@/utils/dates';
import { DemoMessageBanner } from './DemoMessageBanner';
import { verifyText } from './words';

/** Lets the keyboard offer the code from the message. */
export const CODE_INPUT: TextInputProps = {
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoFocus: true,
};

interface CodeTimesProps {
  sent: Pick<SentCode, 'expiresAt' | 'resendAt'>;
  /** It says whether a new code went out. */
  onResend: () => Promise<boolean>;
  otherWay?: ButtonProps;
}

/** How long the code lasts, and the way to get another. */
export function CodeTimes({ sent, onResend, otherWay }: CodeTimesProps): ReactElement {
  const text = useText(verifyText);
  const toastFailure = useFailureToast();
  const secondsToExpiry = useCountdown(sent.expiresAt);
  const secondsToResend = useCountdown(sent.resendAt);
  const [isResending, setResending] = useState(false);

  async function resend(): Promise<void> {
    setResending(true);
    await onResend().then((isSent) => isSent && showToast(text.resent), toastFailure);
    setResending(false);
  }

  return (
    <>
      <Text
        role="timer"
        variant="small"
        weight="600"
        color={secondsToExpiry > 0 ? 'primary' : 'danger'}
      >
        {secondsToExpiry > 0 ? text.expiresIn(formatCountdown(secondsToExpiry)) : text.expired}
      </Text>
      <Inline wrap justify="space-between">
        <Button
          compact
          variant="secondary"
          label={secondsToResend > 0 ? text.resendIn(secondsToResend) : text.resend}
          disabled={secondsToResend > 0}
          loading={isResending}
          needsNetwork
          onPress={resend}
        />
        {otherWay && <Button compact variant="text" {...otherWay} />}
      </Inline>
    </>
  );
}

interface CodeCardProps {
  sent: SentCode;
  check: IdentityCheck;
  /** The code's field, and any that go with it. */
  children: ReactNode;
}

export function CodeCard({ sent, check, children }: CodeCardProps): ReactElement {
  const text = useText(verifyText);
  const edit = { label: text.editDetails, onPress: check.editDetails };
  return (
    <>
      <Card title={text.codeHeading}>
        <Text color="muted">{text.sentTo(formatPhone(sent.phone))}</Text>
        {children}
        <CodeTimes sent={sent} onResend={check.resend} otherWay={edit} />
      </Card>
      <DemoMessageBanner phone={sent.phone} />
    </>
  );
}
