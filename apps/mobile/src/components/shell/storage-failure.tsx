import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/app-text';

/** Stands above a button whose action could not read the phone's storage. */
export function StorageFailure() {
  const { t } = useTranslation();
  return (
    <AppText
      role="alert"
      variant="detail"
      tone="conflict"
      className="text-center"
    >
      {t('shell.storage.unavailableBody')}
    </AppText>
  );
}
