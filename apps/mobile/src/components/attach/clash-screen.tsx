import type { Product } from '@meercart/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services';
import { settleClash } from '../../store/barcode-clash';
import { StorageFailure } from '../shell/storage-failure';
import { AppButton } from '../ui/app-button';
import { AppScreen } from '../ui/app-screen';
import { PageTitle } from '../ui/page-title';
import { ScreenHeader } from '../ui/screen-header';
import { ClashCard } from './clash-card';
import { returnToResult } from './return-to-result';

export interface Clash {
  barcode: string;
  /** The label that the barcode is being attached to. */
  own: Product;
  /** The product that has it already. */
  other: Product;
}

interface ClashScreenProps {
  clash: Clash;
  onCancel: () => void;
}

export function ClashScreen({ clash, onCancel }: ClashScreenProps) {
  const { t } = useTranslation();
  const { mediaStore } = useServices();
  const [keptId, setKeptId] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);
  const { barcode, own, other } = clash;

  async function keep() {
    if (keptId === undefined) return;
    const droppedId = keptId === own.id ? other.id : own.id;
    await settleClash({ barcode, keptId, droppedId }, mediaStore).then(
      () => returnToResult(keptId),
      () => setHasFailed(true),
    );
  }

  const card = (product: Product, origin: string) => (
    <ClashCard
      product={product}
      origin={origin}
      isChosen={keptId === product.id}
      onPress={() => setKeptId(product.id)}
    />
  );
  return (
    <AppScreen
      header={<ScreenHeader />}
      footer={
        <>
          {hasFailed && <StorageFailure />}
          <AppButton
            label={t('attach.clash.keep')}
            disabled={keptId === undefined}
            onPress={keep}
          />
        </>
      }
    >
      <PageTitle
        title={t('attach.clash.title')}
        detail={t('attach.clash.body')}
      />
      <View
        role="radiogroup"
        aria-label={t('attach.clash.title')}
        className="flex-row flex-wrap gap-2.5"
      >
        {card(own, t('attach.clash.own'))}
        {card(
          other,
          other.source === 'label'
            ? t('attach.clash.otherLabel')
            : t(`result.record.sources.${other.source}`),
        )}
      </View>
      <AppButton
        variant="quiet"
        size="small"
        label={t('attach.clash.back')}
        onPress={onCancel}
      />
    </AppScreen>
  );
}
