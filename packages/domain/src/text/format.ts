// Figures read the same on screens, in documents and in Telegram messages.
import type { Unit } from '../model/masterRecords';
import { MONEY_DECIMAL_COUNT } from '../numbers/money';
import { groupDigits } from '../numbers/numberText';

export const LANGUAGES = ['uz', 'ru', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

const NO_BREAK_SPACE = '\u00a0';
const MINUS_SIGN = '−';

const DECIMAL_MARKS: Record<Language, string> = { uz: ',', ru: ',', en: '.' };
const UZS_LABELS: Record<Language, string> = { uz: 'soʻm', ru: 'сум', en: 'UZS' };
const UNIT_SYMBOLS: Record<Language, Record<Unit, string>> = {
  uz: { t: 't', m3: 'm³', bag: 'qop' },
  ru: { t: 'т', m3: 'м³', bag: 'меш.' },
  en: { t: 't', m3: 'm³', bag: 'bag' },
};

function formatDecimal(value: number, language: Language, minFractionLength: number): string {
  const [integerPart = '', fractionPart] = String(Math.abs(value)).split('.');
  const fraction = fractionPart ? DECIMAL_MARKS[language] + fractionPart.padEnd(minFractionLength, '0') : '';
  return (value < 0 ? MINUS_SIGN : '') + groupDigits(integerPart, NO_BREAK_SPACE) + fraction;
}

/** `1 250.5`: grouped digits, with decimals only when there are some. */
export function formatNumber(value: number, language: Language): string {
  return formatDecimal(value, language, 0);
}

/** `1 250 000` or `1 250.50`, without the currency. */
export function formatAmount(amount: number, language: Language): string {
  return formatDecimal(amount, language, MONEY_DECIMAL_COUNT);
}

export function formatSignedAmount(amount: number, language: Language): string {
  return (amount > 0 ? '+' : '') + formatAmount(amount, language);
}

export function getCurrencyLabel(currency: string, language: Language): string {
  return currency === 'UZS' ? UZS_LABELS[language] : currency;
}

export function formatMoney(amount: number, currency: string, language: Language): string {
  return formatAmount(amount, language) + NO_BREAK_SPACE + getCurrencyLabel(currency, language);
}

export function getUnitSymbol(unit: Unit, language: Language): string {
  return UNIT_SYMBOLS[language][unit];
}

export function formatQuantity(qty: number, unit: Unit, language: Language): string {
  return formatNumber(qty, language) + NO_BREAK_SPACE + getUnitSymbol(unit, language);
}
