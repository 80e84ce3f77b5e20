import { addDays, getDateInTimeZone, type Language } from '@toshdaftar/domain';
import dayjs from 'dayjs';
import 'dayjs/locale/ru';
import 'dayjs/locale/uz-latn';
import type { TFunction } from 'i18next';

export interface DateFormatters {
  /** `05.03.2026` */
  formatDate: (date: string) => string;
  /** `5 March`, with the year unless it is the current one. */
  formatDayMonth: (date: string) => string;
  /** `5 Mar`, or `05.03.2025` in another year. */
  formatShortDate: (date: string) => string;
  /** `Today`, `Yesterday` or `5 March`. */
  formatRelativeDate: (date: string) => string;
  /** `Thu, 5 March` */
  formatWeekdayDate: (date: string) => string;
  /** `March 2026` */
  formatMonth: (month: string) => string;
  /** `March` */
  formatMonthName: (month: string) => string;
  /** `Mar` */
  formatShortMonthName: (month: string) => string;
  /** `14:05`, in the time zone of the business. */
  formatTime: (timestamp: string) => string;
  /** `05.03.2026 14:05`, in the time zone of the business. */
  formatTimestamp: (timestamp: string) => string;
  /** From Monday. */
  listWeekdayNames: () => string[];
}

export interface DateSettings {
  t: TFunction;
  language: Language;
  timeZone: string;
  today: string;
}

// dayjs's `uz` locale is Cyrillic.
const DAYJS_LOCALES: Record<Language, string> = { uz: 'uz-latn', ru: 'ru', en: 'en' };
const A_MONDAY = '2024-01-01';

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createDateFormatters({ t, language, timeZone, today }: DateSettings): DateFormatters {
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' });
  const yesterday = addDays(today, -1);

  const applyPattern = (date: string, pattern: string): string => {
    const text = dayjs(date).locale(DAYJS_LOCALES[language]).format(pattern);
    // Uzbek writes month names in lower case, but dayjs capitalizes them.
    return capitalize(language === 'uz' ? text.toLowerCase() : text);
  };
  const isThisYear = (date: string): boolean => date.slice(0, 4) === today.slice(0, 4);
  const formatDate = (date: string): string => applyPattern(date, 'DD.MM.YYYY');
  const formatTime = (timestamp: string): string => timeFormat.format(new Date(timestamp));
  const formatDayMonth = (date: string): string =>
    applyPattern(
      date,
      t(isThisYear(date) ? 'common.dateFormats.dayMonth' : 'common.dateFormats.dayMonthYear'),
    );

  return {
    formatDate,
    formatDayMonth,
    formatTime,
    formatShortDate: (date) =>
      isThisYear(date) ? applyPattern(date, t('common.dateFormats.shortDayMonth')) : formatDate(date),
    formatRelativeDate: (date) => {
      if (date === today) return t('common.today');
      return date === yesterday ? t('common.yesterday') : formatDayMonth(date);
    },
    formatWeekdayDate: (date) =>
      `${applyPattern(date, language === 'ru' ? 'dd' : 'ddd')}, ${formatDayMonth(date)}`,
    formatMonth: (month) => applyPattern(`${month}-01`, 'MMMM YYYY'),
    formatMonthName: (month) => applyPattern(`${month}-01`, 'MMMM'),
    formatShortMonthName: (month) => applyPattern(`${month}-01`, 'MMM').replace('.', ''),
    formatTimestamp: (timestamp) =>
      `${formatDate(getDateInTimeZone(new Date(timestamp), timeZone))} ${formatTime(timestamp)}`,
    listWeekdayNames: () =>
      Array.from({ length: 7 }, (_, index) => applyPattern(addDays(A_MONDAY, index), 'dd')),
  };
}
