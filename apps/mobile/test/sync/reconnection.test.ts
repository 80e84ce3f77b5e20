import { createDelayedResponse, loseRequest } from '../fakes/api/failures';
import { createFakeApi } from '../fakes/api/fakeApi';
import { startSignedInPhone } from '../fakes/testPhone';

it('drops the failure of an offline cycle as soon as the phone reconnects', async () => {
  const phone = await startSignedInPhone(createFakeApi());
  phone.goOffline();
  await phone.sync();

  phone.network.setOnline(true);

  expect(phone.getState().sync.errorCode).toBeNull();
});

it('ignores a request of the lost connection that times out after the reconnection', async () => {
  const api = createFakeApi();
  const phone = await startSignedInPhone(api);
  const oldResponse = createDelayedResponse();
  const newResponse = createDelayedResponse();
  api.failOnce(/./, () => oldResponse.failure(() => null).then(loseRequest));
  api.failOnce(/./, newResponse.failure);
  void phone.sync();
  await oldResponse.answered;
  phone.goOffline();
  phone.network.setOnline(true);

  oldResponse.release();
  await newResponse.answered;
  const { errorCode } = phone.getState().sync;
  newResponse.release();

  expect(errorCode).toBeNull();
});

it('reports a server that does not answer after the reconnection', async () => {
  const api = createFakeApi();
  const phone = await startSignedInPhone(api);
  phone.goOffline();
  api.failAlways(/./, loseRequest);

  await phone.reconnect();

  expect(phone.getState().sync.errorCode).toBe('unreachable');
});
