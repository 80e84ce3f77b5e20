import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { getQueueKeyPrefix, serializeSave } from '../../src/sync/queue/queueFormat';
import { respondWithError } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { createFakeClock } from '../fakes/fakeClock';
import { createFakeDevice } from '../fakes/fakeDevice';
import { startSignedInPhone } from '../fakes/testPhone';
import {
  createPhone,
  fill,
  listServerRecords,
  openNewEntry,
  startApp,
  startSignedIn,
  tap,
} from '../support/renderApp';
import { createStockedPhone, fillGravelSale, waitForServerEntries } from '../support/workFlows';
import { createQuarry } from '../sync/fixtures';

it('says on Discard of a part-paid sale that its payment is kept', async () => {
  const { phone } = createStockedPhone();
  await startSignedIn(phone);
  await openNewEntry('Sale');
  await fillGravelSale();
  await tap('Part paid');
  await fill('Amount paid', '300000');
  phone.api.failOnce(/POST \/entries/, respondWithError('price_limit'));
  await tap('Save sale');
  await waitForServerEntries(phone, 'payment_in', [{ amount: 300_000 }]);

  await tap('1 entry needs attention');
  await tap('Discard');

  expect(await screen.findByText(/The 300 000 UZS paid for this sale is a separate entry/)).toBeOnTheScreen();
});

it('keeps the dates of two rejected rate changes when Fix is saved untouched', async () => {
  const api = createFakeApi();
  const { id } = api.addRecord('worker', { name: 'Bobur', payBasis: 'daily', rate: 100_000 });
  const testPhone = await startSignedInPhone(api);
  testPhone.goOffline();
  await testPhone.updateRecord('worker', id, { rate: 120_000, effectiveFrom: '2026-03-16' });
  await testPhone.updateRecord('worker', id, { rate: 130_000, effectiveFrom: '2026-04-05' });
  await testPhone.runtime.stop();
  api.failOnce(/PATCH/, respondWithError('validation_failed'));
  const phone = { ...createPhone({ api }), storage: testPhone.storage };
  startApp(phone);

  await tap('1 entry needs attention');
  await tap('Fix');
  await tap('Save');

  await waitFor(() =>
    expect(listServerRecords(phone, 'worker')[0].rateHistory).toMatchObject([
      { effectiveFrom: null, rate: 100_000 },
      { effectiveFrom: '2026-03-16', rate: 120_000 },
      { effectiveFrom: '2026-04-05', rate: 130_000 },
    ]),
  );
});

it('opens a queue of 2,000 changes', async () => {
  const { api, buildExpense } = createQuarry();
  const testPhone = await startSignedInPhone(api);
  testPhone.goOffline();
  await testPhone.createRecord('entry', buildExpense({ amount: 100 }));
  const [change] = testPhone.getQueue();
  await testPhone.runtime.stop();
  for (let sequence = 2; sequence <= 2_000; sequence += 1) {
    const id = randomUUID();
    const changes = [{ ...change, id, sequence, record: { ...change.record, id } }];
    testPhone.storage.items.set(
      getQueueKeyPrefix(api.owner.uid) + id,
      serializeSave({ changes, replacedChangeIds: [] }),
    );
  }

  startApp({ ...testPhone, device: createFakeDevice() });
  await tap(/2\s?000\sentries waiting/);

  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
});

it("warns when the phone's date differs from the server's", async () => {
  await startSignedIn(createPhone({ api: createFakeApi(), clock: createFakeClock('2026-04-14T07:00Z') }));

  expect(await screen.findByText('Check the date and time of this phone')).toBeOnTheScreen();
});
