import type { Product } from '@meercart/shared';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useTranslation } from 'react-i18next';
import { checkParams } from '../../lib/check-scope';
import { setSaved, useIsSaved } from '../../store/saved-store';
import { useSettingsStore } from '../../store/settings-store';
import { withCheck } from '../paywall/gates';
import { IconButton } from '../ui/icon-button';
import { ScreenHeader } from '../ui/screen-header';

function scanNext(): void {
  withCheck((allergensOnly) =>
    router.replace({
      pathname: '/scan',
      params: checkParams({ allergensOnly }),
    }),
  );
}

interface ResultHeaderProps {
  product: Product;
  canSave: boolean;
}

export function ResultHeader({ product: { id }, canSave }: ResultHeaderProps) {
  const { t } = useTranslation();
  const isSaved = useIsSaved(id);
  const onboarded = useSettingsStore((settings) => settings.onboarded);
  return (
    <ScreenHeader>
      {onboarded && (
        <IconButton
          icon={ScanBarcode}
          label={t('result.scanNext')}
          onPress={scanNext}
        />
      )}
      {canSave && (
        <IconButton
          icon={isSaved ? BookmarkCheck : Bookmark}
          variant={isSaved ? 'solid' : 'soft'}
          label={t(isSaved ? 'result.unsave' : 'result.save')}
          onPress={() => setSaved(id, !isSaved)}
        />
      )}
    </ScreenHeader>
  );
}
