import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

function listReportedIds(api) {
  const reports = api.requests.filter(({ line }) => line === 'PUT /sync/status');
  return [...new Set(reports.map(({ body }) => body.installationId))];
}

it('reports one installation id after a restart and a new sign-in', async () => {
  const api = createFakeApi();
  const phone = await startSignedInPhone(api);

  await phone.restart();
  await phone.runtime.signOut();
  await phone.signIn(api.owner);

  expect(listReportedIds(api)).toEqual([expect.any(String)]);
});

it('reports another installation id from a second phone of the same member', async () => {
  const api = createFakeApi();

  await startSignedInPhone(api);
  await startSignedInPhone(api);

  expect(listReportedIds(api)).toHaveLength(2);
});
