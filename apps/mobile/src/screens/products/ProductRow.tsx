import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ENTITY_ICONS } from '../../components/records/appearance';
import { RecordRow } from '../../components/records/RecordRow';
import type { ProductWithStock } from '../../hooks/data/useProducts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { useProductText } from './useProductText';

export function ProductRow({ product }: { product: ProductWithStock }): ReactElement {
  const { id, name, active, stock, divisionIds } = product;
  const { t } = useTranslation();
  const { openDetail } = useOpenRecord();
  const { describeStock, describeBags } = useProductText();
  const isService = stock === null;
  const isBelowZero = !isService && stock < 0;
  const divisions = divisionIds.map((division) => t(`terms.divisions.${division}`)).join(', ');
  return (
    <RecordRow
      record={product}
      icon={isService ? 'construct-outline' : ENTITY_ICONS.product.icon}
      tone={active ? ENTITY_ICONS.product.tone : 'textSecondary'}
      title={name}
      subtitle={active ? divisions || t('products.allDivisions') : t('records.inactive')}
      lineCount={2}
      value={describeStock(product)}
      valueTone={isBelowZero ? 'negative' : undefined}
      caption={isService ? t('products.service') : describeBags(product)}
      onPress={() => openDetail('product', id)}
    />
  );
}
