// Wages in words, the same on the worker's screens and on the payslip.
import { countDaysInMonth, type PayTerms, type WageLine } from '@toshdaftar/domain';

import { joinDetails } from '../components/lists/joinDetails';
import type { TextContext } from './content';

/** `150 000 a day` */
export function describeRate(
  { payBasis, rate }: Pick<PayTerms, 'payBasis' | 'rate'>,
  { t, formatAmount }: TextContext,
): string {
  return t(`workers.rates.${payBasis}`, { rate: formatAmount(rate) });
}

/** `12 days`, `3.5 trips` or `40 t`. */
export function describeWorkQuantity(
  { payBasis, quantity }: Pick<WageLine, 'payBasis' | 'quantity'>,
  context: TextContext,
): string {
  if (payBasis === 'tonne') return context.formatQuantity(quantity, 't');
  return context.formatCount(quantity, payBasis === 'trip' ? 'trips' : 'days');
}

/** `12 days × 150 000`, or `12 of 31 days × 3 100 000` on the monthly basis. */
export function describeWageCalculation(line: WageLine, month: string, context: TextContext): string {
  const quantity =
    line.payBasis === 'monthly'
      ? context.t('workers.daysOfMonth', { workedCount: line.quantity, count: countDaysInMonth(month) })
      : describeWorkQuantity(line, context);
  return `${quantity} ×\u00a0${context.formatAmount(line.rate)}`;
}

/** `Quarry`, or `Quarry · rate from 16.03.2026` for terms that start within `month`. */
export function describeWageSource(
  { division, effectiveFrom }: WageLine,
  month: string,
  context: TextContext,
): string {
  const { t, formatDate } = context;
  const startsWithinMonth = effectiveFrom !== null && effectiveFrom > `${month}-01`;
  return joinDetails([
    t(`terms.divisions.${division}`),
    startsWithinMonth && t('workers.rateFrom', { date: formatDate(effectiveFrom) }),
  ]);
}

/** Explains why a shown share times its rate can differ slightly from the line's amount. */
export function getShareFootnote(lines: readonly WageLine[], { t }: TextContext): string | undefined {
  const hasShares = lines.some(({ payBasis }) => payBasis === 'trip' || payBasis === 'tonne');
  return hasShares ? t('workers.shareFootnote') : undefined;
}

/** Names a month's closing figure, which is shown without its sign. */
export function getMonthBalanceLabel(unpaidAmount: number, { t }: TextContext): string {
  return t(unpaidAmount < 0 ? 'workers.monthAdvance' : 'workers.monthUnpaid');
}
