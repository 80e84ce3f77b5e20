import * as workedMonth from '@toshdaftar/domain/test/workedMonth';

import { createFakeApi } from '../fakes/api/fakeApi';
import { respondWithError } from '../fakes/api/failures';
import { startSignedInPhone } from '../fakes/testPhone';
import { exportRecords, openFile } from './exportRecords';

async function exportWorkedMonth(dataset) {
  const api = createFakeApi();
  api.addWorkedMonth();
  return exportRecords(await startSignedInPhone(api), { dataset });
}

const pickColumns = (records, ...headers) => records.map((record) => headers.map((header) => record[header]));

describe('the CSV of the worked month', () => {
  it('has each customer with the debt', async () => {
    expect(pickColumns(await exportWorkedMonth('customer'), 'Customer', 'Opening debt', 'Debt')).toEqual([
      ['A', '1000000', '1505000'],
      ['B', '0', '-500000'],
    ]);
  });

  it('has each worker with the wages', async () => {
    expect(pickColumns(await exportWorkedMonth('worker'), 'Worker', 'Pay basis', 'Earned', 'Unpaid')).toEqual(
      [
        ['W1', 'Per tonne', '396067', '396067'],
        ['W2', 'Per tonne', '199600', '199600'],
        ['W3', 'Per trip', '110000', '110000'],
        ['W4', 'Daily', '300000', '-200000'],
        ['W5', 'Monthly', '200000', '200000'],
      ],
    );
  });

  it('has each product with the stock in its stock unit', async () => {
    expect(pickColumns(await exportWorkedMonth('product'), 'Product', 'Unit', 'Stock', 'Stock unit')).toEqual(
      [
        ['Gravel', 't', '56.9', 't'],
        ['Microcalcite', 'bag', '14.8', 't'],
        ['Sand', 'm³', '47.5', 'm³'],
      ],
    );
  });

  it('has each account with the balance', async () => {
    expect(pickColumns(await exportWorkedMonth('account'), 'Account', 'Type', 'Balance')).toEqual([
      ['Bank', 'Bank', '27302740'],
      ['Cash', 'Cash desk', '6350000'],
    ]);
  });

  it('has the loan with its outstanding principal', async () => {
    expect(pickColumns(await exportWorkedMonth('loan'), 'Lender', 'Start date', 'Outstanding')).toEqual([
      ['Lender', '2026-03-01', '8000000'],
    ]);
  });

  it('has every figure of the report', async () => {
    const records = (await exportWorkedMonth('report')).filter(({ Month }) => Month === '2026-03');

    expect(pickColumns(records, 'Section', 'Item', 'Amount', 'Tonnes', 'Bags').map(String)).toEqual([
      'Quarry,Income,1555000,,',
      'Quarry,Expenses,1200000,,',
      'Quarry,Wages,1036667,,',
      'Quarry,Profit,-681667,,',
      'Quarry,Production,,180,0',
      'Crusher,Income,2000000,,',
      'Crusher,Expenses,0,,',
      'Crusher,Wages,69000,,',
      'Crusher,Profit,1931000,,',
      'Crusher,Production,,19.8,800',
      'Enterprise,Income,0,,',
      'Enterprise,Expenses,197260,,',
      'Enterprise,Wages,100000,,',
      'Enterprise,Profit,-297260,,',
      'Enterprise,Production,,0,0',
      'Total,Income,3555000,,',
      'Total,Expenses,1397260,,',
      'Total,Wages,1205667,,',
      'Total,Profit,952073,,',
      'Total,Production,,199.8,800',
      'Cash flow,Opening balance,25000000,,',
      'Cash flow,Money in,13550000,,',
      'Cash flow,Money out,4897260,,',
      'Cash flow,Closing balance,33652740,,',
      'Sales by product,Microcalcite,2000000,5,',
      'Sales by product,Gravel,1555000,31.1,',
      'Expenses by category,Other,1200000,,',
      'Expenses by category,Interest,197260,,',
      '6 months,Income,3555000,,',
      '6 months,Costs,2602927,,',
    ]);
  });
});

describe('the CSV of master records', () => {
  it('keeps quotes, a comma and a two-line note that looks like a formula in one record', async () => {
    const api = createFakeApi();
    api.addRecord('customer', { name: 'ООО "Тош", филиал', note: '+998 90 123 45 67\nзвонить утром' });

    const records = await exportRecords(await startSignedInPhone(api), { dataset: 'customer' });

    expect(pickColumns(records, 'Customer', 'Note', 'Debt')).toEqual([
      ['ООО "Тош", филиал', "'+998 90 123 45 67\nзвонить утром", '0'],
    ]);
  });

  it('writes an advance as a plain negative number in the Russian interface', async () => {
    const api = createFakeApi();
    api.addRecord('customer', { openingDebt: -1_250_000 });

    const records = await exportRecords(
      await startSignedInPhone(api),
      { dataset: 'customer' },
      { language: 'ru' },
    );

    expect(records).toMatchObject([{ Долг: '-1250000', Активен: 'Да' }]);
  });

  it('leaves the stock of a service empty', async () => {
    const api = createFakeApi();
    api.addRecord('product', { name: 'Haulage', tracksStock: false });

    const records = await exportRecords(await startSignedInPhone(api), { dataset: 'product' });

    expect(records).toMatchObject([{ Stock: '', 'Stock unit': '' }]);
  });

  it('leaves out a rejected create', async () => {
    const api = createFakeApi();
    api.addRecord('customer', { name: 'Accepted' });
    const phone = await startSignedInPhone(api);
    api.failAlways(/POST \/customers/, respondWithError('permission_denied'));
    await phone.createRecord('customer', { name: 'Rejected' });
    await phone.sync();

    expect(await exportRecords(phone, { dataset: 'customer' })).toMatchObject([{ Customer: 'Accepted' }]);
  });

  it('has whole debts for a member who receives the entries of one division', async () => {
    const api = createFakeApi();
    api.addWorkedMonth();
    const phone = await startSignedInPhone(api, api.addStaff({ quarry: { export: true } }));

    expect(await exportRecords(phone, { dataset: 'customer' })).toMatchObject([
      { Debt: '1505000' },
      { Debt: '-500000' },
    ]);
  });
});

describe('export grants', () => {
  it.each(['worker', 'account', 'loan', 'report', 'changeLog'])(
    'refuse %s to a member who only views Enterprise',
    async (dataset) => {
      const api = createFakeApi();
      const member = api.addStaff({ quarry: { export: true }, enterprise: { view: true } });

      await expect(openFile(await startSignedInPhone(api, member), { dataset })).rejects.toMatchObject({
        code: 'permission_denied',
      });
    },
  );
});

describe('the CSV of the change log', () => {
  it('has the old and the new value of an edit, with a negative amount as a number', async () => {
    const api = createFakeApi();
    const customer = api.addRecord('customer', { name: 'Oʻktam', openingDebt: 1_000_000 });
    api.updateRecord('customer', customer.id, { openingDebt: -1_250_000.5 });

    const [newestRecord] = await exportRecords(await startSignedInPhone(api), { dataset: 'changeLog' });

    expect(newestRecord).toEqual({
      Time: '2026-04-15 12:00',
      Who: api.owner.name,
      Action: 'Edited',
      Record: 'Customer · Oʻktam',
      Field: 'Opening debt',
      'Old value': '1000000',
      'New value': '-1250000.5',
      Marks: '',
    });
  });

  it('has ISO dates', async () => {
    const api = createFakeApi();
    api.addRecord('loan', workedMonth.loan);

    const records = await exportRecords(await startSignedInPhone(api), { dataset: 'changeLog' });

    expect(pickColumns(records, 'Field', 'New value')).toContainEqual(['Start date', '2026-03-01']);
  });

  it('reads every page of the log', async () => {
    const api = createFakeApi();
    const accountId = api.addRecord('account').id;
    api.addEntries(450, { kind: 'expense', division: 'quarry', accountId, amount: 100 });

    const records = await exportRecords(await startSignedInPhone(api), { dataset: 'changeLog' });

    expect(records.filter(({ Field }) => Field === 'Amount')).toHaveLength(450);
  });
});
