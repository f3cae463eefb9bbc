import { smsCode, type SentCode } from '@csf/contract/auth/schemas';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { Button, type ButtonProps } from '@/components/base/Button';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { TextField } from '@/components/form/TextField';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { CODE_INPUT, CodeTimes } from './CodeCard';
import { DemoMessageBanner } from './DemoMessageBanner';
import { verifyText } from './words';

const codeSchema = z.object({ code: smsCode });

interface CodeSheetProps {
  title: string;
  message: string;
  sent: Omit<SentCode, 'phone'> & { phone?: string };
  onConfirm: (code: string) => Promise<unknown>;
  onResend: () => Promise<unknown>;
  onClose: () => void;
  otherWay?: ButtonProps;
}

/** Asks for a code that has just been texted, over the form that sent it. */
export function CodeSheet(props: CodeSheetProps): ReactElement {
  const { title, message, sent, onConfirm, onResend, onClose, otherWay } = props;
  const text = useText(verifyText);
  const form = useSchemaForm(
    codeSchema,
    { code: '' },
    { fieldOfError: { verification_locked: 'code' } },
  );
  const confirm = form.submit(({ code }) => onConfirm(code));

  async function resend(): Promise<boolean> {
    await onResend();
    form.reset();
    return true;
  }

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <Button label={text.confirm} needsNetwork loading={form.isSubmitting} onPress={confirm} />
      }
    >
      <Text color="muted">{message}</Text>
      <TextField
        control={form.control}
        name="code"
        label={text.code}
        onSubmitEditing={confirm}
        {...CODE_INPUT}
      />
      <CodeTimes sent={sent} onResend={resend} otherWay={otherWay} />
      <DemoMessageBanner phone={sent.phone} />
    </Sheet>
  );
}
