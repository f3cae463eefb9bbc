import { filePassword } from '@csf/contract/imports/schemas';
import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import { searchInstitutions } from '@csf/contract/links/search';
import { useEffect, useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { Monogram } from '@/components/base/Monogram';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { Text } from '@/components/base/Text';
import { Input } from '@/components/form/Input';
import { PasswordField } from '@/components/form/TextField';
import { isWaiting, type Answer, type ChosenFile } from '@/hooks/imports/chosen-files';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLanguage, useText } from '@/hooks/useText';
import { institutionNameIn } from '@/utils/institution';
import { importText } from './words';

const INSTITUTIONS_SHOWN = 12;
const passwordInput = z.object({ password: filePassword.min(1) });

interface QuestionProps {
  file: ChosenFile;
  onAnswer: (answer: Answer) => void;
  onClose: () => void;
}

function PasswordSheet({ file, onAnswer, onClose }: QuestionProps): ReactElement {
  const text = useText(importText);
  const form = useSchemaForm(passwordInput, { password: '' });
  const submit = form.submit(async (answer) => onAnswer(answer));
  const isWrong = file.failure?.code === 'file_password_wrong';
  const { setFocus } = form;
  useEffect(() => {
    if (isWrong) setFocus('password', { shouldSelect: true });
  }, [isWrong, setFocus]);
  return (
    <Sheet
      visible
      title={text.questions.password.action}
      onClose={onClose}
      footer={<Button label={text.open} loading={isWaiting(file)} needsNetwork onPress={submit} />}
    >
      <Row icon="lock-closed" tone="warning" title={file.fileName} subtitle={text.passwordKept} />
      <PasswordField
        control={form.control}
        name="password"
        label={text.password}
        hint={text.passwordHint}
        {...(isWrong && { error: text.passwordWrong })}
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

function InstitutionSheet({ file, onAnswer, onClose }: QuestionProps): ReactElement {
  const text = useText(importText);
  const language = useLanguage();
  const [typed, setTyped] = useState('');
  const isCard = file.failure?.holds === 'card';
  const candidates = INSTITUTIONS.filter(({ kind }) =>
    isCard ? kind === 'card' : kind === 'bank' || kind === 'savings_bank',
  );
  const found = searchInstitutions(candidates, typed.trim()).slice(0, INSTITUTIONS_SHOWN);
  return (
    <Sheet visible title={text.questions.institution.action} onClose={onClose}>
      <Text variant="small" color="muted">
        {text.unnamed(file.fileName)}
      </Text>
      <Input label={text.search} returnKeyType="search" value={typed} onChangeText={setTyped} />
      {found.length === 0 && <Text color="muted">{text.noMatch}</Text>}
      <Stack gap="xs">
        {found.map((institution) => (
          <Row
            key={institution.id}
            leading={<Monogram institution={institution} size={36} />}
            title={institutionNameIn(language, institution)}
            onPress={() => onAnswer({ institutionId: institution.id })}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** A password stays on screen while it is checked, so that a wrong one can be corrected. */
export function QuestionSheet(props: QuestionProps): ReactElement | null {
  if (props.file.question === 'password') return <PasswordSheet {...props} />;
  return isWaiting(props.file) ? null : <InstitutionSheet {...props} />;
}
