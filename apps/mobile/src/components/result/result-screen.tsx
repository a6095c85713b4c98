import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CheckScope } from '../../lib/check-scope';
import { SAMPLE_PRODUCT_ID } from '../../lib/sample-product';
import { formatAge } from '../../locales/format-age';
import { useHouseholdCheck } from '../../store/household-store';
import type { FoundProduct } from '../../store/product-store';
import { useProductRefresh } from '../product/use-product-refresh';
import { AppScreen } from '../ui/app-screen';
import { Deferred } from '../ui/deferred';
import { Notice } from '../ui/notice';
import { AllergenWarning } from './allergen-warning';
import { LanguageNotice } from './language-notice';
import { MemberNeeds } from './member-needs';
import { PackSheet } from './pack-sheet';
import { PollenNotes } from './pollen-notes';
import { ProductHeading } from './product-heading';
import { RecordFacts } from './record-facts';
import { ResultFooter } from './result-footer';
import { ResultHeader } from './result-header';
import { useVerdictAnnouncement } from './use-verdict-announcement';
import { VerdictBanner } from './verdict-banner';
import { allergensOnlySummary } from './verdict-words';
import { WhySheet } from './why-sheet';

interface ResultScreenProps {
  found: FoundProduct;
  scope: CheckScope;
}

export function ResultScreen({ found, scope }: ResultScreenProps) {
  const { t } = useTranslation();
  const { product, isCorrected, wasChecked } = found;
  // The record decides too, so that no link turns an allergens-only check into a whole one.
  const allergensOnly = scope.allergensOnly || !wasChecked;
  const check = useHouseholdCheck(product, { allergensOnly });
  const refresh = useProductRefresh(product.id);
  const [sheet, setSheet] = useState<'why' | 'pack' | null>(null);
  useVerdictAnnouncement(product, check, allergensOnly);

  const closeSheet = () => setSheet(null);
  const correct = () =>
    router.navigate({
      pathname: '/capture',
      params: { productId: product.id },
    });

  return (
    <AppScreen
      header={<ResultHeader product={product} canSave={!allergensOnly} />}
      footer={
        <ResultFooter
          productId={product.id}
          check={check}
          allergensOnly={allergensOnly}
          onWhy={() => setSheet('why')}
        />
      }
    >
      <View className="gap-4">
        <ProductHeading product={product} />
        <AllergenWarning
          alerts={check.alerts}
          isOwnText={isCorrected || product.source === 'label'}
          remedies={{
            look_up: refresh.retry,
            photograph: correct,
            check_pack: () => setSheet('pack'),
          }}
        />
        {allergensOnly ? (
          <Notice
            icon={ShieldAlert}
            title={t('result.allergensOnly.title')}
            body={allergensOnlySummary(t, check)}
          />
        ) : (
          <VerdictBanner check={check} product={product} />
        )}
        <LanguageNotice check={check} onPhotograph={correct} />
        {refresh.hasFailed && (
          <Notice
            isNews
            icon={CloudOff}
            title={t('result.stale.title')}
            body={t('result.stale.body', {
              age: formatAge(t, product.fetchedAt).toLowerCase(),
            })}
          />
        )}
      </View>
      <Deferred>
        <MemberNeeds check={check} />
        <PollenNotes check={check} />
        {product.id !== SAMPLE_PRODUCT_ID && (
          <RecordFacts
            product={product}
            isCorrected={isCorrected}
            onCorrect={correct}
          />
        )}
      </Deferred>

      {sheet === 'why' && (
        <WhySheet
          title={t(allergensOnly ? 'why.alertsTitle' : 'why.title')}
          check={check}
          onClose={closeSheet}
        />
      )}
      {sheet === 'pack' && (
        <PackSheet
          product={product}
          check={check}
          onCorrect={correct}
          onClose={closeSheet}
        />
      )}
    </AppScreen>
  );
}
