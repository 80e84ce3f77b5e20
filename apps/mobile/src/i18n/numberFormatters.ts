import {
  formatAmount,
  formatMoney,
  formatNumber,
  formatQuantity,
  formatSignedAmount,
  getCurrencyLabel,
  getUnitSymbol,
  groupNumberText,
  type Language,
  type Unit,
} from '@toshdaftar/domain';
import type { TFunction } from 'i18next';

type CountedNoun = 'bags' | 'trips' | 'days' | 'workers' | 'customers' | 'entries';

export interface NumberFormatters {
  /** `UZS`, `сум` or `soʻm`. */
  currencyLabel: string;
  /** `1 250.5` */
  formatNumber: (value: number) => string;
  /** `1 250.50` */
  formatAmount: (amount: number) => string;
  /** `+1 250.50` */
  formatSignedAmount: (amount: number) => string;
  /** `1 250.50 UZS` */
  formatMoney: (amount: number) => string;
  /** `24 t` or `400 bags`. */
  formatQuantity: (qty: number, unit: Unit) => string;
  /** `+24 t` */
  formatSignedQuantity: (qty: number, unit: Unit) => string;
  /** `3 trips` */
  formatCount: (count: number, noun: CountedNoun) => string;
  /** The text of a number field that holds `value`. */
  formatNumberInput: (value: number | null | undefined) => string;
  getUnitSymbol: (unit: Unit) => string;
}

export interface NumberSettings {
  t: TFunction;
  language: Language;
  currency: string;
}

export function createNumberFormatters({ t, language, currency }: NumberSettings): NumberFormatters {
  const formatCount = (count: number, noun: CountedNoun): string =>
    t(`terms.counts.${noun}`, { count: Math.abs(count), number: formatNumber(count, language) });
  const formatUnitQuantity = (qty: number, unit: Unit): string =>
    unit === 'bag' ? formatCount(qty, 'bags') : formatQuantity(qty, unit, language);

  return {
    currencyLabel: getCurrencyLabel(currency, language),
    formatCount,
    formatNumber: (value) => formatNumber(value, language),
    formatAmount: (amount) => formatAmount(amount, language),
    formatSignedAmount: (amount) => formatSignedAmount(amount, language),
    formatMoney: (amount) => formatMoney(amount, currency, language),
    formatQuantity: formatUnitQuantity,
    formatSignedQuantity: (qty, unit) => (qty > 0 ? '+' : '') + formatUnitQuantity(qty, unit),
    formatNumberInput: (value) =>
      typeof value === 'number' ? groupNumberText(formatNumber(value, language)) : '',
    getUnitSymbol: (unit) => getUnitSymbol(unit, language),
  };
}
