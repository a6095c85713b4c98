import { useTranslation } from 'react-i18next';
import { formatAge } from '../../locales/format-age';
import { useAccountStore } from '../../store/account-store';
import { useSyncStore } from '../../store/sync-store';

/** One line on where the signed-in account's sync stands. */
export function useSyncSummary(): string {
  const { t } = useTranslation();
  const { user, link } = useAccountStore();
  const { state } = useSyncStore();
  if (state === 'syncing' || state === 'asking') {
    return t(`account.sync.${state}`);
  }
  return link?.syncedAt && link.uid === user?.uid
    ? t('account.sync.synced', { age: formatAge(t, link.syncedAt) })
    : t('account.sync.never');
}
