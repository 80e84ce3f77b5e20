import {
  calculateCreditPart,
  calculateSaleAmount,
  canViewFinances,
  isOwner,
  keepsPriceOverride,
  parseSaleFields,
  type Entry,
} from '@toshdaftar/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildEntryWrite, type ParsedEntry } from '../../components/entries/useEntryForm';
import { FormFieldError, type SubmitFields } from '../../components/forms/useFormSubmission';
import { useConfirmation } from '../../components/overlays/ConfirmProvider';
import { useChosenProduct, type ChosenProduct } from '../../components/work/useChosenProduct';
import type { WorkFormProps } from '../../components/work/workForm';
import { getErrorCode } from '../../hooks/data/errors';
import { useReadSameDayPaymentAmount } from '../../hooks/data/useCustomerSales';
import {
  createRecordId,
  StockShortageError,
  useSaveWrites,
  type StockShortage,
  type Write,
} from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { usePriceText } from './usePriceText';

/** Returns a function that asks before an edit of `storedSale` separates it from what may be its paid part. */
function useSameDayPaymentConfirmation(storedSale: Entry | null): (sale: ParsedEntry) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const requestConfirmation = useConfirmation();
  const readPaymentAmount = useReadSameDayPaymentAmount();

  return async ({ accountId, customerId }) => {
    const isPaidNow = accountId !== null;
    if (!storedSale || (!isPaidNow && customerId === storedSale.customerId)) return true;
    const paymentAmount = await readPaymentAmount(storedSale);
    if (paymentAmount === 0) return true;
    return requestConfirmation({
      title: t('sales.sameDayPayment.title'),
      message: t(`sales.sameDayPayment.${isPaidNow ? 'beforePaidNow' : 'beforeCustomerChange'}`, {
        amount: formatMoney(paymentAmount),
      }),
      confirmLabel: t('common.save'),
    });
  };
}

/** Returns the Save of the sale form, which asks about a same-day payment, the price limits and missing stock. */
export function useSaveSale({ form, data }: WorkFormProps): SubmitFields<ParsedEntry> {
  const { t } = useTranslation();
  const { member } = useSession();
  const { formatAmount, formatQuantity } = useFormatters();
  const { describeViolation, formatUnitPrice } = usePriceText();
  const today = useToday();
  const chosen = useChosenProduct(form);
  const requestConfirmation = useConfirmation();
  const saveWrites = useSaveWrites();
  const confirmSameDayPayment = useSameDayPaymentConfirmation(data.entry);
  const [paymentId] = useState(createRecordId);

  const buildWrites = (sale: ParsedEntry): Write[] => {
    const saleWrite = buildEntryWrite(data, sale);
    const { partPayment } = parseSaleFields(form.getValues(), today);
    if (!partPayment) return [saleWrite];

    const saleAmount = calculateSaleAmount(sale.qty ?? 0, sale.price ?? 0);
    if (calculateCreditPart(saleAmount, partPayment.amount) === null) {
      throw new FormFieldError('amount', t('sales.partTooLarge', { total: formatAmount(saleAmount) }));
    }
    const payment: ParsedEntry = { ...partPayment, kind: 'payment_in', division: sale.division };
    return [saleWrite, buildEntryWrite({ id: paymentId, entry: null }, payment)];
  };

  const confirmShortage = ({ lowestStock, stockUnit }: StockShortage, date: string): Promise<boolean> => {
    const message = t('sales.shortage.message', {
      product: chosen?.product.name ?? '',
      quantity: formatQuantity(lowestStock, stockUnit),
    });
    const usesPastStock = date < today && canViewFinances(member);
    return requestConfirmation({
      title: t('sales.shortage.title'),
      message: usesPastStock ? `${message} ${t('sales.shortage.backDated')}` : message,
      confirmLabel: t('sales.shortage.confirm'),
    });
  };

  const confirmOverride = (
    price: number,
    { product, unit }: ChosenProduct,
    violation: string,
  ): Promise<boolean> =>
    requestConfirmation({
      title: t('sales.override.title'),
      message: t('sales.override.message', {
        product: product.name,
        price: formatUnitPrice(price, unit),
        violation,
      }),
      confirmLabel: t('sales.override.confirm'),
    });

  const saveWithStockCheck: SubmitFields<ParsedEntry> = async (sale) => {
    const writes = buildWrites(sale);
    try {
      return await saveWrites(writes, { refusesStockShortage: true });
    } catch (error) {
      if (!(error instanceof StockShortageError)) throw error;
      return (await confirmShortage(error.shortage, sale.date)) ? saveWrites(writes) : 'cancelled';
    }
  };

  return async (sale) => {
    if (!(await confirmSameDayPayment(sale))) return 'cancelled';
    // The write itself decides whether the limits apply: they do to a new or fixed sale, but not to every edit.
    try {
      const priceOverride = data.entry !== null && keepsPriceOverride(data.entry, sale);
      return await saveWithStockCheck({ ...sale, priceOverride });
    } catch (error) {
      const violation = getErrorCode(error) === 'price_limit' && chosen && describeViolation(sale, chosen);
      if (!violation || sale.price === null) throw error;
      if (!isOwner(member))
        throw new FormFieldError('price', t('sales.priceLimit.needsOwner', { violation }));
      if (!(await confirmOverride(sale.price, chosen, violation))) return 'cancelled';
      return saveWithStockCheck({ ...sale, priceOverride: true });
    }
  };
}
