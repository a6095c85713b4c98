import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '../../services/auth/auth';
import { FormTextField } from '../ui/form-text-field';

interface EmailFieldProps {
  control: Control<Credentials>;
  returnKeyType: 'next' | 'send';
  onSubmit: () => void;
}

export function EmailField({ onSubmit, ...field }: EmailFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('account.form.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      onSubmitEditing={onSubmit}
      {...field}
    />
  );
}
