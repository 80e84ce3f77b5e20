import { screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  fill,
  listServerRecords,
  openFromMore,
  setOnline,
  startSignedIn,
  tap,
  waitForFigure,
} from '../support/renderApp';
import { waitForInputValue } from '../support/workFlows';

const FOREMAN_PERMISSIONS = { quarry: { create: true, edit: true } };

/** Powder gains 10 t in the crusher on 1 April and loses 1 t in the quarry on 10 April. Today is 15 April. */
function createPhoneWithStock() {
  const phone = createPhone();
  const { addRecord } = phone.api;
  const product = addRecord('product', { name: 'Powder', unit: 'bag', bagKg: 25, minPrice: 8000 });
  const adjustment = { kind: 'adjustment', productId: product.id };
  addRecord('entry', { ...adjustment, division: 'crusher', date: '2026-04-01', qty: 400, reason: 'Opening' });
  addRecord('entry', { ...adjustment, division: 'quarry', date: '2026-04-10', qty: -40, reason: 'Rain' });
  return phone;
}

async function openProductList(phone, member) {
  await startSignedIn(phone, member);
  await openFromMore('Products and stock');
}

async function openPowder(permissions) {
  const phone = createPhoneWithStock();
  await openProductList(phone, permissions && phone.api.addStaff(permissions));
  await tap('Powder');
  return phone;
}

async function saveCount(bagCount, dateLabel) {
  await tap('Count');
  await fill('Counted stock', bagCount);
  await tap('Stocktake');
  if (dateLabel) {
    await tap('Date');
    await tap(dateLabel);
  }
  await tap('Save');
}

describe('products', () => {
  it('lists bagged stock in tonnes and in bags', async () => {
    await openProductList(createPhoneWithStock());

    expect(await screen.findByRole('button', { name: /Powder/ })).toHaveTextContent(/9 t360 bags$/);
  });

  it('saves the opening stock as an adjustment together with the product', async () => {
    const phone = createPhone();
    await openProductList(phone);
    await tap('New product');

    await fill('Name', 'Gravel');
    await fill('Opening stock', '120,5');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'entry')).toMatchObject([
        { kind: 'adjustment', qty: 120.5, reason: 'Opening stock' },
      ]),
    );
  });

  it('drops a typed opening stock when the product becomes a service', async () => {
    const phone = createPhone();
    await openProductList(phone);
    await tap('New product');
    await fill('Name', 'Haulage');
    await fill('Opening stock', '5');

    await tap('Service');
    await tap('Save');

    await waitFor(() => expect(listServerRecords(phone, 'product')).toMatchObject([{ tracksStock: false }]));
    expect(listServerRecords(phone, 'entry')).toEqual([]);
  });

  it('locks the unit and the service option once entries use the product', async () => {
    await openPowder();

    await tap('Actions');
    await tap('Edit');

    expect(await screen.findByText(/^Entries use this product/)).toBeOnTheScreen();
    expect(screen.queryByText('Service')).toBeNull();
  });

  it('keeps the price limits when staff edit a product', async () => {
    const phone = await openPowder(FOREMAN_PERMISSIONS);
    await tap('Actions');
    await tap('Edit');

    await fill('Name', 'Powder 100');
    expect(screen.queryByLabelText('Minimum price')).toBeNull();
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'product')).toMatchObject([{ name: 'Powder 100', minPrice: 8000 }]),
    );
  });

  it('shows the stock after each movement', async () => {
    await openPowder();

    expect(await screen.findByRole('button', { name: /Rain/ })).toHaveTextContent(/−1 t9 t$/);
  });

  it('shows a foreman one row for the other divisions instead of running figures', async () => {
    await openPowder(FOREMAN_PERMISSIONS);

    await screen.findByText('Other divisions');
    expect(screen.getByText('+10 t')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Rain/ })).toHaveTextContent(/−1 t$/);
  });
});

describe('the adjustment form', () => {
  async function startWriteOff(bagCount) {
    await tap('Adjust stock');
    await tap('Write off');
    await fill('Quantity', bagCount);
  }

  it('shows the stock after a write-off while it is typed', async () => {
    await openPowder();

    await startWriteOff('20');

    await waitForFigure('Stock after', '8.5 t');
  });

  it('shows the stock in the unit of the quantity', async () => {
    await openPowder();

    await tap('Adjust stock');

    expect(await screen.findByText('In stock 360 bags')).toBeOnTheScreen();
  });

  it('clears a suggested reason that does not suit the new action', async () => {
    await openPowder();
    await startWriteOff('20');
    await tap('Spoiled or lost');

    await tap('Add');

    await waitForInputValue('Reason', '');
  });

  it('keeps a typed reason when the action changes', async () => {
    await openPowder();
    await startWriteOff('20');
    await fill('Reason', 'Scale error');

    await tap('Add');

    await waitForInputValue('Reason', 'Scale error');
  });

  it('requires a reason', async () => {
    await openPowder();
    await startWriteOff('20');

    await tap('Save');

    expect(await screen.findByText('This is required')).toBeOnTheScreen();
  });

  it('brings the stock to a count', async () => {
    await openPowder();
    await tap('Adjust stock');

    await saveCount('350');

    await waitForFigure('In stock', '350 bags');
  });

  it('compares a back-dated count with the stock of its date', async () => {
    await openPowder();
    await tap('Adjust stock');

    await saveCount('390', '5 April');

    await waitForFigure('In stock', '350 bags');
  });

  it('compares the count of a foreman with the whole stock', async () => {
    await openPowder(FOREMAN_PERMISSIONS);
    await tap('Adjust stock');

    await saveCount('350');

    await waitForFigure('In stock', '350 bags');
  });

  it('refuses a back-dated count from a foreman', async () => {
    await openPowder(FOREMAN_PERMISSIONS);
    await tap('Adjust stock');

    await saveCount('390', '5 April');

    expect(await screen.findByText(/so date the count today/)).toBeOnTheScreen();
  });

  it('explains a count that matches the books', async () => {
    await openPowder();
    await tap('Adjust stock');

    await saveCount('360');

    expect(await screen.findByText(/nothing to adjust/)).toBeOnTheScreen();
  });

  it('keeps the sign of an edited write-off', async () => {
    await openPowder();
    await tap(/Rain/);
    await tap('Edit');

    await fill('Quantity', '44');
    await tap('Save');

    await waitForFigure('Quantity', '−44 bags');
  });

  it('leaves the edited entry out of the stock that a count is compared with', async () => {
    await openPowder();
    await tap(/Rain/);
    await tap('Edit');

    await saveCount('370');

    await waitForFigure('Quantity', '−30 bags');
  });

  it('fixes an adjustment that a closed period rejected', async () => {
    const phone = await openPowder();
    await setOnline(phone, false);
    await startWriteOff('20');
    await tap('Own use');
    await tap('Date');
    await tap('Earlier');
    await tap('31 March');
    await tap('Save');
    await screen.findByText('pending');
    phone.api.closePeriod('quarry_2026-03');
    await setOnline(phone, true);

    await tap('rejected');
    await tap('Fix');
    await tap('Date');
    await tap('Later');
    await tap('2 April');
    await tap('Save');

    await waitFor(() =>
      expect(listServerRecords(phone, 'entry').at(-1)).toMatchObject({ date: '2026-04-02', qty: -20 }),
    );
  });
});
