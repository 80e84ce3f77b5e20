import { describe, expect, it } from 'vitest';

import {
  canViewEntity,
  getHiddenDivisions,
  getVisibleDivisions,
  hasPayTerms,
  MASTER_ENTITIES,
  redactAccount,
  redactBusiness,
  redactMember,
  redactWorker,
} from '../src';
import { buildAccount, buildBusiness, buildOwner, buildStaff, buildWorker } from './builders';

const accountant = buildStaff({ enterprise: { view: true } });
const foreman = buildStaff({ quarry: { create: true } });

const listVisibleEntities = (member) => MASTER_ENTITIES.filter((entity) => canViewEntity(member, entity));

const redactionRows = [
  ['an account', redactAccount, buildAccount(), ['openingBalance']],
  ['a worker', redactWorker, buildWorker(), ['openingUnpaid', 'payBasis', 'rate', 'rateHistory']],
  ['the business', redactBusiness, buildBusiness(), ['defaultRates', 'telegramChatId']],
];

describe('a member with Enterprise view', () => {
  it('receives the entries of every division', () => {
    expect(getVisibleDivisions(accountant)).toEqual(['quarry', 'crusher', 'enterprise']);
  });

  it('receives every kind of record', () => {
    expect(listVisibleEntities(accountant)).toEqual(['customer', 'worker', 'product', 'account', 'loan']);
  });

  it.each(redactionRows)('receives every field of %s', (_title, redactRecord, record) => {
    expect(redactRecord(record, accountant)).toEqual(record);
  });

  it('receives only the uid and name of another member', () => {
    expect(redactMember(foreman, accountant)).toStrictEqual({ uid: foreman.uid, name: 'Staff' });
  });
});

describe('a member without Enterprise view', () => {
  it('does not receive the entries of other divisions', () => {
    expect(getHiddenDivisions(foreman)).toEqual(['crusher', 'enterprise']);
  });

  it('receives no loans', () => {
    expect(listVisibleEntities(foreman)).toEqual(['customer', 'worker', 'product', 'account']);
  });

  it.each(redactionRows)(
    'receives %s without its financial fields',
    (_title, redactRecord, record, expected) => {
      const visibleRecord = redactRecord(record, foreman);
      const withheldFields = Object.keys(record).filter((field) => !(field in visibleRecord));

      expect(withheldFields.sort()).toEqual(expected);
    },
  );

  it('has no pay terms to calculate wages from', () => {
    expect(hasPayTerms(redactWorker(buildWorker(), foreman))).toBe(false);
  });
});

describe('other members', () => {
  it('sends no records to a member without grants', () => {
    expect(listVisibleEntities(buildStaff({}))).toEqual([]);
  });

  it('sends whole members to the owner', () => {
    expect(redactMember(foreman, buildOwner())).toEqual(foreman);
  });
});
