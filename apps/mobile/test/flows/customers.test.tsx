import { screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  fill,
  listServerRecords,
  openFromMore,
  returnToForeground,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

const FOREMAN_PERMISSIONS = { quarry: { create: true } };
const SALE_ID = '3eba10c4-7d2e-4b6a-9c1f-0a5d8e7b6c43';

/** On the fake clock's 15 April, Nurafshon owes 100 000 + 500 000 + 400 000 − 300 000. */
function createPhoneWithDebtor() {
  const phone = createPhone();
  const { addRecord } = phone.api;
  const customerId = addRecord('customer', {
    name: 'Nurafshon',
    phoneNumber: '+998 (00) 123-45-67',
    openingDebt: 100_000,
  }).id;
  const sale = {
    kind: 'sale',
    division: 'crusher',
    customerId,
    productId: addRecord('product').id,
    price: 50_000,
  };
  addRecord('entry', { ...sale, id: SALE_ID, date: '2026-03-01', qty: 10, vehiclePlate: '01 A 247 KB' });
  addRecord('entry', { ...sale, date: '2026-04-02', qty: 8 });
  const accountId = addRecord('account').id;
  addRecord('entry', {
    kind: 'payment_in',
    division: 'quarry',
    date: '2026-04-09',
    customerId,
    accountId,
    amount: 300_000,
  });
  return phone;
}

async function openCustomerList(phone, member) {
  await startSignedIn(phone, member);
  await openFromMore('Customers');
}

async function openCustomer(phone, name, member) {
  await openCustomerList(phone, member);
  await tap(name);
}

function waitForNames(expectedNames, absentNames = []) {
  const pattern = new RegExp(`^(${[...expectedNames, ...absentNames].join('|')})$`);
  return waitFor(() =>
    expect(screen.getAllByText(pattern).map(({ props }) => props.children)).toEqual(expectedNames),
  );
}

describe('the customer list', () => {
  it('starts with the largest debt', async () => {
    const phone = createPhoneWithDebtor();
    phone.api.addRecord('customer', { name: 'Anvar', openingDebt: -5_000_000 });
    phone.api.addRecord('customer', { name: 'Zafar', openingDebt: 900_000 });

    await openCustomerList(phone);

    await waitForNames(['Zafar', 'Nurafshon', 'Anvar']);
  });

  it('orders Cyrillic names alphabetically, whatever their case', async () => {
    const phone = createPhone();
    for (const name of ['Яков', 'анвар', 'Ёқуб', 'Борис']) phone.api.addRecord('customer', { name });
    await openCustomerList(phone);

    await tap('Sort');
    await tap('By name');

    await waitForNames(['анвар', 'Борис', 'Ёқуб', 'Яков']);
  });

  it('puts the longest unpaid debt first on request', async () => {
    const phone = createPhoneWithDebtor();
    phone.api.addRecord('customer', { name: 'Zafar', openingDebt: 1000 });
    await openCustomerList(phone);

    await tap('Sort');
    await tap('Longest unpaid first');

    expect(await screen.findByText('Unpaid for 45 days')).toBeOnTheScreen();
    await waitForNames(['Zafar', 'Nurafshon']);
  });

  it.each([
    ['Debtors', 'Nurafshon'],
    ['Advances', 'Anvar'],
  ])('filters to %s', async (filterLabel, expectedName) => {
    const phone = createPhoneWithDebtor();
    phone.api.addRecord('customer', { name: 'Anvar', openingDebt: -1000 });
    phone.api.addRecord('customer', { name: 'Zafar' });
    await openCustomerList(phone);

    await tap(filterLabel);

    await waitForNames([expectedName], ['Anvar', 'Nurafshon', 'Zafar']);
  });

  it('finds Шерзод by шер', async () => {
    const phone = createPhoneWithDebtor();
    phone.api.addRecord('customer', { name: 'Шерзод' });
    await openCustomerList(phone);

    await fill('Search customers', 'шер');

    await waitForNames(['Шерзод'], ['Nurafshon']);
  });
});

describe('the customer detail', () => {
  it('splits the debt by age', async () => {
    await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

    await waitForFigure('Owes you', ['0–30 days', '400 000', '31–60', '300 000', 'Over 60', '0'].join(''));
  });

  it('includes the opening debt in the debt after each entry', async () => {
    await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

    expect(await screen.findByRole('button', { name: /8\st · Gravel/ })).toHaveTextContent(/1 000 000$/);
  });

  it('shows a negative debt after an entry as an advance', async () => {
    const phone = createPhone();
    const customerId = phone.api.addRecord('customer', { name: 'Anvar' }).id;
    const accountId = phone.api.addRecord('account').id;
    const payment = { kind: 'payment_in', division: 'quarry', date: '2026-04-09', amount: 300_000 };
    phone.api.addRecord('entry', { ...payment, customerId, accountId });

    await openCustomer(phone, 'Anvar');

    expect(await screen.findByText('advance 300 000')).toBeOnTheScreen();
  });

  it('shows a negative opening debt as an advance', async () => {
    const phone = createPhone();
    phone.api.addRecord('customer', { name: 'Anvar', openingDebt: -500_000 });

    await openCustomer(phone, 'Anvar');

    expect(await screen.findByText('Opening advance')).toBeOnTheScreen();
    expect(screen.queryByText('−500 000')).toBeNull();
  });

  it('lowers the debt by a recorded payment', async () => {
    await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

    await tap('Record payment');
    await fill('Amount', '250000');
    await tap('Save');

    await waitForFigure('Owes you', '450 000 UZS');
  });

  it.each([[['New sale']], [['Actions', 'Refund']]])(
    'chooses the customer in the form behind %j',
    async (labels) => {
      await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

      for (const label of labels) await tap(label);

      expect(await screen.findByLabelText(/^Customer, Nurafshon/)).toBeOnTheScreen();
    },
  );

  it('dials the number without its punctuation', async () => {
    const phone = createPhoneWithDebtor();
    await openCustomer(phone, 'Nurafshon');

    await tap(/^Call /);

    expect(phone.device.dialNumber).toHaveBeenCalledWith('+998001234567');
  });

  it('shares a reminder in the chosen language', async () => {
    const phone = createPhoneWithDebtor();
    await openCustomer(phone, 'Nurafshon');

    await tap('Remind');
    await tap('Русский');
    await tap('Send the reminder');

    expect(phone.device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/на 15\.04\.2026 задолженность составляет 700\s000\sсум/),
    );
  });

  it('shares a reminder again after a share that never reports its end', async () => {
    const phone = createPhoneWithDebtor();
    phone.device.shareText.mockReturnValueOnce(new Promise(() => {}));
    await openCustomer(phone, 'Nurafshon');
    await tap('Remind');
    await tap('Send the reminder');

    await tap('Send the reminder');

    expect(phone.device.shareText).toHaveBeenCalledTimes(2);
  });

  it('offers a foreman no statement', async () => {
    const phone = createPhoneWithDebtor();

    await openCustomer(phone, 'Nurafshon', phone.api.addStaff(FOREMAN_PERMISSIONS));

    await screen.findByLabelText('Record payment');
    expect(screen.queryByLabelText('Statement')).toBeNull();
  });

  it('keeps the whole debt, without its age, when Enterprise view is revoked', async () => {
    const phone = createPhoneWithDebtor();
    const member = phone.api.addStaff({ ...FOREMAN_PERMISSIONS, enterprise: { view: true } });
    await openCustomer(phone, 'Nurafshon', member);
    await screen.findByText('Last paid 6 days ago');

    phone.api.updateMember(member.uid, { permissions: FOREMAN_PERMISSIONS });
    await returnToForeground(phone);

    await screen.findByText('Other divisions');
    await waitForFigure('Owes you', /700 000 UZS$/);
  });
});

describe('the customer form', () => {
  it('warns of a name that exists in the other alphabet', async () => {
    await openCustomerList(createPhoneWithDebtor());
    await tap('New customer');

    await fill('Name', 'Нурафшон');

    expect(await screen.findByText(/^“Nurafshon” is already a customer/)).toBeOnTheScreen();
  });
});

describe('removing a customer', () => {
  it('deletes one without entries', async () => {
    const phone = createPhone();
    phone.api.addRecord('customer', { name: 'Anvar' });
    await openCustomer(phone, 'Anvar');

    await tap('Actions');
    await tap('Delete');
    await screen.findByText('Delete “Anvar”?');
    await tap('Delete');

    await waitFor(() => expect(listServerRecords(phone, 'customer')).toMatchObject([{ deleted: true }]));
  });

  it('shows no debt for one that another phone deletes', async () => {
    const phone = createPhone();
    const { id } = phone.api.addRecord('customer', { name: 'Anvar', openingDebt: 100_000 });
    await openCustomer(phone, 'Anvar');
    await waitForFigure('Owes you', '100 000');

    phone.api.deleteRecord('customer', id);
    await returnToForeground(phone);

    await screen.findByText('Deleted. It counts in no total.');
    expect(screen.queryByText('Owes you')).toBeNull();
  });

  it('offers no Delete for one with entries', async () => {
    await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

    await tap('Actions');

    expect(await screen.findByText(/so it cannot be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).toBeNull();
  });

  it('keeps a deactivated debtor in the list', async () => {
    await openCustomer(createPhoneWithDebtor(), 'Nurafshon');

    await tap('Actions');
    await tap('Deactivate');
    await tap('Back');

    expect(await screen.findByRole('button', { name: /Deactivated · / })).toHaveTextContent(/700 000/);
  });
});

describe('search', () => {
  async function searchFor(phone, query) {
    await startSignedIn(phone);
    await tap('Search');
    await fill('Name, truck or note', query);
  }

  it('finds customers, workers and products in either alphabet', async () => {
    const phone = createPhoneWithDebtor();
    phone.api.addRecord('customer', { name: 'Oʻktam aka' });
    phone.api.addRecord('worker', { name: 'Ўктам' });
    phone.api.addRecord('product', { name: 'Oktam sand' });

    await searchFor(phone, 'oktam');

    await waitForNames(['Oʻktam aka', 'Ўктам', 'Oktam sand'], ['Nurafshon', 'Gravel']);
  });

  it.each(['1234567', '123-45-67'])('finds a customer by %s, a part of the phone number', async (query) => {
    await searchFor(createPhoneWithDebtor(), query);

    await waitForNames(['Nurafshon']);
  });

  it('marks a deleted sale that is found by its reference', async () => {
    const phone = createPhoneWithDebtor();
    phone.api.deleteRecord('entry', SALE_ID);

    await searchFor(phone, '3eba-10c4');

    expect(await screen.findByRole('button', { name: /01 A 247 KB/ })).toHaveTextContent(/deleted/);
  });

  it('searches again on Retry after a failed read', async () => {
    const phone = createPhoneWithDebtor();
    phone.replicaStorage.failOnce(/INDEXED BY entries_with_search_text/);
    await searchFor(phone, '247');

    await tap('Retry');

    expect(await screen.findByText(/01 A 247 KB/)).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchFor(createPhoneWithDebtor(), '%');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });
});
