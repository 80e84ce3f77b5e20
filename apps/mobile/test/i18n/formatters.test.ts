import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters } from '../../src/i18n/formatters';

function buildFormatters(language) {
  const { t } = createI18n(language);
  return createFormatters({ t, language, currency: 'UZS', timeZone: 'Asia/Tashkent', today: '2026-04-15' });
}

describe('formatters', () => {
  it.each([
    ['en', '5 March'],
    ['ru', '5\u00a0марта'],
    ['uz', '5-mart'],
  ])('write a day and month in %s', (language, expectedText) => {
    expect(buildFormatters(language).formatDayMonth('2026-03-05')).toBe(expectedText);
  });

  it('add the year to a date of another year', () => {
    expect(buildFormatters('en').formatDayMonth('2025-03-05')).toBe('5 March 2025');
  });

  it('write a Russian month alone in the nominative case', () => {
    expect(buildFormatters('ru').formatMonth('2026-03')).toBe('Март 2026');
  });

  it('write a timestamp in the time zone of the business', () => {
    expect(buildFormatters('en').formatTimestamp('2026-03-31T19:30:00.000001Z')).toBe('01.04.2026 00:30');
  });

  it.each([
    [1, '1\u00a0мешок'],
    [22, '22\u00a0мешка'],
    [1400, '1\u00a0400\u00a0мешков'],
    [-1, '−1\u00a0мешок'],
  ])('choose the Russian plural of %d bags', (bagCount, expectedText) => {
    expect(buildFormatters('ru').formatQuantity(bagCount, 'bag')).toBe(expectedText);
  });

  it('write a stored number as it would be typed', () => {
    expect(buildFormatters('ru').formatNumberInput(-1_250_000.5)).toBe('-1 250 000,5');
  });
});
