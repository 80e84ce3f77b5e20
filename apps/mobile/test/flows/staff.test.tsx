import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { loseRequest } from '../fakes/api/failures';
import {
  createPhone,
  fill,
  findInput,
  listServerRecords,
  openFromMore,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';

const newPassword = randomUUID();

function createPhoneWithStaff(fields = {}) {
  const phone = createPhone();
  const staff = phone.api.addStaff(
    { quarry: { create: true } },
    { name: 'Jasur', login: 'jasur', lastSyncedAt: '2026-04-14T13:30:00Z', ...fields },
  );
  return { phone, staff, getStoredStaff: () => phone.api.state.records.member.get(staff.uid) };
}

async function openStaffList(phone) {
  await startSignedIn(phone);
  await openFromMore('Staff');
}

async function openStaffMember(fields) {
  const context = createPhoneWithStaff(fields);
  await openStaffList(context.phone);
  await tap('Jasur');
  return context;
}

async function fillNewStaffForm(phone, login = 'malika') {
  await openStaffList(phone);
  await tap('New staff member');
  await fill('Name', 'Malika');
  await fill('Login', login);
  await fill('Temporary password', newPassword);
}

describe('the staff list', () => {
  it('shows when each member last synced, in the time zone of the business', async () => {
    await openStaffList(createPhoneWithStaff().phone);

    expect(await screen.findByText('Last sync: yesterday, 18:30')).toBeOnTheScreen();
  });

  it('reads the list again after a sync', async () => {
    const { phone, staff } = createPhoneWithStaff();
    await openStaffList(phone);
    await screen.findByText('Jasur');

    phone.api.updateMember(staff.uid, { lastSyncedAt: '2026-04-15T06:45:00Z' });
    phone.clock.advanceBy(1000);
    await returnToForeground(phone);

    expect(await screen.findByText('Last sync: today, 11:45')).toBeOnTheScreen();
  });

  it('says that it needs a connection, and loads once there is one', async () => {
    const { phone } = createPhoneWithStaff();
    await startSignedIn(phone);
    await setOnline(phone, false);
    await openFromMore('Staff');
    await screen.findByText('This needs a connection to the server.');

    await setOnline(phone, true);

    expect(await screen.findByText('Jasur')).toBeOnTheScreen();
  });
});

describe('the new staff form', () => {
  it('creates a member with the permissions and the division of a preset', async () => {
    const phone = createPhone();
    await fillNewStaffForm(phone);

    await tap('Foreman');
    await tap('Operator');
    await tap('Create account');

    expect(await screen.findByText('malika · Operator')).toBeOnTheScreen();
    expect(listServerRecords(phone, 'member').at(-1)).toMatchObject({
      divisionId: 'crusher',
      permissions: {
        quarry: { view: false },
        crusher: { view: true, create: true, edit: true, delete: false },
      },
    });
  });

  it('ticks View together with any other grant', async () => {
    await fillNewStaffForm(createPhone());

    await tap('Crusher: Export');

    expect(screen.getByLabelText('Crusher: View')).toBeChecked();
  });

  it('keeps the input when the login is taken', async () => {
    await fillNewStaffForm(createPhoneWithStaff().phone, 'Jasur');

    await tap('Create account');

    expect(await screen.findByText('This login is already taken')).toBeOnTheScreen();
    expect(await findInput('Name')).toHaveDisplayValue('Malika');
  });

  it('cannot be submitted offline', async () => {
    const phone = createPhone();
    await fillNewStaffForm(phone);

    await setOnline(phone, false);

    expect(screen.getByLabelText('Create account')).toBeDisabled();
  });
});

describe('a staff member', () => {
  it('gets edited permissions', async () => {
    const { getStoredStaff } = await openStaffMember();

    await tap('Edit');
    await findInput('Name');
    await tap('Quarry: Delete');
    await tap('Save');

    await screen.findByText('Saved');
    expect(getStoredStaff().permissions.quarry).toEqual({
      view: true,
      create: true,
      edit: false,
      delete: true,
      export: false,
    });
  });

  it('is not disabled before the owner has seen the last sync and the warning', async () => {
    const { getStoredStaff } = await openStaffMember();

    await tap('Disable');

    expect(
      await screen.findByText(/Last sync: yesterday, 18:30.*has not sent stay on that phone/),
    ).toBeOnTheScreen();
    expect(getStoredStaff().active).toBe(true);
  });

  it('is disabled after the confirmation', async () => {
    const { getStoredStaff } = await openStaffMember();

    await tap('Disable');
    await tap('Disable');

    expect(await screen.findByLabelText('Enable')).toBeOnTheScreen();
    expect(getStoredStaff().active).toBe(false);
  });

  it('is still shown as active when disabling does not reach the server', async () => {
    const { phone } = await openStaffMember();
    phone.api.failOnce(/PATCH \/staff/, loseRequest);

    await tap('Disable');
    await tap('Disable');

    expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('is enabled again', async () => {
    const { getStoredStaff } = await openStaffMember({ active: false });

    await tap('Enable');

    await screen.findByText('Account enabled');
    expect(getStoredStaff().active).toBe(true);
  });

  it('gets a temporary password from a reset', async () => {
    const { phone, staff } = await openStaffMember();

    await tap('Reset password');
    await fill('Temporary password', newPassword);
    await tap('Reset password');

    expect(await screen.findByText('Temporary')).toBeOnTheScreen();
    expect(phone.api.state.credentials.get(staff.uid).password).toBe(newPassword);
  });

  it('cannot be disabled if they are the owner', async () => {
    await openStaffList(createPhone());

    await tap('owner · Owner');

    await screen.findByText('The owner has every permission and cannot be disabled.');
    expect(screen.queryByLabelText('Disable')).not.toBeOnTheScreen();
  });
});

describe('changing one’s own password', () => {
  async function submitPasswordChange(overrides = {}) {
    const { phone, staff } = createPhoneWithStaff({ hasTemporaryPassword: true });
    const texts = {
      'Current password': staff.password,
      'New password': newPassword,
      'New password again': newPassword,
      ...overrides,
    };
    await startSignedIn(phone, staff);
    await tap('You are using a temporary password.');
    for (const [label, text] of Object.entries(texts)) await fill(label, text);
    await tap('Save');
    return {
      oldPassword: staff.password,
      getStoredPassword: () => phone.api.state.credentials.get(staff.uid).password,
    };
  }

  it('replaces the temporary password and its reminder on Home', async () => {
    const { getStoredPassword } = await submitPasswordChange();

    await screen.findByText('Customers owe');
    expect(screen.queryByText('You are using a temporary password.')).not.toBeOnTheScreen();
    expect(getStoredPassword()).toBe(newPassword);
  });

  it('explains a wrong current password', async () => {
    await submitPasswordChange({ 'Current password': randomUUID() });

    expect(await screen.findByText('This is not your current password')).toBeOnTheScreen();
  });

  it('refuses a new password that is not repeated exactly', async () => {
    const { oldPassword, getStoredPassword } = await submitPasswordChange({
      'New password again': randomUUID(),
    });

    expect(await screen.findByText('The two passwords are not the same')).toBeOnTheScreen();
    expect(getStoredPassword()).toBe(oldPassword);
  });
});
