import {
  calculateSaleAmount,
  MAX_AMOUNT,
  MONEY_DECIMAL_COUNT,
  QUANTITY_DECIMAL_COUNT,
} from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTotal } from '../../components/forms/FormTotal';
import { useTypedNumber } from '../../components/forms/useTypedNumber';
import type { WorkForm } from '../../components/work/workForm';
import { useFormatters } from '../../hooks/useFormatters';

/** Follows quantity × price on every keystroke. Returns `null` for an amount that no sale can have. */
export function useSaleAmount({ control }: WorkForm): number | null {
  const qty = useTypedNumber({ control, name: 'qty' }, QUANTITY_DECIMAL_COUNT);
  const price = useTypedNumber({ control, name: 'price' }, MONEY_DECIMAL_COUNT);
  const amount = calculateSaleAmount(qty ?? 0, price ?? 0);
  return amount >= 0 && amount <= MAX_AMOUNT ? amount : null;
}

export function SaleTotal({ form }: { form: WorkForm }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const amount = useSaleAmount(form);
  return (
    <FormTotal
      label={t('common.total')}
      value={amount === null ? '—' : formatAmount(amount)}
      unit={currencyLabel}
    />
  );
}
