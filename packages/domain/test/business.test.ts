import { describe, expect, it } from 'vitest';

import { getCreatableDivisions, isBusinessSetUp, updateBusinessRecord } from '../src';
import { buildBusiness, buildOwner, buildStaff } from './builders';
import { captureErrorCode, captureIssues } from './outcomes';
import { buildSampleEntry, editEntry } from './sampleEntries';

function editBusiness(changes, contextOverrides = {}) {
  return updateBusinessRecord(buildBusiness(), changes, {
    member: buildOwner(),
    hasEntries: false,
    ...contextOverrides,
  });
}

describe('business settings', () => {
  it('keeps the fields that were not sent', () => {
    expect(editBusiness({ name: 'Tosh' })).toEqual(buildBusiness({ name: 'Tosh' }));
  });

  it.each([
    ['currency', ' usd ', 'USD'],
    ['telegramChatId', '−100 123', '-100123'],
    ['telegramChatId', '@tosh_report', '@tosh_report'],
    ['telegramChatId', 'https://web.telegram.org/a/#-1001234567890', '-1001234567890'],
    ['telegramChatId', 'web.telegram.org/a/#-1001234567890_7', '-1001234567890'],
    ['telegramChatId', 'https://t.me/c/1234567890/56', '-1001234567890'],
    ['telegramChatId', 'https://t.me/c/1234567890/7/56?single', '-1001234567890'],
    ['telegramChatId', 'https://t.me/tosh_report/56', '@tosh_report'],
    ['telegramChatId', '', null],
    ['defaultRates', { daily: '150 000', trip: '' }, { daily: 150_000, trip: null }],
  ])('reads %s %j as %j', (field, value, expected) => {
    expect(editBusiness({ [field]: value })[field]).toEqual(expected);
  });

  it.each([
    ['name', '', 'required'],
    ['currency', '', 'required'],
    ['currency', 'сум', 'invalid_currency'],
    ['divisions', [], 'division_required'],
    ['divisions', ['quarry', 'quarry'], 'duplicate_items'],
    ['timeZone', 'Tashkent', 'invalid_time_zone'],
    ['telegramChatId', 'https://t.me/+AbCdEf123', 'invalid_chat_id'],
    ['telegramChatId', 'https://web.telegram.org/k/#-1234567890', 'invalid_chat_id'],
    ['telegramChatId', 't.me/tosh', 'invalid_chat_id'],
  ])('reports %s %j as %s', (field, value, reason) => {
    expect(captureIssues(() => editBusiness({ [field]: value }))).toEqual({ [field]: reason });
  });

  it('names the default rate that is invalid', () => {
    expect(captureIssues(() => editBusiness({ defaultRates: { trip: '0' } }))).toEqual({
      'defaultRates.trip': 'not_positive',
    });
  });

  it('locks the currency once there is an entry', () => {
    expect(captureIssues(() => editBusiness({ currency: 'USD' }, { hasEntries: true }))).toEqual({
      currency: 'locked_by_entries',
    });
  });

  it('accepts the unchanged currency while it is locked', () => {
    expect(editBusiness({ currency: 'uzs' }, { hasEntries: true }).currency).toBe('UZS');
  });

  it('refuses staff', () => {
    const member = buildStaff({ enterprise: { edit: true } });

    expect(captureErrorCode(() => editBusiness({ name: 'Tosh' }, { member }))).toBe('permission_denied');
  });

  it.each([
    [[], false],
    [['crusher'], true],
  ])('judges setup with divisions %j as %s', (divisions, expected) => {
    expect(isBusinessSetUp({ divisions })).toBe(expected);
  });
});

describe('with only the crusher enabled', () => {
  const business = buildBusiness({ divisions: ['crusher'] });

  it('refuses a new quarry entry', () => {
    expect(captureIssues(() => buildSampleEntry('extraction', {}, { business }))).toEqual({
      division: 'division_disabled',
    });
  });

  it('accepts an edit of an earlier quarry entry', () => {
    expect(editEntry(buildSampleEntry('extraction'), { qty: 11 }, { business }).qty).toBe(11);
  });

  it('accepts a new enterprise entry', () => {
    expect(buildSampleEntry('transfer', {}, { business }).division).toBe('enterprise');
  });

  it('offers sales in the crusher only', () => {
    expect(getCreatableDivisions(business, buildOwner(), 'sale')).toEqual(['crusher']);
  });
});
