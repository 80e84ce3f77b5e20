import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/basics/AppText';
import { NumberField } from '../../components/forms/NumberField';
import { Stack } from '../../components/layout/Stack';
import { FieldRow } from '../../components/work/FieldRow';
import { QuantityField } from '../../components/work/QuantityField';
import { useChosenProduct } from '../../components/work/useChosenProduct';
import { useStockText } from '../../components/work/useStockText';
import type { WorkFormProps } from '../../components/work/workForm';
import { useFormatters } from '../../hooks/useFormatters';
import { usePriceText } from './usePriceText';
import { useSuggestedPrice } from './useSuggestedPrice';

/** The quantity with the stock, and the price with its limits and the customer's last price. */
export function QuantityAndPriceFields(props: WorkFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, getUnitSymbol } = useFormatters();
  const { describeStock } = useStockText();
  const { describeRange, formatUnitPrice } = usePriceText();
  const { lastSale, markPriceTyped } = useSuggestedPrice(props);
  const chosen = useChosenProduct(props.form) ?? undefined;

  return (
    <Stack gap="xs">
      <FieldRow minWidths={[135, 135]}>
        <QuantityField
          {...props}
          hint={chosen && describeStock(chosen.product, chosen.unit, chosen.factors)}
        />
        <NumberField
          control={props.form.control}
          name="price"
          label={t('terms.fields.price')}
          suffix={chosen && t('sales.perUnit', { unit: getUnitSymbol(chosen.unit) })}
          hint={chosen && describeRange(chosen)}
          selectTextOnFocus
          onChangeText={markPriceTyped}
        />
      </FieldRow>
      {lastSale?.unit && lastSale.price !== null && (
        <AppText variant="secondary">
          {t('sales.lastPrice', {
            price: formatUnitPrice(lastSale.price, lastSale.unit),
            date: formatShortDate(lastSale.date),
          })}
        </AppText>
      )}
    </Stack>
  );
}
