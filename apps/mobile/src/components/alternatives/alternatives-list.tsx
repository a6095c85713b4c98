import type { Product } from '@meercart/shared';
import { router } from 'expo-router';
import PackageSearch from 'lucide-react-native/icons/package-search';
import Search from 'lucide-react-native/icons/search';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { alternativesTo } from '../../lib/alternatives';
import { useHousehold } from '../../store/household-store';
import { ListingList } from '../product/listing-list';
import { productName } from '../product/product-row';
import { useListings } from '../product/use-listings';
import { AppButton } from '../ui/app-button';
import { PageMessage } from '../ui/page-message';
import { NoRows } from '../ui/row-list';

export function AlternativesList({ product }: { product: Product }) {
  if (product.category) {
    return <SameCategory product={product} category={product.category} />;
  }
  return (
    <NoRows>
      <NoAlternatives cause="noCategory" />
    </NoRows>
  );
}

interface SameCategoryProps {
  product: Product;
  category: string;
}

/** Only the category leaves the phone; the products are screened here. */
function SameCategory({ product, category }: SameCategoryProps) {
  const { t } = useTranslation();
  const household = useHousehold();
  const lookup = useListings(
    useMemo(() => ({ by: 'category', category }), [category]),
  );
  const passing = useMemo(
    () => alternativesTo(product.id, lookup.listings, household),
    [product.id, lookup.listings, household],
  );
  return (
    <ListingList
      {...lookup}
      listings={passing}
      pendingLabel={t('alternatives.searching')}
      caption={t('alternatives.insteadOf', { name: productName(t, product) })}
      empty={<NoAlternatives cause="empty" />}
    />
  );
}

function NoAlternatives({ cause }: { cause: 'noCategory' | 'empty' }) {
  const { t } = useTranslation();
  return (
    <PageMessage
      icon={PackageSearch}
      title={t(`alternatives.${cause}.title`)}
      body={t(`alternatives.${cause}.body`)}
    >
      <AppButton
        icon={Search}
        label={t('scanner.search')}
        onPress={() => router.dismissTo('/search')}
      />
    </PageMessage>
  );
}
