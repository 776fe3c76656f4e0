import React, { type ReactElement } from 'react';
import { FormText } from '../../components/form/FormFields';
import { FormScreen } from '../../components/form/FormScreen';
import { useRecordForm } from '../../components/form/useRecordForm';
import { useToast } from '../../components/ui/Toast';
import { newPasswordSchema } from '../../types/auth';
import { setPassword } from '../../utils/api/auth';

export function PasswordEditScreen(): ReactElement {
  const toast = useToast();
  const form = useRecordForm(newPasswordSchema, { password: '' }, values => values);
  return (
    <FormScreen
      title="Set a password"
      form={form}
      onSave={({ password }) => setPassword(password).then(() => toast('Your password is set.'))}
    >
      <FormText
        name="password"
        label="New password"
        hint="At least 8 characters. Your other devices will have to sign in again."
        secureTextEntry
        autoComplete="new-password"
        autoCapitalize="none"
      />
    </FormScreen>
  );
}
