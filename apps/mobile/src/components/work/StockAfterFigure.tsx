import type { StockUnit } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { FormTotal } from '../forms/FormTotal';

export interface StockAfter {
  stockAfter: number;
  stockUnit: StockUnit;
}

/** Shows beside Save what the stock becomes, or a dash while that is unknown. */
export function StockAfterFigure({ preview }: { preview: StockAfter | null }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <FormTotal
      label={t('crusher.stockAfter')}
      value={preview ? formatQuantity(preview.stockAfter, preview.stockUnit) : '—'}
      tone={preview && preview.stockAfter < 0 ? 'negative' : undefined}
    />
  );
}
