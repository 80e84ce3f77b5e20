import { screen, waitFor } from '@testing-library/react-native';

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
  waitForFigure,
} from '../support/renderApp';
import { selectOption } from '../support/selectOption';

async function openWorkerList(arrangeServer = () => {}) {
  const phone = createPhone();
  arrangeServer(phone.api);
  await startSignedIn(phone);
  await openFromMore('Workers');
  return phone;
}

async function openWorkedMonthWorker(name) {
  const phone = await openWorkerList((api) => api.addWorkedMonth());
  await tap(name);
  return phone;
}

describe('the worker list', () => {
  it('totals unpaid wages and advances separately', async () => {
    await openWorkerList((api) => api.addWorkedMonth());

    expect(await screen.findByText('905 667')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /W4/ })).toHaveTextContent(/200 000Advance/);
  });

  it('flags only the monthly worker who has no days this month', async () => {
    await openWorkerList((api) => api.addWorkedMonth());

    expect(await screen.findByRole('button', { name: /No days/ })).toHaveTextContent(/W5/);
  });

  it('shows names only without Enterprise view', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    await startSignedIn(phone, phone.api.addStaff({ quarry: { view: true } }));

    await openFromMore('Workers');

    expect(await screen.findByText('W1')).toBeOnTheScreen();
    expect(screen.queryByText(/\d{3}|Unpaid/)).toBeNull();
  });
});

describe('the worker form', () => {
  async function openNewWorkerForm() {
    const phone = await openWorkerList((api) =>
      api.updateBusiness({ defaultRates: { daily: 150_000, tonne: 5_000 } }),
    );
    await tap('New worker');
    return phone;
  }

  it('saves the default tariff of the chosen basis', async () => {
    const phone = await openNewWorkerForm();

    await fill('Name', 'Farhod');
    await selectOption('Pay basis', 'Per tonne');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'worker')).toMatchObject([{ payBasis: 'tonne', rate: 5_000 }]),
    );
  });

  it('keeps a typed rate when the basis changes', async () => {
    await openNewWorkerForm();

    await fill('Rate', '7000');
    await selectOption('Pay basis', 'Per tonne');

    expect(await findInput('Rate')).toHaveDisplayValue('7 000');
  });

  it('counts opening unpaid wages as unpaid', async () => {
    await openNewWorkerForm();

    await fill('Name', 'Farhod');
    await fill('Opening unpaid wages', '900000');
    await tap('Save');
    await tap('Farhod');

    await waitForFigure('Unpaid', '900 000 UZS');
  });

  async function changeRateFromMarch(rate, dayLabel) {
    await tap('Rate');
    await tap('Change rate');
    await fill('Rate', rate);
    await tap(/^Rate applies from, /);
    await tap('Earlier');
    await tap(dayLabel);
    await tap('Save');
  }

  it('applies a new rate only from its date', async () => {
    await openWorkedMonthWorker('W4');

    await changeRateFromMarch('200000', '3 March');

    await waitForFigure('Advance', 'Total earned350 000');
  });

  it('moves the start of the current rate to an earlier date', async () => {
    await openWorkedMonthWorker('W1');

    await changeRateFromMarch('6000', '3 March');

    expect(await screen.findByText('From 03.03.2026')).toBeOnTheScreen();
  });

  it('keeps a rate that another phone set while the name was being edited', async () => {
    const phone = await openWorkerList((api) => api.addRecord('worker', { name: 'Farhod', rate: 100_000 }));
    await tap('Farhod');
    await tap('Actions');
    await tap('Edit');
    await fill('Name', 'Farhod Aliyev');
    phone.api.updateRecord('worker', listServerRecords(phone, 'worker')[0].id, { rate: 120_000 });
    await returnToForeground(phone);
    await screen.findAllByText(/120.000 a day/, { includeHiddenElements: true });

    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'worker')).toMatchObject([{ name: 'Farhod Aliyev', rate: 120_000 }]),
    );
  });

  it('refuses a rate that would change a closed period', async () => {
    const phone = await openWorkedMonthWorker('W4');
    phone.api.closePeriod('quarry_2026-03');
    await returnToForeground(phone);

    await changeRateFromMarch('200000', '3 March');

    expect(await screen.findByText(/closed month. Choose a later date, or reopen/)).toBeOnTheScreen();
  });
});

describe('the worker detail', () => {
  it.each([
    ['tonne', 'W1', '73.333 t × 5 000', '+366 667'],
    ['trip', 'W3', '3.667 trips × 30 000', '+110 000'],
    ['daily', 'W4', '2 days × 150 000', '+300 000'],
    ['monthly', 'W5', '1 of 31 days × 3 100 000', '+100 000'],
  ])('puts a month on the %s basis into words', async (_payBasis, name, calculation, amount) => {
    await openWorkedMonthWorker(name);

    await tap('Earlier');

    expect((await screen.findAllByText(calculation))[0]).toBeOnTheScreen();
    expect(screen.getAllByText(amount)[0]).toBeOnTheScreen();
  });

  it('lists each rate with its dates', async () => {
    await openWorkedMonthWorker('W1');

    await tap('Rate');

    expect(await screen.findByText('From 16.03.2026')).toBeOnTheScreen();
    expect(screen.getByText('Up to 15.03.2026')).toBeOnTheScreen();
  });

  it('drops every wage figure when the member loses Enterprise view', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    const accountant = phone.api.addStaff({ enterprise: { view: true } });
    await startSignedIn(phone, accountant);
    await openFromMore('Workers');
    await tap('W1');
    await waitForFigure('Unpaid', '396 067');

    phone.api.updateMember(accountant.uid, { permissions: { quarry: { view: true } } });
    await returnToForeground(phone);

    await waitFor(() => expect(screen.queryAllByText(/396 067|Unpaid/)).toEqual([]));
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});

describe('paying a wage', () => {
  it('settles the whole unpaid amount from its chip', async () => {
    await openWorkedMonthWorker('W1');

    await tap('Pay wage');
    await tap('All unpaid: 396 067');
    await tap('Save');

    await waitForFigure('Unpaid', 'Unpaid0 UZS');
  });

  it('lists a payment that the server rejects without counting it', async () => {
    const phone = await openWorkedMonthWorker('W3');
    await setOnline(phone, false);
    await tap('Pay wage');
    await tap('All unpaid: 110 000');
    await tap('Save');
    await waitForFigure('Unpaid', 'Unpaid0 UZS');

    phone.api.closePeriod('enterprise_2026-04');
    await setOnline(phone, true);

    expect(await screen.findByText('Not counted')).toBeOnTheScreen();
    await waitForFigure('Unpaid', 'Unpaid110 000 UZS');
  });

  it('says which part of the amount is an advance', async () => {
    await openWorkedMonthWorker('W3');

    await tap('Pay wage');
    await fill('Amount', '150000');

    expect(await screen.findByText(/^40 000 UZS of this is more than you owe/)).toBeOnTheScreen();
  });
});
