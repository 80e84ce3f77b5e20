import { createPicker } from '../fakes/randomWrites';
import { createSimulatedBusiness } from './business';
import {
  expectEditsLoggedInSavedOrder,
  expectFiguresOfServer,
  expectNoUnsavedWriteLogged,
  expectWritesStoredOnceOrRejected,
  listWriteLogItems,
} from './invariants';
import { startServerProcess } from './serverProcess';
import { STEPS } from './steps';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 5);
const STEP_COUNT = 60;
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

let server;
let business;

beforeAll(async () => {
  server = await startServerProcess();
});
afterEach(() => business?.stop());
afterAll(() => server?.stop());

async function runSteps(pick) {
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const phone = pick(business.phones);
    await pick(STEPS)(business, phone, pick);
    await phone.sync();
  }
}

async function syncWithoutFaults() {
  for (const phone of business.phones) phone.clearFaults();
  // The first round finds expired tokens, the second empties every queue, and the third spreads the result.
  for (let round = 0; round < 3; round += 1) await Promise.all(business.phones.map((phone) => phone.sync()));
}

it.each(SEEDS)('loses nothing and converges on three phones (seed %i)', async (seed) => {
  business = await createSimulatedBusiness(server);

  await runSteps(createPicker(seed));
  await syncWithoutFaults();

  const logItems = await listWriteLogItems(business);
  const queuedItems = business.phones.flatMap((phone) => phone.getQueue());
  expect(queuedItems.filter(({ status }) => status === 'pending')).toEqual([]);
  expectWritesStoredOnceOrRejected(business, logItems);
  expectEditsLoggedInSavedOrder(business, logItems);
  expectNoUnsavedWriteLogged(business, logItems);
  // The owner's grants never change, so a rebuild on that phone would have hidden a wrong figure.
  expect(business.phones[0].firstPageRequestCount).toBe(1);
  for (const phone of business.phones) await expectFiguresOfServer(phone);
});
