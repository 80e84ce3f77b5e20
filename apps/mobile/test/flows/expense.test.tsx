import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createI18n, LANGUAGE_OPTIONS } from '../../src/i18n/createI18n';
import {
  createPhone,
  fill,
  findInput,
  listServerRecords,
  openFromMore,
  openNewEntry,
  returnToForeground,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';

async function openExpenseForm(arrangeServer = () => {}) {
  const phone = createPhone();
  const account = phone.api.addRecord('account', { openingBalance: 1_000_000 });
  arrangeServer(phone.api, account);
  await startSignedIn(phone);
  await openNewEntry('Expense');
  return phone;
}

describe('the expense form', () => {
  it('lowers the cash balance', async () => {
    await openExpenseForm();

    await fill('Amount', '200000');
    await tap('Save');

    await waitForFigure('Cash and bank', '800 000 UZS');
  });

  it('reads a decimal comma', async () => {
    const phone = await openExpenseForm();

    await fill('Amount', '1250,5');
    await tap('Save');

    await waitFor(() => expect(listServerRecords(phone, 'entry')).toMatchObject([{ amount: 1250.5 }]));
  });

  it.each(LANGUAGE_OPTIONS)('regroups the digits after a backspace in $value', async (language) => {
    const { t } = createI18n(language.value);
    const label = t('terms.fields.amount');
    await startSignedIn(createPhone());
    await openFromMore(language.label);
    for (const key of ['home.tab', 'home.newEntry', 'terms.kinds.expense']) await tap(t(key));
    await fill(label, '1234567');

    await fill(label, (await findInput(label)).props.value.slice(0, -1));

    expect(await findInput(label)).toHaveDisplayValue('123 456');
  });

  it('explains an amount with three decimals instead of guessing', async () => {
    await openExpenseForm();

    await fill('Amount', '1,250');
    await tap('Save');

    expect(await screen.findByText(/At most 2 digits after the comma/)).toBeOnTheScreen();
  });

  it('makes one entry from a double tap on Save', async () => {
    const phone = await openExpenseForm();
    await setOnline(phone, false);
    await fill('Amount', '200000');
    const saveButton = screen.getByLabelText('Save');

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await waitForFigure('Cash and bank', '800 000 UZS');
    expect(screen.getByText('Offline · 1 entry waiting to be sent')).toBeOnTheScreen();
  });

  it('confirms a save with a toast and a haptic', async () => {
    const phone = await openExpenseForm();

    await fill('Amount', '200000');
    await tap('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
    expect(phone.device.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('names the date in the toast of a back-dated expense', async () => {
    await openExpenseForm();

    await fill('Amount', '200000');
    await tap('Date');
    await tap('Yesterday');
    await tap('Save');

    expect(await screen.findByText('Saved for 14 April')).toBeOnTheScreen();
  });

  it('warns about an amount above the account’s balance', async () => {
    await openExpenseForm();

    await fill('Amount', '1200000');

    expect(await screen.findByText(/This leaves −200 000 UZS in “Cash”/)).toBeOnTheScreen();
  });

  it('offers the remaining division when the chosen one is revoked', async () => {
    const phone = createPhone();
    phone.api.addRecord('account');
    const cashier = phone.api.addStaff({ quarry: { create: true }, crusher: { create: true } });
    await startSignedIn(phone, cashier);
    await openNewEntry('Expense');
    await fill('Amount', '200000');

    phone.api.updateMember(cashier.uid, {
      permissions: { quarry: { view: true }, crusher: { create: true } },
    });
    await returnToForeground(phone);
    await waitFor(() => expect(screen.queryByRole('radio', { name: 'Quarry' })).toBeNull());

    expect(screen.getByRole('radio', { name: 'Crusher' })).toBeOnTheScreen();
  });

  it('keeps the input and says so when the phone cannot store it', async () => {
    const phone = await openExpenseForm();
    phone.storage.failOnce(/^setItem queue/);

    await fill('Amount', '200000');
    await tap('Save');

    expect(await screen.findByText(/storage failed/)).toBeOnTheScreen();
    expect(await findInput('Amount')).toHaveDisplayValue('200 000');
  });

  it('asks before changed input is left', async () => {
    await openExpenseForm();
    await fill('Amount', '200000');

    await tap('Back');
    await tap('Keep editing');

    expect(await findInput('Amount')).toHaveDisplayValue('200 000');
  });

  it('starts with the account and division of the last expense', async () => {
    await openExpenseForm((api) => {
      const bank = api.addRecord('account', { name: 'Ipoteka', type: 'bank' });
      api.addRecord('entry', { kind: 'expense', division: 'crusher', accountId: bank.id, amount: 1 });
    });

    expect(await screen.findByRole('radio', { name: 'Ipoteka' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Crusher' })).toBeChecked();
  });

  it('refuses a date in a closed period before anything is queued', async () => {
    const phone = await openExpenseForm((api) => api.closePeriod('quarry_2026-03'));
    await fill('Amount', '200000');
    await tap('Date');
    await tap('Earlier');
    await tap('31 March');

    await tap('Save');

    expect(await screen.findByText('This would change a closed period')).toBeOnTheScreen();
    expect([...phone.storage.items.keys()].filter((key) => key.startsWith('queue:'))).toEqual([]);
  });

  it('is dated the new day after the app stayed open overnight', async () => {
    const phone = createPhone();
    phone.clock.setTime('2026-03-31T15:00:00Z');
    await startSignedIn(phone);

    phone.clock.setTime('2026-03-31T19:30:00Z');
    await returnToForeground(phone);
    await screen.findByText(/^Wed, 1 April/);
    await openNewEntry('Expense');

    expect(await screen.findByText('Quarry · today, 1 April')).toBeOnTheScreen();
  });
});
