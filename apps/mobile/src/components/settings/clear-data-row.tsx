import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { clearAllData } from '../../store/clear-all-data';
import { ConfirmDialog } from '../ui/dialog';
import { LinkRow } from '../ui/link-row';
import { restartAt } from '../ui/restart-at';

export function ClearDataRow() {
  const { t } = useTranslation();
  const services = useServices();
  const [dialog, setDialog] = useState<'question' | 'failure' | null>(null);

  async function clear() {
    try {
      await clearAllData(services);
      setDialog(null);
      restartAt('/onboarding');
    } catch {
      setDialog('failure');
    }
  }

  return (
    <>
      <LinkRow
        icon={Trash}
        tone="conflict"
        title={t('settings.clear.row')}
        onPress={() => setDialog('question')}
      />
      {dialog && (
        <ConfirmDialog
          title={t(`settings.clear.${dialog}.title`)}
          body={t(`settings.clear.${dialog}.body`)}
          confirmLabel={t(`settings.clear.${dialog}.confirm`)}
          onConfirm={clear}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}
