import { useTranslation } from 'react-i18next';
import { LiveText } from '../ui/live-text';

/** Stands above a button whose action could not read the phone's storage. */
export function StorageFailure() {
  const { t } = useTranslation();
  return (
    <LiveText
      role="alert"
      variant="detail"
      tone="conflict"
      className="text-center"
    >
      {t('shell.storage.unavailableBody')}
    </LiveText>
  );
}
