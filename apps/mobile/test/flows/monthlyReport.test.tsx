import { screen, within } from '@testing-library/react-native';

import { createPhone, returnToForeground, setOnline, tap, waitForFigure } from '../support/renderApp';
import { openMonthlyReport } from '../support/reportNavigation';

/** Returns the visible texts of each button, joined by plain spaces. */
function listButtonTexts() {
  return screen.getAllByRole('button').map((button) =>
    within(button)
      .queryAllByText(/./)
      .map(({ props }) => props.children)
      .join(' ')
      .replaceAll('\u00a0', ' '),
  );
}

async function chooseMarch() {
  await tap('Choose a month');
  await tap('March 2026');
  await screen.findByText('By division');
}

async function openWorkedMonth(arrangeServer = () => {}) {
  const phone = createPhone();
  phone.api.addWorkedMonth();
  arrangeServer(phone.api);
  await openMonthlyReport(phone);
  await chooseMarch();
}

describe('the monthly report', () => {
  it('shows the worked month without a connection', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    await openMonthlyReport(phone);
    await setOnline(phone, false);

    await chooseMarch();

    await waitForFigure('Profit', '952 073 UZS');
    expect(listButtonTexts()).toEqual(
      expect.arrayContaining([
        'Income 3 555 000',
        'Expenses 1 397 260',
        'Wages 1 205 667',
        'Quarry −681 667 Extracted 180 t of 1 555 000',
        'Crusher +1 931 000 19.8 t · 800 bags of 2 000 000',
        'Enterprise −297 260 General income and costs',
        'Opening balance 25 000 000',
        'Money in +13 550 000',
        'Money out −4 897 260',
        'Closing balance 33 652 740',
        'Microcalcite 2 000 000 5 t',
        'Gravel 1 555 000 31.1 t',
        'Other 1 200 000',
        'Interest 197 260',
      ]),
    );
  });

  it('reads a month of the chart out with its whole amounts', async () => {
    await openWorkedMonth();

    expect(screen.getByLabelText('March 2026: income 3 555 000 UZS, costs 2 602 927 UZS')).toBeOnTheScreen();
  });

  it('opens an earlier month from the chart', async () => {
    await openWorkedMonth();

    await tap(/^February 2026: income/);

    expect(await screen.findByText('February 2026 · open')).toBeOnTheScreen();
  });

  it('says that the month is partly closed while a division is open', async () => {
    await openWorkedMonth((api) => api.closePeriod('quarry_2026-03'));

    expect(await screen.findByText('March 2026 · partly closed')).toBeOnTheScreen();
  });

  it('explains an empty month', async () => {
    await openMonthlyReport(createPhone());

    expect(screen.getByText('Nothing in this month')).toBeOnTheScreen();
  });

  it('offers Retry when the replica cannot be read', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    await openMonthlyReport(phone);
    phone.replicaStorage.failOnce(/FROM monthly_totals/);
    await tap(/^March 2026: income/);

    await tap('Retry');

    await waitForFigure('Profit', '952 073');
  });

  it('has no export or Telegram button without the export grant', async () => {
    const phone = createPhone();

    await openMonthlyReport(phone, phone.api.addStaff({ enterprise: { view: true } }));

    expect(screen.queryByText(/Export CSV|Send to Telegram/)).toBeNull();
  });
});

describe('a figure of the report', () => {
  it('opens the entries that add up to it', async () => {
    await openWorkedMonth();

    await tap('Gravel');

    await waitForFigure('Total', '1 555 000');
    expect(await screen.findByText('805 000')).toBeOnTheScreen();
    expect(screen.getByText('+750 000')).toBeOnTheScreen();
    expect(screen.queryByText('2 000 000')).toBeNull();
  });

  it('leaves transfers out of the money that went out', async () => {
    await openWorkedMonth();

    await tap('Money out');

    expect(await screen.findByText('−2 000 000')).toBeOnTheScreen();
    expect(screen.queryByText('Transfer')).toBeNull();
  });

  it('opens a division with its own income, expenses and wages', async () => {
    await openWorkedMonth();

    await tap('Quarry');

    await waitForFigure('Loss', '−681 667 UZSIncome1 555 000Expenses1 200 000Wages1 036 667');
  });

  it('opens the workers who earned the wages of a division', async () => {
    await openWorkedMonth();
    await tap('Crusher');

    await tap('69 000');

    await waitForFigure('Total', '69 000');
    expect(listButtonTexts().filter((text) => text.startsWith('W'))).toEqual(['W2 39 600', 'W1 29 400']);
  });

  it('shows extraction in cubic metres as the tonnes that were counted', async () => {
    await openWorkedMonth();
    await tap('Quarry');

    await tap('Extraction');

    await waitForFigure('Total', '180 t');
    expect(await screen.findByText('80 t')).toBeOnTheScreen();
  });

  it('names only the product in the rows of a month’s extraction', async () => {
    await openWorkedMonth();
    await tap('Quarry');

    await tap('Extraction');

    expect(await screen.findByRole('button', { name: /80.t/ })).toHaveTextContent(/^\W*Sand/);
  });

  it('opens the accounts of the closing balance', async () => {
    await openWorkedMonth();

    await tap('Closing balance');

    await waitForFigure('Total', '33 652 740');
    expect(listButtonTexts()).toEqual(expect.arrayContaining(['Bank 27 302 740', 'Cash 6 350 000']));
  });

  it.each([
    ['Opening balance', 'Up to 28.02.2026'],
    ['Closing balance', 'Up to 31.03.2026'],
  ])('opens the cash book behind the "%s" at its date', async (figureLabel, expectedFilter) => {
    await openWorkedMonth();
    await tap(figureLabel);

    await tap('Cash');

    expect(await screen.findByText(expectedFilter)).toBeOnTheScreen();
  });

  it('is withdrawn when the member loses Enterprise view', async () => {
    const phone = createPhone();
    phone.api.addWorkedMonth();
    const member = phone.api.addStaff({ enterprise: { view: true }, quarry: { view: true } });
    await openMonthlyReport(phone, member);
    await chooseMarch();
    await tap('3 555 000');
    await waitForFigure('Total', '3 555 000');

    phone.api.updateMember(member.uid, { permissions: { quarry: { view: true } } });
    await returnToForeground(phone);

    expect(await screen.findByText('No access to finances')).toBeOnTheScreen();
    expect(screen.queryByText('Total')).toBeNull();
  });
});
