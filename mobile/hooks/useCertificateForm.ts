import { certificateUpload, type CertificateUpload } from '@csf/contract/approvals/schemas';
import { useState } from 'react';
import { approvalText } from '@/components/approvals/words';
import { pickCertificate } from '@/services/device/certificate-picker';
import { useSchemaForm, type SchemaForm } from './useSchemaForm';
import { useText } from './useText';

export interface CertificateForm {
  form: SchemaForm<CertificateUpload, CertificateUpload>;
  fileName: string | undefined;
  pick: () => Promise<void>;
  submit: () => Promise<void>;
}

/** The file and its password live in this form alone, and go when it does. */
export function useCertificateForm(
  send: (upload: CertificateUpload) => Promise<unknown>,
): CertificateForm {
  const text = useText(approvalText);
  const [fileName, setFileName] = useState<string>();
  const fieldOfError = { certificate_sign_in_off: 'file' } as const;
  const form = useSchemaForm(certificateUpload, { file: '', password: '' }, { fieldOfError });

  async function pick(): Promise<void> {
    try {
      const picked = await pickCertificate();
      if (!picked) return;
      setFileName(picked.name);
      form.setValue('file', 'base64' in picked ? picked.base64 : '');
      form.clearErrors();
      if ('problem' in picked) form.setError('file', { message: picked.problem });
      else form.setFocus('password');
    } catch {
      form.setError('file', { message: text.unreadable });
    }
  }

  return { form, fileName, pick, submit: form.submit(send) };
}
