import { screen, waitFor } from '@testing-library/react-native';

import {
  createPhone,
  fill,
  findInput,
  openFromMore,
  setOnline,
  startSignedIn,
  tap,
} from '../support/renderApp';

function createPhoneWithProduct() {
  const phone = createPhone();
  phone.api.addRecord('product', { name: 'Powder', unit: 'bag', bagKg: 25, minPrice: 8000 });
  return phone;
}

async function openSettings(phone, rowTitle) {
  await startSignedIn(phone);
  await openFromMore('Settings');
  if (rowTitle) await tap(rowTitle);
}

describe('settings', () => {
  it('saves the business details', async () => {
    const phone = createPhone();
    await openSettings(phone, /^UZS · Tashkent/);

    await fill('Business name', 'Oqtosh');
    await tap('USD');
    await tap('Time zone, Tashkent');
    await tap('Almaty');
    await tap('Crusher');
    await tap('Save');

    await waitFor(() =>
      expect(phone.api.state.business).toMatchObject({
        name: 'Oqtosh',
        currency: 'USD',
        timeZone: 'Asia/Almaty',
        divisions: ['quarry', 'enterprise'],
      }),
    );
  });

  it('locks the currency after the first entry', async () => {
    const phone = createPhone();
    const accountId = phone.api.addRecord('account').id;
    phone.api.addRecord('entry', { kind: 'expense', division: 'quarry', accountId, amount: 1000 });

    await openSettings(phone, /^UZS · Tashkent/);

    expect(await findInput('Currency')).toBeDisabled();
  });

  it('saves a wage tariff', async () => {
    await openSettings(createPhone(), 'Wage tariffs');

    await fill('Per tonne', '5000');
    await tap('Save');

    expect(await screen.findByText('Per tonne: 5 000')).toBeOnTheScreen();
  });

  it('removes a wage tariff that is cleared', async () => {
    const phone = createPhone();
    phone.api.updateBusiness({ defaultRates: { tonne: 5_000 } });
    await openSettings(phone, 'Wage tariffs');

    await fill('Per tonne', '');
    await tap('Save');

    expect(await screen.findByText('Not set')).toBeOnTheScreen();
  });

  it('saves price limits while offline', async () => {
    const phone = createPhoneWithProduct();
    await openSettings(phone, 'Powder');
    await setOnline(phone, false);

    await fill('Maximum price', '12000');
    await tap('Save');

    expect(await screen.findByText('8 000 – 12 000 per bag')).toBeOnTheScreen();
  });

  it('refuses a maximum price below the minimum', async () => {
    await openSettings(createPhoneWithProduct(), 'Powder');

    await fill('Maximum price', '7000');
    await tap('Save');

    expect(await screen.findByText('Cannot be below the minimum price')).toBeOnTheScreen();
  });

  it.each([
    [null, 'Not connected'],
    ['-1001234567890', 'Connected'],
  ])('shows Telegram with chat id %s as "%s"', async (telegramChatId, expectedText) => {
    const phone = createPhone();
    phone.api.updateBusiness({ telegramChatId });

    await openSettings(phone);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
