import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/layout/Screen';
import { RecordList } from '../../components/records/RecordList';
import { useProducts } from '../../hooks/data/useProducts';
import { ProductRow } from './ProductRow';

export function ProductListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('more.products')}>
      <RecordList
        entity="product"
        query={useProducts()}
        emptyTitle={t('products.emptyTitle')}
        emptyMessage={t('products.emptyMessage')}
        search={{ label: t('products.search'), getText: ({ name }) => name }}
        getBalance={({ stock }) => stock ?? 0}
        renderRow={(product) => <ProductRow product={product} />}
      />
    </Screen>
  );
}
