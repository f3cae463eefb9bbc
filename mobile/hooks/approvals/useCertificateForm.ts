import { certificateUpload, type CertificateUpload } from '@csf/contract/approvals/schemas';
import type { ErrorCode } from '@csf/contract/errors';
import { useState } from 'react';
import { approvalText } from '@/components/approvals/words';
import { pickCertificateFiles, type PickedFile } from '@/services/device/certificate-picker';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export interface CertificateForm {
  form: SchemaForm<CertificateUpload, CertificateUpload>;
  chosen: PickedFile[];
  /** The half of a pair that is still to be chosen. */
  lacking: 'certificate' | 'key' | undefined;
  /** Why the files cannot be used, where that shows without a password. */
  problem: ErrorCode | undefined;
  pick: () => Promise<void>;
  submit: () => Promise<void>;
}

function lackingOf([only, other]: PickedFile[]): CertificateForm['lacking'] {
  if (!only?.base64 || other || only.part === 'archive') return undefined;
  return only.part === 'key' ? 'certificate' : 'key';
}

/** A pair may be picked at once or one after the other. Else the new pick replaces the old. */
function combine(held: PickedFile[], picked: PickedFile[]): PickedFile[] {
  const first = (files: PickedFile[], part: PickedFile['part']): PickedFile[] =>
    files.filter((file) => file.part === part).slice(0, 1);
  const isArchive = picked.every(({ part }) => part === 'archive');
  if (isArchive) return picked.slice(0, 1);
  const files = lackingOf(held) ? [...picked, ...held] : picked;
  return [...first(files, 'certificate'), ...first(files, 'key')];
}

/** The files and their password live in this form alone, and go when it does. */
export function useCertificateForm(
  send: (upload: CertificateUpload) => Promise<unknown>,
): CertificateForm {
  const text = useText(approvalText);
  const [chosen, setChosen] = useState<PickedFile[]>([]);
  const fieldOfError = { certificate_sign_in_off: 'file' } as const;
  const form = useSchemaForm(certificateUpload, { file: '', password: '' }, { fieldOfError });

  async function pick(): Promise<void> {
    try {
      const picked = await pickCertificateFiles();
      if (picked.length === 0) return;
      const files = combine(chosen, picked);
      const isReady = !lackingOf(files) && files.every(({ base64 }) => base64 !== null);
      setChosen(files);
      form.setValue('file', (isReady && files[0]?.base64) || '');
      form.setValue('keyFile', files[1]?.base64 ?? undefined);
      form.clearErrors();
      if (isReady) form.setFocus('password');
    } catch {
      form.setError('file', { message: text.unreadable });
    }
  }

  const problem = chosen.some(({ base64 }) => base64 === null)
    ? 'certificate_too_large'
    : undefined;
  return { form, chosen, lacking: lackingOf(chosen), problem, pick, submit: form.submit(send) };
}
