import { screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  fill,
  listServerRecords,
  openNewEntry,
  returnToForeground,
  setOnline,
  startSignedIn,
  submitCredentials,
  tap,
  waitForFigure,
} from '../support/renderApp';

/** The customer owes 700 000 and the cash desk holds 1 250 000, each through an entry in Enterprise. */
async function signInWithPermissions(permissions) {
  const phone = createPhone();
  const { api } = phone;
  const accountId = api.addRecord('account', { openingBalance: 1_000_000 }).id;
  const customerId = api.addRecord('customer', { openingDebt: 1_000_000 }).id;
  api.addRecord('entry', {
    kind: 'payment_in',
    division: 'enterprise',
    accountId,
    customerId,
    amount: 300_000,
  });
  api.addRecord('entry', {
    kind: 'expense',
    division: 'quarry',
    accountId,
    expenseCategory: 'fuel',
    amount: 50_000,
  });
  const staff = api.addStaff(permissions);
  await startSignedIn(phone, staff);

  async function syncMemberChanges(changes) {
    api.updateMember(staff.uid, changes);
    await returnToForeground(phone);
  }
  return { phone, staff, syncMemberChanges };
}

async function saveExpenseOffline(phone) {
  await setOnline(phone, false);
  await openNewEntry('Expense');
  await fill('Amount', '200000');
  await tap('Save');
  await screen.findByText('pending');
}

function listTabNames() {
  return screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel);
}

describe('without a grant', () => {
  it('the tab of a division is absent', async () => {
    await signInWithPermissions({ quarry: { view: true } });

    expect(listTabNames()).toEqual(['Home', 'Quarry', 'More']);
  });

  it('Home has the whole customer debt, but neither cash nor wages', async () => {
    await signInWithPermissions({ quarry: { view: true } });

    expect(await screen.findByText('700 000')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Cash and bank|Unpaid wages/)).toHaveLength(0);
  });

  it('Home has no button for a new entry', async () => {
    await signInWithPermissions({ quarry: { view: true } });

    await screen.findByText('Fuel');
    expect(screen.queryByLabelText('New entry')).not.toBeOnTheScreen();
  });

  it('the new entry sheet lacks the kinds of other divisions', async () => {
    await signInWithPermissions({ quarry: { create: true } });

    await tap('New entry');

    await screen.findByText('Sale');
    expect(screen.queryByText('Production')).not.toBeOnTheScreen();
  });

  it.each([
    { grant: 'edit', presentLabel: 'Edit', absentLabel: 'Delete' },
    { grant: 'delete', presentLabel: 'Delete', absentLabel: 'Edit' },
  ])('an entry has no $absentLabel button', async ({ grant, presentLabel, absentLabel }) => {
    await signInWithPermissions({ quarry: { [grant]: true } });

    await tap('Fuel');

    await screen.findByLabelText(presentLabel);
    expect(screen.queryByLabelText(absentLabel)).not.toBeOnTheScreen();
  });

  it('More has neither the accounts nor the export', async () => {
    await signInWithPermissions({ quarry: { create: true } });

    await tap('More');

    await screen.findByText('Products and stock');
    expect(screen.queryAllByText(/^(Cash and bank accounts|Export to CSV)$/)).toHaveLength(0);
  });
});

describe('the owner’s screens', () => {
  it('are absent for staff who have every grant', async () => {
    const grants = { create: true, edit: true, delete: true, export: true };
    await signInWithPermissions({ quarry: grants, crusher: grants, enterprise: grants });

    await tap('More');

    await screen.findByText('Export to CSV');
    expect(screen.queryAllByText(/^(Staff|Close period|Change log|Settings)$/)).toHaveLength(0);
  });
});

describe('a changed grant', () => {
  it('adds its tab and whole figures to a signed-in phone', async () => {
    const { syncMemberChanges } = await signInWithPermissions({ quarry: { view: true } });

    await syncMemberChanges({ permissions: { quarry: { view: true }, enterprise: { view: true } } });

    await waitForFigure('Cash and bank', '1 250 000 UZS');
    expect(listTabNames()).toEqual(['Home', 'Quarry', 'Enterprise', 'More']);
  });

  it('removes its tab and figures when revoked, even while that tab is open', async () => {
    const { syncMemberChanges } = await signInWithPermissions({
      quarry: { view: true },
      enterprise: { view: true },
    });
    await waitForFigure('Cash and bank', '1 250 000 UZS');
    await tap('Enterprise');

    await syncMemberChanges({ permissions: { quarry: { view: true } } });

    await waitFor(() => expect(listTabNames()).toEqual(['Home', 'Quarry', 'More']));
    await screen.findByText('700 000');
    expect(screen.queryByText('Cash and bank')).not.toBeOnTheScreen();
  });

  it('removes its button from an open screen when revoked', async () => {
    const { syncMemberChanges } = await signInWithPermissions({ quarry: { edit: true } });
    await tap('Fuel');
    await screen.findByLabelText('Edit');

    await syncMemberChanges({ permissions: { quarry: { view: true } } });

    await waitFor(() => expect(screen.queryByLabelText('Edit')).not.toBeOnTheScreen());
  });

  it('leaves an entry that was queued before its revocation with Retry, but without Fix', async () => {
    const { phone, staff } = await signInWithPermissions({ quarry: { create: true } });
    await saveExpenseOffline(phone);
    phone.api.updateMember(staff.uid, { permissions: { quarry: { view: true } } });

    await setOnline(phone, true);
    await tap('1 entry needs attention');

    await screen.findByLabelText('Retry');
    expect(screen.queryByLabelText('Fix')).not.toBeOnTheScreen();
  });

  it('sends an entry that outlasted the loss of every grant, once it is given again', async () => {
    const { phone, staff, syncMemberChanges } = await signInWithPermissions({ quarry: { create: true } });
    await saveExpenseOffline(phone);
    phone.api.updateMember(staff.uid, { permissions: {} });
    await setOnline(phone, true);
    await screen.findByText('You have no permissions yet');
    await tap('1 entry needs attention');

    await syncMemberChanges({ permissions: { quarry: { create: true } } });
    await tap('Retry');

    await screen.findByText('Everything is sent');
    expect(listServerRecords(phone, 'entry').at(-1)).toMatchObject({ amount: 200_000, createdBy: staff.uid });
  });
});

describe('a member with no grants', () => {
  it('is told so, and has no division tab', async () => {
    await signInWithPermissions({});

    expect(await screen.findByText('You have no permissions yet')).toBeOnTheScreen();
    expect(listTabNames()).toEqual(['Home', 'More']);
  });

  it('gets the books by checking again after a grant', async () => {
    const { phone, staff } = await signInWithPermissions({});
    phone.api.updateMember(staff.uid, { permissions: { quarry: { view: true } } });

    await tap('Check again');

    expect(await screen.findByText('Fuel')).toBeOnTheScreen();
  });
});

describe('a disabled member', () => {
  it('returns to Sign-in with the reason', async () => {
    const { syncMemberChanges } = await signInWithPermissions({ quarry: { view: true } });

    await syncMemberChanges({ active: false });

    expect(await screen.findByText('Account disabled by owner')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign in')).toBeOnTheScreen();
  });

  it('sends their unsent entry after being enabled and signing in again', async () => {
    const { phone, staff } = await signInWithPermissions({ quarry: { create: true } });
    await saveExpenseOffline(phone);
    phone.api.updateMember(staff.uid, { active: false });
    await setOnline(phone, true);
    await screen.findByText('Account disabled by owner');

    phone.api.updateMember(staff.uid, { active: true });
    await submitCredentials(staff);

    await screen.findByLabelText('Home');
    expect(listServerRecords(phone, 'entry').at(-1)).toMatchObject({ amount: 200_000, createdBy: staff.uid });
  });
});
