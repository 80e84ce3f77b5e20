import { describe, expect, it } from 'vitest';

import { normalizeLogin, parsePasswordChange, parseStaffChanges, parseStaffInput } from '../src';
import { captureIssues } from './outcomes';

const parseStaff = (fields) =>
  parseStaffInput({ name: 'Anvar', login: 'anvar', password: 'limestone', ...fields });

describe('new staff', () => {
  it('have no grants and no division by default', () => {
    expect(parseStaff({})).toEqual({
      name: 'Anvar',
      login: 'anvar',
      password: 'limestone',
      permissions: {},
      divisionId: null,
    });
  });

  it('get a trimmed lower-case login', () => {
    expect(parseStaff({ login: ' Анвар ' }).login).toBe('анвар');
  });

  it('sign in whatever the case of the login', () => {
    expect(normalizeLogin(' АНВАР ')).toBe('анвар');
  });

  it('keep only known divisions and grants', () => {
    const permissions = { quarry: { create: true, approve: true }, mine: { view: true } };

    expect(parseStaff({ permissions }).permissions).toEqual({ quarry: { create: true } });
  });

  it.each([
    ['name', '', 'required'],
    ['login', ' ', 'required'],
    ['login', 'an var', 'invalid_login'],
    ['password', '', 'required'],
    ['password', undefined, 'required'],
    ['password', '1234567', 'password_too_short'],
    ['password', 'limestone\ud83d', 'invalid_characters'],
    ['divisionId', 'mine', 'invalid_value'],
    ['permissions', 'all', 'invalid_value'],
  ])('have %s %j reported as %s', (field, value, reason) => {
    expect(captureIssues(() => parseStaff({ [field]: value }))).toEqual({ [field]: reason });
  });

  it('cannot have a grant that is not a boolean', () => {
    expect(captureIssues(() => parseStaff({ permissions: { quarry: { edit: 'no' } } }))).toEqual({
      'permissions.quarry.edit': 'invalid_value',
    });
  });
});

describe('passwords', () => {
  it('keep their spaces', () => {
    expect(parseStaff({ password: ' gravel ' }).password).toBe(' gravel ');
  });

  it.each([
    [36, {}],
    [37, { password: 'password_too_long' }],
  ])('of %d two-byte letters give %j', (length, expected) => {
    expect(captureIssues(() => parseStaff({ password: 'я'.repeat(length) }))).toEqual(expected);
  });

  it('are both required for a change', () => {
    expect(captureIssues(() => parsePasswordChange({ currentPassword: '', newPassword: '' }))).toEqual({
      currentPassword: 'required',
      newPassword: 'required',
    });
  });
});

describe('staff changes', () => {
  it('hold only the fields that were sent', () => {
    expect(parseStaffChanges({ active: false, divisionId: null })).toStrictEqual({
      active: false,
      divisionId: null,
    });
  });

  it('cannot set the login or the role', () => {
    expect(parseStaffChanges({ login: 'boss', role: 'owner' })).toStrictEqual({});
  });

  it('cannot clear the name', () => {
    expect(captureIssues(() => parseStaffChanges({ name: '' }))).toEqual({ name: 'required' });
  });
});
