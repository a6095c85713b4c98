import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { formatAge } from '../../locales/format-age';
import { useHistoryStore } from '../../store/history-store';
import { useProduct } from '../../store/product-store';
import { Rows } from '../ui/rows';
import { Section } from '../ui/section';
import { StoredProductRow } from './stored-product-row';
import { useNow } from './use-now';

const RECENT_ROWS = 3;

/** Home's last few checks; nothing until there is one. */
export function RecentChecks() {
  const { t } = useTranslation();
  const now = useNow();
  // A new row arrives with a verdict, which goes first.
  const recent = useDeferredValue(
    useHistoryStore(useShallow(({ entries }) => entries.slice(0, RECENT_ROWS))),
  );
  if (recent.length === 0) return null;
  return (
    <Section title={t('products.recent')}>
      <Rows>
        {recent.map(({ id, productId, checkedAt }) => (
          <RecentRow
            key={id}
            id={productId}
            detail={formatAge(t, checkedAt, now)}
          />
        ))}
      </Rows>
    </Section>
  );
}

const RecentRow = memo(function RecentRow(row: { id: string; detail: string }) {
  return <StoredProductRow stored={useProduct(row.id)} {...row} />;
});
