import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import type { AuthFailure } from '../../services/auth/auth';
import { Notice } from '../ui/notice';

export function AuthFailureNotice({
  failure,
}: {
  failure: AuthFailure | null;
}) {
  const { t } = useTranslation();
  if (!failure) return null;
  return (
    <Notice
      isError
      icon={CircleAlert}
      body={t(`account.failures.${failure}`)}
    />
  );
}
