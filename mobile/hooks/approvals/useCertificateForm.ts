import { certificateUpload, type CertificateUpload } from '@csf/contract/approvals/schemas';
import { useState } from 'react';
import { approvalText } from '@/components/approvals/words';
import { pickCertificate } from '@/services/device/certificate-picker';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export interface CertificateForm {
  form: SchemaForm<CertificateUpload, CertificateUpload>;
  /** The file, and why it cannot be used where that shows without a password. */
  chosen: { name: string; problem?: string } | undefined;
  pick: () => Promise<void>;
  submit: () => Promise<void>;
}

/** The file and its password live in this form alone, and go when it does. */
export function useCertificateForm(
  send: (upload: CertificateUpload) => Promise<unknown>,
): CertificateForm {
  const text = useText(approvalText);
  const [chosen, setChosen] = useState<CertificateForm['chosen']>();
  const fieldOfError = { certificate_sign_in_off: 'file' } as const;
  const form = useSchemaForm(certificateUpload, { file: '', password: '' }, { fieldOfError });

  async function pick(): Promise<void> {
    try {
      const picked = await pickCertificate();
      if (!picked) return;
      setChosen({ name: picked.name, problem: 'problem' in picked ? picked.problem : undefined });
      form.setValue('file', 'base64' in picked ? picked.base64 : '');
      form.clearErrors();
      if ('base64' in picked) form.setFocus('password');
    } catch {
      form.setError('file', { message: text.unreadable });
    }
  }

  return { form, chosen, pick, submit: form.submit(send) };
}
