import Bookmark from 'lucide-react-native/icons/bookmark';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  newestSavedFirst,
  removeSaved,
  useSavedStore,
} from '../../store/saved-store';
import { RemovableList } from '../product/removable-list';

export function SavedScreen() {
  const { t } = useTranslation();
  const { places } = useSavedStore();
  const rows = useMemo(
    () => newestSavedFirst(places).map((id) => ({ id, productId: id })),
    [places],
  );
  return (
    <RemovableList
      title={t('saved.title')}
      rows={rows}
      remove={removeSaved}
      empty={{
        icon: Bookmark,
        title: t('saved.empty.title'),
        body: t('saved.empty.body'),
      }}
    />
  );
}
