import type { Product } from '@meercart/shared';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Barcode from 'lucide-react-native/icons/barcode';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { formatAge } from '../../locales/format-age';
import { LinkRow } from '../ui/link-row';
import { Rows } from '../ui/rows';
import { Section } from '../ui/section';
import { FactRow } from './fact-row';

const SOURCE_PAGES = {
  open: (barcode: string) =>
    `https://world.openfoodfacts.org/product/${encodeURIComponent(barcode)}`,
  usda: () => 'https://fdc.nal.usda.gov',
};

interface RecordFactsProps {
  product: Product;
  isCorrected: boolean;
  onCorrect: () => void;
}

export function RecordFacts({
  product,
  isCorrected,
  onCorrect,
}: RecordFactsProps) {
  const { t } = useTranslation();
  const { id, source, barcode, fetchedAt, sourceUpdatedAt } = product;
  const credited = [source, ...(product.alsoFrom ?? [])].filter(
    (one) => one === 'open' || one === 'usda',
  );
  return (
    <Section title={t('result.record.title')}>
      <Rows>
        {source === 'label' && (
          <LinkRow
            title={t(
              barcode === null
                ? 'result.attachBarcode'
                : 'result.changeBarcode',
            )}
            detail={t('result.attachBarcodeDetail')}
            trailingIcon={Barcode}
            onPress={() =>
              router.navigate({ pathname: '/attach/[id]', params: { id } })
            }
          />
        )}
        <LinkRow
          title={t('result.correctLabel')}
          detail={t('result.correctLabelDetail')}
          trailingIcon={Pencil}
          onPress={onCorrect}
        />
        {credited.map((database) => (
          <LinkRow
            key={database}
            title={t(`result.record.sources.${database}`)}
            detail={t(`result.record.licences.${database}`)}
            trailingIcon={ExternalLink}
            onPress={() => openURL(SOURCE_PAGES[database](barcode ?? ''))}
          />
        ))}
        <FactRow
          name={t(
            `result.record.${source === 'label' ? 'captured' : 'fetched'}`,
          )}
          value={formatAge(t, fetchedAt)}
        />
        {sourceUpdatedAt !== null && (
          <FactRow
            name={t('result.record.changed')}
            value={formatAge(t, sourceUpdatedAt)}
          />
        )}
        {(isCorrected || product.labelConfirmed) && (
          <FactRow
            name={t('result.record.labelText')}
            value={t(
              `result.record.${isCorrected ? 'corrected' : 'confirmed'}`,
            )}
          />
        )}
        {barcode !== null && (
          <FactRow name={t('result.record.barcode')} value={barcode} />
        )}
      </Rows>
    </Section>
  );
}
