import { router } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatList } from '../../locales/format-list';
import {
  damagedSubjects,
  dismissDamagedRecords,
  useDamagedRecords,
} from '../../store/storage/damaged-records';
import {
  saveChanges,
  useWriteFailure,
} from '../../store/storage/device-storage';
import { AppButton } from '../ui/app-button';
import { CONTENT_COLUMN } from '../ui/app-screen';
import { Notice } from '../ui/notice';
import { useForeground } from '../ui/use-foreground';

/** Stands below every screen for as long as something is unsaved or damaged. */
export function StorageNotices() {
  const { bottom } = useSafeAreaInsets();
  const hasFailed = useWriteFailure((writes) => writes.hasFailed);
  const { keys } = useDamagedRecords();
  if (!hasFailed && keys.length === 0) return null;
  return (
    <ScrollView
      className="max-h-[40%] shrink-0 grow-0"
      contentContainerClassName={`${CONTENT_COLUMN} gap-2 py-2`}
      style={{ marginBottom: bottom }}
    >
      {hasFailed && <UnsavedNotice />}
      {keys.length > 0 && <DamagedNotice keys={keys} />}
    </ScrollView>
  );
}

const trySaving = () => void saveChanges();

function UnsavedNotice() {
  const { t } = useTranslation();
  // The shopper may be back from freeing some space.
  useForeground(trySaving);
  return (
    <Notice
      isError
      icon={HardDrive}
      title={t('shell.storage.unsavedTitle')}
      body={t('shell.storage.unsavedBody')}
      onRetry={saveChanges}
    />
  );
}

function DamagedNotice({ keys }: { keys: string[] }) {
  const { t } = useTranslation();
  const subjects = damagedSubjects(keys);
  const hasMember = subjects.includes('member');
  const names = subjects.map((name) => t(`shell.storage.subjects.${name}`));
  return (
    <Notice
      isError
      icon={HardDrive}
      title={t('shell.storage.damagedTitle', { count: keys.length })}
      body={
        hasMember
          ? t('shell.storage.damagedMemberBody')
          : t('shell.storage.damagedBody', { subjects: formatList(t, names) })
      }
    >
      {hasMember && (
        <AppButton
          size="small"
          label={t('shell.storage.openHousehold')}
          onPress={() => router.navigate('/household')}
        />
      )}
      <AppButton
        size="small"
        variant="raised"
        label={t('common.dismiss')}
        onPress={dismissDamagedRecords}
      />
    </Notice>
  );
}
