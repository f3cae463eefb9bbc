import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { useText } from '@/hooks/useText';
import { accountText } from './words';

interface Credentials {
  email: string;
  password: string;
}

interface EmailFieldProps {
  control: Control<Credentials, unknown, Credentials>;
  onNext: () => void;
}

export function EmailField({ control, onNext }: EmailFieldProps): ReactElement {
  return (
    <TextField
      control={control}
      name="email"
      label={useText(accountText).email}
      inputMode="email"
      autoComplete="email"
      enterKeyHint="next"
      onSubmitEditing={onNext}
    />
  );
}
