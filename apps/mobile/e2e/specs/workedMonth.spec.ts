import { generateCredentials } from '../support/apiSession';
import { expect, test } from '../support/fixtures';
import { findPastMonth } from '../support/pastMonth';

// The monthly wage and the loan's interest depend on the month's 31 days.
const month = findPastMonth(31);

async function fillFields(phone, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) await phone.fill(label, text);
}

async function chooseOptions(phone, names) {
  for (const name of names) await phone.getByRole('radio', name).click();
}

async function chooseFromSheet(phone, buttonName, optionName) {
  await phone.tap(buttonName);
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.tap(optionName);
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

async function submitForm(phone, submitLabel = /^Save/) {
  await phone.getByRole('button', submitLabel).click();
  await expect(phone.getByRole('button', submitLabel)).toBeHidden();
}

async function saveRecord(phone, { options = [], selections = {}, texts }) {
  await chooseOptions(phone, options);
  for (const [label, option] of Object.entries(selections)) await phone.select(label, option);
  await fillFields(phone, texts);
  await submitForm(phone);
}

async function saveEntry(phone, { day, options = [], unit, texts = {}, workers = [] }) {
  await month.chooseDay(phone, day);
  await chooseOptions(phone, options);
  if (unit) await phone.select('Unit', unit);
  await fillFields(phone, texts);
  for (const name of workers) await phone.getByRole('checkbox', new RegExp(`^${name}`)).click();
  await submitForm(phone);
}

async function recordEntries(phone, tab, entries) {
  await phone.openTab(tab);
  for (const entry of entries) {
    await phone.openNewEntry(entry.kind);
    await saveEntry(phone, entry);
  }
}

async function waitUntilSent(phone) {
  await phone.openFromMore('Unsent entries');
  await expect(phone.getByText('Everything is sent')).toBeVisible();
  await phone.goBack();
}

/** A phone syncs whenever it regains its connection. */
async function syncPhone(phone) {
  await phone.setAirplaneMode(true);
  await Promise.all([phone.page.waitForResponse(/\/sync\?/), phone.setAirplaneMode(false)]);
  await waitUntilSent(phone);
}

/** Expects each row or card, found by one whole line of its text, to have the given lines too. */
async function expectRows(phone, linesByTitle) {
  for (const [title, lines] of Object.entries(linesByTitle)) {
    const row = phone.getByRole('button').filter({ has: phone.page.getByText(title, { exact: true }) });
    for (const line of lines) await expect(row.getByText(line, { exact: true })).toBeVisible();
  }
}

async function setUpBusiness(phone, credentials) {
  await phone.submitCredentials(credentials);
  await phone.fill('Business name', 'Oqtosh Karyer');
  await submitForm(phone, 'Continue');
}

async function addRecords(phone, listTitle, buttonLabel, records) {
  await phone.openFromMore(listTitle);
  for (const record of records) {
    await phone.tap(buttonLabel);
    await saveRecord(phone, record);
  }
  await phone.goBack();
}

async function addMasterRecords(phone) {
  await addRecords(phone, 'Cash and bank accounts', 'New account', [
    { texts: { Name: 'Safe', 'Opening balance': '5000000' } },
    { options: ['Bank'], texts: { Name: 'Ipoteka', 'Opening balance': '20000000' } },
  ]);
  await addRecords(phone, 'Customers', 'New customer', [
    { texts: { Name: 'Customer A', 'Opening debt': '1000000' } },
    { texts: { Name: 'Customer B' } },
  ]);
  await addRecords(phone, 'Products and stock', 'New product', [
    { texts: { Name: 'Gravel', Density: '1,5', 'Minimum price': '45000', 'Maximum price': '60000' } },
    { selections: { Unit: 'Cubic metres' }, texts: { Name: 'Sand', Density: '1.6' } },
    {
      selections: { Unit: 'Bags' },
      texts: { Name: 'Microcalcite', 'Bag weight': '25', 'Minimum price': '8000', 'Maximum price': '12000' },
    },
  ]);
  await addRecords(phone, 'Workers', 'New worker', [
    { selections: { 'Pay basis': 'Per tonne' }, texts: { Name: 'W1', Rate: '5000' } },
    { selections: { 'Pay basis': 'Per tonne' }, texts: { Name: 'W2', Rate: '4000' } },
    { selections: { 'Pay basis': 'Per trip' }, texts: { Name: 'W3', Rate: '30000' } },
    { selections: { 'Pay basis': 'Daily' }, texts: { Name: 'W4', Rate: '150000' } },
    { selections: { 'Pay basis': 'Monthly' }, texts: { Name: 'W5', Rate: '3100000' } },
  ]);
  await waitUntilSent(phone);
}

/** Returns the new member's credentials. */
async function addStaffMember(phone, name, preset) {
  const { login, password } = generateCredentials();
  await phone.openFromMore('Staff');
  await phone.tap('New staff member');
  await fillFields(phone, { Name: name, Login: login, 'Temporary password': password });
  await chooseOptions(phone, [preset]);
  await submitForm(phone, 'Create account');
  await phone.goBack();
  return { login, password };
}

function recordQuarryEntries(phone) {
  return recordEntries(phone, 'Quarry', [
    {
      kind: 'extraction',
      day: 2,
      options: ['Gravel'],
      texts: { Quantity: '100', Trips: '5' },
      workers: ['W1', 'W3', 'W4'],
    },
    { kind: 'extraction', day: 3, options: ['Sand'], texts: { Quantity: '50' }, workers: ['W1', 'W2'] },
    { kind: 'blasting', day: 3, workers: ['W4', 'W5'] },
    {
      kind: 'sale',
      day: 5,
      options: ['Customer A', 'Gravel'],
      texts: { Quantity: '16,1', Price: '50000' },
      workers: ['W3'],
    },
    {
      kind: 'sale',
      day: 6,
      options: ['Gravel', 'Paid now', 'Safe'],
      unit: 'Cubic metres',
      texts: { Quantity: '10', Price: '75000' },
      workers: ['W3'],
    },
  ]);
}

function recordQuarryMoney(phone) {
  return recordEntries(phone, 'Home', [
    { kind: 'expense', day: 12, options: ['Fuel'], texts: { Amount: '1200000' } },
    { kind: 'expense', day: 25, options: ['Repairs'], texts: { Amount: '999000' } },
    { kind: 'payment_in', day: 31, options: ['Customer A'], texts: { Amount: '300000' } },
  ]);
}

async function writeOffSand(phone) {
  await phone.openFromMore('Products and stock');
  await phone.tap('Sand');
  await phone.tap('Adjust stock');
  await saveEntry(phone, {
    day: 21,
    options: ['Write off'],
    texts: { Quantity: '2,5', Reason: 'Washed away' },
  });
  await phone.goBack();
  await phone.goBack();
}

function recordCrusherEntries(phone) {
  return recordEntries(phone, 'Home', [
    {
      kind: 'sale',
      day: 10,
      options: ['Crusher', 'Customer B', 'Microcalcite'],
      unit: 'Tonnes',
      texts: { Quantity: '5', Price: '400000' },
    },
    {
      kind: 'payment_in',
      day: 11,
      options: ['Crusher', 'Customer B', 'Ipoteka'],
      texts: { Amount: '2500000' },
    },
    {
      kind: 'production',
      day: 16,
      options: ['Microcalcite'],
      texts: { Bags: '400', Tonnes: '9,8' },
      workers: ['W1', 'W2'],
    },
  ]);
}

async function recordProductionFromGravel(phone) {
  await phone.openTab('Crusher');
  await phone.openNewEntry('production');
  await chooseOptions(phone, ['Microcalcite']);
  await phone.tap('Add the stone used');
  await chooseFromSheet(phone, 'Stone used: show all', 'Gravel');
  await saveEntry(phone, {
    day: 2,
    texts: { Bags: '400', 'Quantity of stone': '12' },
    workers: ['W2', 'W4'],
  });
}

async function deleteRepairsExpense(phone) {
  await phone.openFromMore('All entries');
  await month.chooseMonth(phone);
  await phone.tap('Repairs');
  await phone.tap('Delete');
  await expect(phone.getByText('Delete this entry?')).toBeVisible();
  await phone.tap('Delete');
  await expect(phone.getByRole('heading', 'All entries')).toBeVisible();
  await phone.goBack();
}

async function recordLoanAndPayment(phone) {
  await phone.openTab('Enterprise');
  await phone.tap('Loans');
  await phone.tap('New loan');
  await month.chooseDay(phone, 1, 'Start date');
  await phone.tap('Received into an account');
  await saveRecord(phone, { texts: { Lender: 'Vodiy', 'Loan amount': '10000000', 'Annual rate': '24' } });

  await phone.tap('Vodiy');
  await phone.tap('Record payment');
  await saveEntry(phone, {
    day: 31,
    options: ['Ipoteka'],
    texts: { Principal: '2000000', Interest: '197260' },
  });
  await phone.goBack();
  await phone.goBack();
}

async function recordEnterpriseMoney(phone) {
  await phone.openTab('Enterprise');
  await phone.openNewEntry('wage_paid');
  await chooseFromSheet(phone, 'Choose a worker', 'W4');
  await saveEntry(phone, { day: 8, options: ['Safe'], texts: { Amount: '500000' } });

  await phone.openNewEntry('transfer');
  await phone.tap('Swap the accounts');
  await saveEntry(phone, { day: 20, texts: { Amount: '3000000' } });

  await phone.openNewEntry('owner_withdrawal');
  await saveEntry(phone, { day: 31, options: ['Safe'], texts: { Amount: '1000000' } });
}

async function recordAttendanceAndRateChange(phone) {
  await phone.openFromMore('Workers');
  await phone.tap('Mark attendance');
  await month.chooseDay(phone, 17, 'Last day');
  await phone.tap('W5');
  await submitForm(phone);

  await phone.tap('W1');
  await chooseFromSheet(phone, 'Actions', 'Edit');
  await month.chooseDay(phone, 16, 'Rate applies from');
  await saveRecord(phone, { texts: { Rate: '6000' } });
  await phone.goBack();
  await phone.goBack();
}

async function expectDebtsAndStock(phone) {
  await phone.openTab('Home');
  await expectRows(phone, { 'Customers owe': ['1 505 000', 'Advances 500 000'] });
  await phone.tap('Customers owe');
  await expectRows(phone, { 'Customer A': ['1 505 000'], 'Customer B': ['500 000', 'Advance'] });
  await phone.goBack();

  await phone.openFromMore('Products and stock');
  await expectRows(phone, { Gravel: ['56.9 t'], Sand: ['47.5 m³'], Microcalcite: ['14.8 t', '592 bags'] });
  await phone.goBack();
}

async function expectBalances(phone) {
  await phone.openTab('Home');
  await expectRows(phone, { 'Unpaid wages': ['905 667', 'Advances 200 000'] });
  await phone.openTab('Enterprise');
  await expectRows(phone, { 'Cash desk': ['6 350 000'], Bank: ['27 302 740'], Loans: ['8 000 000'] });
}

async function expectMonthlyReport(phone) {
  await phone.openTab('Enterprise');
  await phone.tap('Monthly report');
  await month.chooseMonth(phone);
  await expect(phone.getFigure('Profit')).toContainText('Profit952 073');
  await expectRows(phone, {
    'Opening balance': ['25 000 000'],
    'Money in': ['+13 550 000'],
    'Money out': ['−4 897 260'],
    'Closing balance': ['33 652 740'],
  });

  const expectedDetails = {
    Wages: { W1: ['396 067'], W2: ['199 600'], W3: ['110 000'], W4: ['300 000'], W5: ['200 000'] },
    Quarry: { Income: ['1 555 000'], Expenses: ['1 200 000'], Wages: ['1 036 667'], Extraction: ['180 t'] },
    Crusher: { Income: ['2 000 000'], Expenses: ['0'], Wages: ['69 000'], Production: ['19.8 t'] },
    Enterprise: { Income: ['0'], Expenses: ['197 260'], Wages: ['100 000'] },
  };
  for (const [title, expectedRows] of Object.entries(expectedDetails)) {
    await phone.tap(title);
    await expectRows(phone, expectedRows);
    await phone.goBack();
  }
  await phone.goBack();
}

async function closeMonth(phone) {
  await phone.openFromMore('Close period');
  await month.chooseMonth(phone);
  for (const division of ['Quarry', 'Crusher', 'Enterprise']) {
    await expect(phone.getByText(`Check the data to close ${division}.`)).toBeVisible();
    await phone.tap('Check data');
    await expect(phone.getByText('Checked')).toBeVisible();
    await phone.tap('Close');
  }
  await expect(phone.getByText('Closed')).toHaveCount(3);
  await phone.goBack();
}

async function expectLockedQuarryEntry(phone) {
  await phone.openTab('Quarry');
  await month.chooseMonth(phone);
  await phone.tap('Extraction · Gravel');
  await expect(phone.getFigure('Quantity')).toContainText('100 t');
  await expect(phone.getByText(`Quarry, ${month.name} is closed`)).toBeVisible();
  await expect(phone.getByRole('button', 'Edit')).toBeHidden();
}

test('a month entered on three phones has the expected figures and can be closed', async ({
  newOwner,
  openPhone,
}) => {
  test.slow();
  const [owner, foreman, accountant] = await Promise.all([openPhone(), openPhone(), openPhone()]);

  await test.step('the owner sets up the business and its staff', async () => {
    await setUpBusiness(owner, newOwner);
    await addMasterRecords(owner);
    await foreman.signIn(await addStaffMember(owner, 'Jasur', 'Foreman'));
    await accountant.signIn(await addStaffMember(owner, 'Malika', 'Accountant'));
  });

  // The quarry is first, because W4's day 2 belongs to the division whose entry the server receives first.
  await test.step('the foreman records the quarry offline', async () => {
    await foreman.setAirplaneMode(true);
    await recordQuarryEntries(foreman);
    await recordQuarryMoney(foreman);
    await writeOffSand(foreman);
    await syncPhone(foreman);
  });

  await test.step('the owner records the crusher and deletes an expense', async () => {
    await syncPhone(owner);
    await recordProductionFromGravel(owner);
    await recordCrusherEntries(owner);
    await deleteRepairsExpense(owner);
    await waitUntilSent(owner);
  });

  await test.step('the accountant records the enterprise', async () => {
    await recordLoanAndPayment(accountant);
    await recordEnterpriseMoney(accountant);
    await recordAttendanceAndRateChange(accountant);
    await waitUntilSent(accountant);
  });

  await test.step('every phone shows the figures that its member may see', async () => {
    for (const phone of [owner, foreman, accountant]) {
      await syncPhone(phone);
      await expectDebtsAndStock(phone);
    }
    for (const phone of [owner, accountant]) await expectBalances(phone);
    await expectMonthlyReport(accountant);
  });

  await test.step('the owner closes the month, which keeps its report and locks its entries', async () => {
    await closeMonth(owner);
    await expectMonthlyReport(owner);
    await syncPhone(foreman);
    await expectLockedQuarryEntry(foreman);
  });
});
