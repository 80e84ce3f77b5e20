// Phones hold queues in this format. Never edit the fixture: add another one for a new format.
import { createFakeApi } from '../fakes/api/fakeApi';
import { createWrite, startPhone, startSignedInPhone } from '../fakes/testPhone';
import fixture from './queueFormatV1.json';

function listFixtureItems({ uid }) {
  return Object.entries(JSON.parse(JSON.stringify(fixture).replaceAll('MEMBER_UID', uid)));
}

it('reads and sends a queue that was stored in format 1', async () => {
  const api = createFakeApi();
  const phone = await startPhone(api);
  for (const [key, value] of listFixtureItems(api.owner)) phone.storage.items.set(key, JSON.stringify(value));

  await phone.signIn(api.owner);

  expect(api.callAsOwner('GET /accounts')).toMatchObject([{ name: 'Cash', balance: 800_000, active: false }]);
  expect(phone.getQueue()).toMatchObject([{ entity: 'customer', rejection: { code: 'permission_denied' } }]);
});

it('writes format 1', async () => {
  const api = createFakeApi();
  api.clock.setTime('2026-04-14T07:00:00Z');
  const phone = await startSignedInPhone(api);
  const [[, expectedSave]] = listFixtureItems(api.owner);
  phone.goOffline();

  await phone.save(...expectedSave.changes.map(({ entity, record }) => createWrite(entity, record)));

  expect(JSON.parse(phone.storage.items.get(phone.listQueueKeys()[0]))).toEqual({
    ...expectedSave,
    changes: expectedSave.changes.map((change) => ({ ...change, id: expect.any(String) })),
  });
});
