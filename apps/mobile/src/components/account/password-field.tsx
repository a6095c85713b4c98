import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Credentials } from '../../services/auth/auth';
import { FormTextField } from '../ui/form-text-field';
import { IconButton } from '../ui/icon-button';

interface PasswordFieldProps {
  control: Control<Credentials>;
  isNew?: boolean;
  hint?: string | undefined;
  onSubmit?: () => void;
}

export function PasswordField({
  control,
  isNew = false,
  hint,
  onSubmit,
}: PasswordFieldProps) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <FormTextField
      control={control}
      name="password"
      label={t('account.form.password')}
      hint={hint}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType={onSubmit ? 'go' : 'done'}
      onSubmitEditing={onSubmit}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          label={t(
            isShown ? 'account.form.hidePassword' : 'account.form.showPassword',
          )}
          onPress={() => setIsShown(!isShown)}
        />
      }
    />
  );
}
