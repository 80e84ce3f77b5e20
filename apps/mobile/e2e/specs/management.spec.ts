import { randomUUID } from 'node:crypto';

import { getToday } from '../support/apiSession';
import { expect, test } from '../support/fixtures';
import { insertLoadingWithoutWorker } from '../support/invalidEntries';

async function addQuarryRecords(owner, date = getToday()) {
  const worker = await owner.addRecord('worker', { name: 'Bobur', payBasis: 'daily', rate: 150_000 });
  const product = await owner.addRecord('product', { name: 'Gravel', unit: 't' });
  const workFields = { division: 'quarry', date, productId: product.id, workerIds: [worker.id] };
  const extraction = await owner.addRecord('entry', { ...workFields, kind: 'extraction', qty: 100 });
  return { workFields, extraction };
}

test(
  'staff without Crusher permission have no Crusher tab, and their direct write is rejected',
  { tag: '@acceptance-7' },
  async ({ phone, owner }) => {
    const { workFields } = await addQuarryRecords(owner);
    const foreman = await owner.addStaff({ quarry: { create: true } });

    await phone.signIn(foreman);
    const production = { ...workFields, id: randomUUID(), kind: 'production', division: 'crusher', qty: 10 };
    const response = await foreman.sendRequest('POST', '/entries', production);

    await expect(phone.getByRole('tab', 'Quarry')).toBeVisible();
    await expect(phone.getByRole('tab', 'Crusher')).toBeHidden();
    expect(response).toMatchObject({ status: 403, body: { code: 'permission_denied' } });
  },
);

test(
  'an entry without a worker blocks closing, and a closed month refuses edits',
  { tag: '@acceptance-8' },
  async ({ phone, owner, server }) => {
    const year = Number(getToday().slice(0, 4)) - 1;
    const { extraction } = await addQuarryRecords(owner, `${year}-03-05`);
    const loadingId = await insertLoadingWithoutWorker(server, owner.member, `${year}-03-11`);
    const chooseMarch = async () => {
      await phone.tap('Choose a month');
      await phone.tap('Earlier');
      await phone.tap(`March ${year}`);
    };

    await phone.signIn(owner);
    await phone.openFromMore('Close period');
    await chooseMarch();
    await phone.tap('Check data');
    await expect(phone.getRow('Nobody is listed as working')).toContainText(`11.03.${year} · Loading`);
    await expect(phone.getByRole('button', 'Check data')).toBeEnabled();
    await expect(phone.getByRole('button', 'Close')).toBeDisabled();

    await phone.tap('Nobody is listed as working');
    await phone.tap('Edit');
    await phone.tap('Bobur');
    await phone.tap('Save');
    await expect(phone.getByRole('button', 'Edit')).toBeVisible();
    await phone.goBack();
    await expect(phone.getByText('Checked')).toBeVisible();
    await phone.tap('Close');
    await expect(phone.getByText('Closed')).toBeVisible();

    await phone.goBack();
    await phone.tap('All entries');
    await chooseMarch();
    await phone.tap('Extraction · Gravel');
    await expect(phone.getByText('Entries of a closed period cannot be changed.')).toBeVisible();
    await expect(phone.getByRole('button', 'Edit')).toBeHidden();
    for (const id of [extraction.id, loadingId]) {
      const response = await owner.sendRequest('PATCH', `/entries/${id}`, { note: 'Late edit' });
      expect(response).toMatchObject({ status: 409, body: { code: 'period_closed' } });
    }
  },
);

test(
  'the change log shows the editor, the time and both amounts of an edited sale',
  { tag: '@acceptance-9' },
  async ({ phone, openPhone, owner }) => {
    const { workFields } = await addQuarryRecords(owner);
    const customer = await owner.addRecord('customer', { name: 'Nurobod Beton' });
    const sale = await owner.addRecord('entry', {
      ...workFields,
      kind: 'sale',
      customerId: customer.id,
      qty: 10,
      price: 50_000,
    });
    const listEdits = async () =>
      (await owner.callApi('GET', `/log-items?entityId=${sale.id}&action=update`)).items;

    const foremanPhone = await openPhone();
    await foremanPhone.signIn(await owner.addStaff({ quarry: { edit: true } }, { name: 'Jasur' }));
    await foremanPhone.tap('Nurobod Beton');
    await foremanPhone.tap('Edit');
    await foremanPhone.fill('Quantity', '12');
    await foremanPhone.tap('Save sale');
    await expect.poll(listEdits).toHaveLength(1);
    const [{ at }] = await listEdits();
    const editTime = new Date(at).toLocaleTimeString('en-GB', {
      timeZone: 'Asia/Tashkent',
      timeStyle: 'short',
    });

    await phone.signIn(owner);
    await phone.openFromMore('Change log');

    await expect(phone.getRow(`${editTime} · Edited · Jasur`)).toContainText('Sale · Nurobod Beton');
    await expect(phone.getRow(/Amount500\s000\s→\s600\s000/)).toBeVisible();
  },
);
