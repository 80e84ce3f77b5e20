import { MONEY_DECIMAL_COUNT } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { FormTotal } from '../forms/FormTotal';
import type { FieldProps } from '../forms/useAppForm';
import { useTypedNumber } from '../forms/useTypedNumber';

/** Shows beside Save how a typed amount is read. */
export function AmountTotal<Values extends FieldValues, Fields>(
  props: Pick<FieldProps<Values, Fields>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, currencyLabel } = useFormatters();
  const amount = useTypedNumber(props, MONEY_DECIMAL_COUNT) ?? 0;
  return <FormTotal label={t('common.total')} value={formatAmount(amount)} unit={currencyLabel} />;
}
