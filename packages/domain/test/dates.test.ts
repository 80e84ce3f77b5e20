import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  addDays,
  addMonths,
  countDaysBetween,
  getDateInTimeZone,
  getMonthRange,
  isCalendarDate,
  isTimeZone,
  listDates,
} from '../src';
import { assertProperty } from './outcomes';
import { buildSampleEntry } from './sampleEntries';

afterEach(() => vi.unstubAllEnvs());

describe('calendar dates', () => {
  it.each(['2026-03-31', '2024-02-29', '2000-02-29'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each([
    '2026-02-29',
    '2026-04-31',
    '2026-13-01',
    '2026-03-00',
    '2026-3-5',
    '05.03.2026',
    '2026-03-05T00:00',
    '',
  ])('refuses %j', (text) => {
    expect(isCalendarDate(text)).toBe(false);
  });

  it.each([
    ['2025-12-31', 1, '2026-01-01'],
    ['2024-03-01', -1, '2024-02-29'],
  ])('moves %s by %d days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('counts the days that were added', () => {
    assertProperty(fc.integer({ min: -9_000, max: 9_000 }), (dayCount) => {
      expect(countDaysBetween('2026-03-01', addDays('2026-03-01', dayCount))).toBe(dayCount);
    });
  });

  it('moves a month across the year boundary', () => {
    expect(addMonths('2026-02', -3)).toBe('2025-11');
  });

  it.each([
    ['2026-02', '2026-02-28'],
    ['2024-02', '2024-02-29'],
    ['2026-12', '2026-12-31'],
  ])('ends %s on %s', (month, toDate) => {
    expect(getMonthRange(month)).toEqual({ fromDate: `${month}-01`, toDate });
  });

  it.each(['Europe/Berlin', 'Pacific/Kiritimati', 'America/Los_Angeles'])(
    'lists the same dates on a device in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);

      expect(listDates({ fromDate: '2026-03-28', toDate: '2026-03-30' })).toEqual([
        '2026-03-28',
        '2026-03-29',
        '2026-03-30',
      ]);
    },
  );
});

describe('time zones', () => {
  it.each([
    ['2026-03-31T18:59:59Z', 'Asia/Tashkent', '2026-03-31'],
    ['2026-03-31T19:00:00Z', 'Asia/Tashkent', '2026-04-01'],
    ['2026-01-01T03:00:00Z', 'America/New_York', '2025-12-31'],
  ])('dates %s in %s as %s', (instant, timeZone, expected) => {
    expect(getDateInTimeZone(new Date(instant), timeZone)).toBe(expected);
  });

  it('accepts an entry for 1 April at 00:30 in Tashkent, when UTC is still in March', () => {
    const now = '2026-03-31T19:30:00.000Z';
    const today = getDateInTimeZone(new Date(now), 'Asia/Tashkent');

    expect(buildSampleEntry('expense', { date: '2026-04-01' }, { now, today }).date).toBe('2026-04-01');
  });

  it.each([
    ['Asia/Samarkand', true],
    ['UTC', true],
    ['Asia/Nowhere', false],
    ['+05:00', false],
    ['', false],
  ])('judges the name %j as %s', (name, expected) => {
    expect(isTimeZone(name)).toBe(expected);
  });
});
