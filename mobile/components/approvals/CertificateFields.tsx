import { isErrorCode, wordError } from '@csf/contract/errors';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTheme } from 'styled-components/native';
import { Banner } from '@/components/base/Banner';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { RowContent } from '@/components/base/Row';
import { Touchable } from '@/components/base/Touchable';
import { boxStyle } from '@/components/form/Field';
import { PasswordField } from '@/components/form/TextField';
import type { CertificateForm } from '@/hooks/approvals/useCertificateForm';
import { useDemoPhone } from '@/hooks/useDemoPhone';
import { usePermission } from '@/hooks/usePermission';
import { useLanguage, useText } from '@/hooks/useText';
import { Standing } from './Standing';
import { approvalText } from './words';

interface CertificateProps {
  certificate: CertificateForm;
}

/** The file and its password, or, the first time, why the app wants to read a file. */
export function CertificateFields({ certificate }: CertificateProps): ReactElement {
  const text = useText(approvalText);
  const language = useLanguage();
  const theme = useTheme();
  const openDemoPhone = useDemoPhone();
  const { form, chosen, lacking, problem, pick, submit } = certificate;
  const { errors } = useFormState({ control: form.control });
  const fileError = lacking ? undefined : (problem ?? errors.file?.message);
  const names = chosen.map(({ name }) => name).join(', ');
  const nextStep = lacking ? text.chooseHalf[lacking] : text.chooseAnother;
  const demoLink = openDemoPhone && (
    <Button
      variant="text"
      compact
      icon="open-outline"
      label={text.demoFiles}
      onPress={openDemoPhone}
    />
  );
  if (usePermission('storage').state !== 'granted') {
    return (
      <Stack>
        <Standing icon="folder-open" title={text.storageTitle} message={text.storage} />
        {demoLink}
      </Stack>
    );
  }
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Touchable
          style={[boxStyle(theme, fileError !== undefined), { padding: theme.space.md }]}
          onPress={pick}
        >
          <RowContent
            icon={names && !lacking ? 'document-lock' : 'add'}
            title={names || text.chooseFile}
            subtitle={names ? nextStep : text.fileKinds}
          />
        </Touchable>
        {lacking && (
          <Banner
            tone={errors.file ? 'danger' : 'secondary'}
            message={wordError('certificate_needs_export', language)}
          />
        )}
        {fileError !== undefined && (
          <Banner
            tone="danger"
            message={isErrorCode(fileError) ? wordError(fileError, language) : fileError}
          />
        )}
      </Stack>
      <PasswordField
        control={form.control}
        name="password"
        label={text.password}
        hint={text.notStored}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {demoLink}
    </Stack>
  );
}

/** The buttons that go with `CertificateFields`. */
export function CertificateActions({
  certificate,
  label,
}: CertificateProps & { label: string }): ReactElement {
  const text = useText(approvalText);
  const storage = usePermission('storage');
  if (storage.state === 'granted') {
    const { form, submit } = certificate;
    return <Button label={label} needsNetwork loading={form.isSubmitting} onPress={submit} />;
  }

  async function allowAndPick(): Promise<void> {
    if (await storage.allow()) await certificate.pick();
  }
  return (
    <>
      <Button label={text.allow} onPress={allowAndPick} />
      <Button variant="text" label={text.deny} onPress={storage.deny} />
    </>
  );
}
