import { screen } from '@testing-library/react-native';

import { fill, findInput, startSignedIn, tap } from '../support/renderApp';
import { createStockedPhone, waitForServerEntries } from '../support/workFlows';

/**
 * Performs `steps` from Home and returns the number of taps. A step is a control's name, or a field and its
 * text. Focusing a field is a tap unless the form focuses it.
 */
async function countTaps(phone, steps) {
  await startSignedIn(phone);
  await screen.findByText('Customers owe');
  let tapCount = 0;
  for (const step of steps) {
    if (typeof step === 'string') {
      await tap(step);
      tapCount += 1;
    } else {
      if (!(await findInput(step.field)).props.autoFocus) tapCount += 1;
      await fill(step.field, step.text);
    }
  }
  return tapCount;
}

describe('from Home', () => {
  it('an expense takes at most 4 taps', async () => {
    const { phone } = createStockedPhone();

    const tapCount = await countTaps(phone, [
      'New entry',
      'Expense',
      { field: 'Amount', text: '200000' },
      'Fuel',
      'Save',
    ]);

    await waitForServerEntries(phone, 'expense', [{ amount: 200_000, expenseCategory: 'fuel' }]);
    expect(tapCount).toBeLessThanOrEqual(4);
  });

  it('a payment takes at most 4 taps', async () => {
    const { phone, customer } = createStockedPhone();

    const tapCount = await countTaps(phone, [
      'New entry',
      'Payment',
      { field: 'Amount', text: '300000' },
      'Nurafshon Beton',
      'Save',
    ]);

    await waitForServerEntries(phone, 'payment_in', [{ amount: 300_000, customerId: customer.id }]);
    expect(tapCount).toBeLessThanOrEqual(4);
  });

  it('a repeated sale takes at most 3 taps', async () => {
    const { phone, addSale } = createStockedPhone();
    addSale({ date: '2026-04-14' });

    const tapCount = await countTaps(phone, ['New entry', 'Nurafshon Beton', 'Save sale']);

    await waitForServerEntries(phone, 'sale', [
      { date: '2026-04-14' },
      { date: '2026-04-15', amount: 500_000 },
    ]);
    expect(tapCount).toBeLessThanOrEqual(3);
  });

  it("a customer's first sale takes at most 8 taps", async () => {
    const { phone, customer } = createStockedPhone();

    const tapCount = await countTaps(phone, [
      'New entry',
      'Sale',
      'Nurafshon Beton',
      'Gravel',
      { field: 'Quantity', text: '24' },
      { field: 'Price', text: '55000' },
      'Akmal',
      'Save sale',
    ]);

    await waitForServerEntries(phone, 'sale', [{ amount: 1_320_000, customerId: customer.id, trips: 1 }]);
    expect(tapCount).toBeLessThanOrEqual(8);
  });
});
