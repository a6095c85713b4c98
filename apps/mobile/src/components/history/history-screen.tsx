import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FREE_HISTORY_ROWS } from '../../lib/plan';
import { formatAge } from '../../locales/format-age';
import { useEntitlementStore } from '../../store/entitlement-store';
import {
  loadOlderHistory,
  removeFromHistory,
  useHistoryStore,
} from '../../store/history-store';
import { withPremium } from '../paywall/gates';
import { RemovableList } from '../product/removable-list';
import { useNow } from '../product/use-now';
import { AppButton } from '../ui/app-button';
import { Notice } from '../ui/notice';

export function HistoryScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const entries = useHistoryStore((history) => history.entries);
  const { isPremium } = useEntitlementStore();
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const isLimited = !isPremium && entries.length > FREE_HISTORY_ROWS;

  function readOlder() {
    setHasReadFailed(false);
    loadOlderHistory().catch(() => setHasReadFailed(true));
  }

  const limitNotice = (
    <Notice
      icon={Lock}
      title={t('history.limit.title', { count: FREE_HISTORY_ROWS })}
      body={t('history.limit.body')}
    >
      <AppButton
        size="small"
        variant="raised"
        label={t('history.limit.action')}
        onPress={() => withPremium('history', readOlder)}
      />
    </Notice>
  );
  const failureNotice = hasReadFailed ? (
    <Notice
      isError
      icon={HardDrive}
      body={t('history.olderFailed')}
      onRetry={readOlder}
    />
  ) : null;

  return (
    <RemovableList
      title={t('history.title')}
      rows={isLimited ? entries.slice(0, FREE_HISTORY_ROWS) : entries}
      detailOf={({ checkedAt }) => formatAge(t, checkedAt, now)}
      remove={removeFromHistory}
      empty={{
        icon: History,
        title: t('history.empty.title'),
        body: t('history.empty.body'),
      }}
      footer={isLimited ? limitNotice : failureNotice}
      onEndReached={isLimited ? undefined : readOlder}
    />
  );
}
