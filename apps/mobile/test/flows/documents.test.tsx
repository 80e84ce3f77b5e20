import { screen, waitFor } from '@testing-library/react-native';

import { createPhone, openFromMore, startSignedIn, tap, waitForFigure } from '../support/renderApp';

async function openWorker(permissions) {
  const phone = createPhone();
  phone.api.addWorkedMonth();
  await startSignedIn(phone, phone.api.addStaff(permissions));
  await openFromMore('Workers');
  await tap('W4');
  return phone;
}

async function openPayslip() {
  const phone = await openWorker({ enterprise: { export: true } });
  await tap('Payslip');
  await screen.findByText('Share PDF');
  return phone;
}

async function shareDocument({ device }) {
  await tap('Share PDF');
  await waitFor(() => expect(device.sharePdf).toHaveBeenCalledTimes(1));
  return device.sharePdf.mock.calls[0][0];
}

describe('a document screen', () => {
  it('writes the document in the chosen language and leaves the app in its own', async () => {
    const phone = await openPayslip();

    await tap('English');
    await tap('Русский');
    const { html } = await shareDocument(phone);

    expect(html).toContain('200\u00a0000\u00a0сум');
    expect(screen.getByText('Share PDF')).toBeOnTheScreen();
  });

  it('shares the chosen month', async () => {
    const phone = await openPayslip();

    await tap('Earlier');
    await screen.findByText('2 days × 150 000');
    const { fileName } = await shareDocument(phone);

    expect(fileName).toBe('Payslip_W4_2026-03.pdf');
  });

  it('says so when the phone cannot make the file', async () => {
    const phone = await openPayslip();
    phone.device.sharePdf.mockRejectedValue(new Error('printing failed'));

    await tap('Share PDF');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });
});

describe('the statement screen', () => {
  it('shows a negative opening debt as an advance', async () => {
    const phone = createPhone();
    phone.api.addRecord('customer', { name: 'Anvar', openingDebt: -500_000 });
    await startSignedIn(phone);
    await openFromMore('Customers');
    await tap('Anvar');

    await tap('Statement');

    await waitForFigure('Customer’s advance on 15.04.2026', 'Opening advance500 000');
  });
});

describe('access to documents', () => {
  it('offers no payslip without Enterprise export', async () => {
    await openWorker({ enterprise: { view: true } });

    await waitForFigure('Advance', '200 000');

    expect(screen.queryByText('Payslip')).toBeNull();
  });

  it('gives a delivery note to a member who may only view the sale', async () => {
    const phone = createPhone();
    const { api } = phone;
    const references = { productId: api.addRecord('product').id, accountId: api.addRecord('account').id };
    api.addRecord('entry', { kind: 'sale', division: 'crusher', qty: 10, price: 50_000, ...references });
    await startSignedIn(phone, api.addStaff({ crusher: { view: true } }));

    await tap('Walk-in buyer');
    await tap('Delivery note');
    const { html } = await shareDocument(phone);

    expect(html).toContain('500\u00a0000\u00a0UZS');
  });
});
