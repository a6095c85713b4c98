import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import type { AuthFailure, Credentials } from '../../services/auth/auth';
import { useSingleFlight } from '../ui/use-single-flight';

export const MIN_PASSWORD_LENGTH = 8;

interface CredentialsFormOptions {
  password: 'current' | 'new' | 'none';
  email?: string;
  onSubmit: (credentials: Credentials) => Promise<AuthFailure | null>;
}

/** The button and the keyboard's Go share one `submit`, so that the two never send twice. */
export function useCredentialsForm({
  password,
  email = '',
  onSubmit,
}: CredentialsFormOptions) {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  const passwordSchemas = {
    current: z.string().min(1, t('account.form.passwordMissing')),
    new: z
      .string()
      .min(
        MIN_PASSWORD_LENGTH,
        t('account.form.passwordRule', { count: MIN_PASSWORD_LENGTH }),
      ),
    none: z.string(),
  };
  const schema = z.object({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.email(t('account.form.emailError'))),
    password: passwordSchemas[password],
  });
  const { control, handleSubmit, setFocus } = useForm<Credentials>({
    resolver: zodResolver(schema),
    defaultValues: { email, password: '' },
  });

  const { run, isRunning } = useSingleFlight(() => {
    setFailure(null);
    return handleSubmit(async (credentials) => {
      Keyboard.dismiss();
      setFailure(await onSubmit(credentials));
    })();
  });

  return { control, setFocus, submit: run, isSubmitting: isRunning, failure };
}
