import { convertSalePrice, getAllowedUnits, type Entry } from '@toshdaftar/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { useChosenProduct } from '../../components/work/useChosenProduct';
import type { WorkFormProps } from '../../components/work/workForm';
import { useLastSale } from '../../hooks/data/useCustomerSales';
import { useFormatters } from '../../hooks/useFormatters';
import { isWalkInSale } from './saleValues';

interface SuggestedPrice {
  /** The chosen customer's newest sale of the chosen product, or a recent one to a walk-in buyer. */
  lastSale: Entry | null;
  /** Stops the suggestions, so that a typed price is never replaced. */
  markPriceTyped: () => void;
}

/** Fills a new sale's price and unit from the repeated sale, or from the customer's last one of the product. */
export function useSuggestedPrice({ form, data }: WorkFormProps): SuggestedPrice {
  const { repeatedEntry } = data;
  const { formatNumberInput } = useFormatters();
  const [customerId, productId, paymentMode] = useWatch({
    control: form.control,
    name: ['customerId', 'productId', 'paymentMode'],
  });
  const chosen = useChosenProduct(form);
  const { data: customerSale, isPending } = useLastSale(customerId, productId, data.id);
  const isPriceTyped = useRef(data.entry !== null);

  const isWalkIn = isWalkInSale({ customerId, paymentMode });
  const walkInSale = data.recentEntries.find(
    (sale) => sale.customerId === null && sale.productId === productId && sale.id !== data.id,
  );
  const lastSale = (isWalkIn ? walkInSale : customerSale) ?? null;
  const isRepeated = repeatedEntry?.customerId === customerId && repeatedEntry.productId === productId;
  const sourceSale = isRepeated ? repeatedEntry : lastSale;

  const fillUnit = useEffectEvent(() => {
    // Changing the unit would change the meaning of a number that is already typed.
    if (isPriceTyped.current || form.getValues('qty') !== '' || !chosen || !sourceSale?.unit) return;
    if (getAllowedUnits(chosen.factors).includes(sourceSale.unit)) form.setValue('unit', sourceSale.unit);
  });

  const fillPrice = useEffectEvent(() => {
    if (isPriceTyped.current) return;
    const price = chosen && sourceSale && convertSalePrice(sourceSale, chosen.unit, chosen.factors);
    form.setValue('price', formatNumberInput(price), { shouldValidate: form.getFieldState('price').invalid });
  });

  // These follow the user's choices, not `lastSale`: a sync must not change a price that is on the screen.
  useEffect(() => fillUnit(), [customerId, isWalkIn, productId, isPending]);
  useEffect(() => fillPrice(), [customerId, isWalkIn, productId, isPending, chosen?.unit]);

  const markPriceTyped = (): void => {
    isPriceTyped.current = true;
  };

  return { lastSale, markPriceTyped };
}
