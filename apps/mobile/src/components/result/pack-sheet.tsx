import { isAlertCode, type Product } from '@meercart/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { HouseholdCheck } from '../../lib/household-check';
import { formatList } from '../../locales/format-list';
import { confirmLabel } from '../../store/product-store';
import { AppButton } from '../ui/app-button';
import { AppText } from '../ui/app-text';
import { Sheet } from '../ui/sheet';
import { HighlightedLabel } from './highlighted-label';

interface PackSheetProps {
  product: Product;
  check: HouseholdCheck;
  onCorrect: () => void;
  onClose: () => void;
}

/** Shows our text, for the shopper to hold against the pack. */
export function PackSheet({
  product,
  check,
  onCorrect,
  onClose,
}: PackSheetProps) {
  const { t } = useTranslation();
  // Confirming supplies allergen information only: it cannot make words readable.
  const canConfirm =
    !check.reading.problem && check.reading.unread.length === 0;
  const traces = product.traceTags.map((tag) =>
    isAlertCode(tag) ? t(`requirements.${tag}`).toLowerCase() : tag,
  );

  return (
    <Sheet title={t('result.pack.title')} onClose={onClose}>
      <AppText tone="muted">
        {t(canConfirm ? 'result.pack.question' : 'result.pack.needsCorrecting')}
      </AppText>
      <View className="gap-2 rounded-notice border border-divider p-4">
        <HighlightedLabel check={check} />
        {traces.length > 0 && (
          <AppText>
            {t('result.pack.traces', { traces: formatList(t, traces) })}
          </AppText>
        )}
      </View>
      <View className="gap-2">
        {canConfirm && (
          <AppButton
            label={t('result.pack.same')}
            onPress={() => confirmLabel(product.id).then(onClose)}
          />
        )}
        <AppButton
          variant={canConfirm ? 'secondary' : 'primary'}
          label={t('result.pack.different')}
          onPress={() => {
            onClose();
            onCorrect();
          }}
        />
      </View>
    </Sheet>
  );
}
