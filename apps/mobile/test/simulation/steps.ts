import { randomUUID } from 'node:crypto';

import { DIVISIONS, getPeriodId, RuleError } from '@toshdaftar/domain';

import { findDependents } from '../../src/sync/queue/dependencies';
import { getWriteRecordId } from '../../src/sync/save/writes';
import {
  getMarkerField,
  listChoosableRecords,
  pickCreate,
  pickUpdate,
  pickWrite,
} from '../fakes/randomWrites';
import { ACCOUNTANT_PERMISSIONS, ALL_GRANTS, FOREMAN_PERMISSIONS } from './business';
import { isQueuedAs } from './invariants';
import { NETWORK_FAULTS } from './simulatedPhone';

const DAY_MS = 24 * 60 * 60 * 1000;
const PERMISSION_CHOICES = [
  ACCOUNTANT_PERMISSIONS,
  FOREMAN_PERMISSIONS,
  { quarry: ALL_GRANTS, crusher: { view: true } },
  { crusher: ALL_GRANTS },
  { quarry: { view: true } },
];

function createMarker(business) {
  business.markerCount += 1;
  return `write ${business.markerCount}`;
}

/** Records that the member has replaced or discarded `items`, so their writes must never reach the server. */
function withdrawItems(business, phone, items) {
  for (const savedWrite of business.savedWrites) {
    if (savedWrite.phone === phone && items.some((item) => isQueuedAs(savedWrite, item)))
      savedWrite.isWithdrawn = true;
  }
}

/** Runs `action` as the phone's member. A refused form and a killed app are expected; other errors are not. */
async function actAsMember(phone, action) {
  if (!phone.isUsable()) return;
  try {
    await action();
  } catch (error) {
    if (!(error instanceof RuleError) && !phone.isKilled()) throw error;
  }
}

function saveAsMember(business, phone, buildWrites) {
  return actAsMember(phone, async () => {
    const writes = buildWrites(await phone.read(listChoosableRecords));
    const earlierItems = phone.getQueue();
    await phone.getSession().saveWrites(writes);

    for (const write of writes) {
      const recordId = getWriteRecordId(write);
      const recordItems = earlierItems.filter(({ record }) => record.id === recordId);
      const isFix = recordItems.length > 0 && recordItems.at(-1).status !== 'pending';
      const replacedItems = isFix ? recordItems.filter(({ status }) => status !== 'pending') : [];
      withdrawItems(business, phone, replacedItems);

      const marker = (write.input ?? write.changes)?.[getMarkerField(write.entity)];
      const deletesRejectedCreate = write.action === 'delete' && replacedItems[0]?.action === 'create';
      business.savedWrites.push({
        phone,
        write,
        recordId,
        marker,
        isFix,
        isWithdrawn: deletesRejectedCreate,
      });
    }
  });
}

function saveRandomWrite(business, phone, pick) {
  return saveAsMember(business, phone, (records) => [
    pickWrite(pick, records, createMarker(business), phone.getMember()),
  ]);
}

function saveCustomerWithEntry(business, phone, pick) {
  return saveAsMember(business, phone, (records) => {
    const member = phone.getMember();
    const customerWrite = pickCreate(pick, records, 'customer', createMarker(business), member);
    const newRecords = { ...records, customer: [customerWrite.input] };
    return [customerWrite, pickCreate(pick, newRecords, 'entry', createMarker(business), member)];
  });
}

async function editOneRecordTwiceOffline(business, phone, pick) {
  const entity = pick(['entry', 'worker']);
  let record;
  phone.network.setOnline(false);
  for (let editIndex = 0; editIndex < 2; editIndex += 1) {
    await saveAsMember(business, phone, (records) => {
      record ??= pick(records[entity]);
      return record ? [pickUpdate(pick, records, entity, createMarker(business), record)] : [];
    });
  }
}

async function editOneEntryOnEveryPhone(business, _phone, pick) {
  let entryId;
  for (const phone of [...business.phones].reverse()) {
    phone.network.setOnline(false);
    await saveAsMember(business, phone, (records) => {
      entryId ??= pick(records.entry)?.id;
      const entry = records.entry.find(({ id }) => id === entryId);
      if (!entry) return [];
      const update = pickUpdate(pick, records, 'entry', createMarker(business), entry);
      return [pick([update, update, update, { entity: 'entry', action: 'delete', id: entryId }])];
    });
  }
  await reconnectEveryPhone(business);
}

/** The requests overlap, so the seed does not decide their order. */
async function reconnectEveryPhone({ phones }) {
  for (const phone of phones) phone.network.setOnline(true);
  await Promise.all(phones.map((phone) => phone.sync()));
}

/** The owner writes and pulls while another write is uncommitted. Without the lock, the cursor would pass it. */
async function syncDuringSlowCommit(business, _phone, pick) {
  const [ownerPhone, ...staffPhones] = business.phones;
  const staffPhone = pick(staffPhones);
  const saveCustomer = (phone, name) =>
    saveAsMember(business, phone, () => [
      { entity: 'customer', action: 'create', input: { id: randomUUID(), name } },
    ]);

  await reconnectEveryPhone(business);
  await saveCustomer(staffPhone, `${createMarker(business)} slow`);
  await saveCustomer(ownerPhone, createMarker(business));
  await Promise.all([ownerPhone.sync(), staffPhone.sync()]);
  await saveCustomer(ownerPhone, createMarker(business));
  await ownerPhone.sync();
}

async function resolveRejection(business, phone, pick) {
  const item = pick(phone.getQueue().filter(({ status }) => status === 'rejected'));
  if (!item) return;
  const fixItem = () =>
    saveAsMember(business, phone, (records) => [
      pickUpdate(pick, records, item.entity, createMarker(business), item.record),
    ]);
  const retryItem = () => phone.getSession().retryChange(item.id);
  async function discardItem() {
    const items = [item, ...findDependents(phone.getQueue(), item.id)];
    try {
      await phone.getSession().discardChange(item.id);
    } finally {
      // If the app is killed meanwhile, some of the items stay.
      withdrawItems(
        business,
        phone,
        items.filter(({ id }) => !phone.getQueue().some((other) => other.id === id)),
      );
    }
  }
  await actAsMember(phone, pick([fixItem, fixItem, retryItem, discardItem]));
}

function goOffline(_business, phone) {
  phone.network.setOnline(false);
}

function goOnline(_business, phone) {
  phone.network.setOnline(true);
}

function planNetworkFault(_business, phone, pick) {
  phone.failRequest(
    pick([0, 0, 0, 1, 2, 3]),
    pick([...Object.values(NETWORK_FAULTS), NETWORK_FAULTS.lostResponse]),
  );
}

function saveWithNetworkFault(business, phone, pick) {
  planNetworkFault(business, phone, pick);
  return saveRandomWrite(business, phone, pick);
}

function saveAndKillApp(business, phone, pick) {
  phone.killAfterWrites(pick([0, 1, 2, 3, 4, 5, 6, 8, 12, 20]));
  return saveRandomWrite(business, phone, pick);
}

/** A token lasts 30 days, so 20 days twice expire only the tokens that were not refreshed in between. */
function advanceTime(business, _phone, pick) {
  return business.advanceTime(pick([20, 31]) * DAY_MS);
}

function changeGrants({ ownerApi, staff }, _phone, pick) {
  return ownerApi.updateStaff(pick(staff).uid, { permissions: pick(PERMISSION_CHOICES) });
}

async function changePriceLimit(business, _phone, pick) {
  const [ownerPhone] = business.phones;
  await saveAsMember(business, ownerPhone, ({ product: products }) =>
    products.map(({ id }) => {
      const changes = { name: createMarker(business), maxPrice: pick([46_000, 55_000, 60_000]) };
      return { entity: 'product', action: 'update', id, changes };
    }),
  );
  await ownerPhone.sync();
}

async function closePeriod({ ownerApi }, _phone, pick) {
  try {
    await ownerApi.closePeriod(getPeriodId(pick([...DIVISIONS, 'quarry']), pick(['2026-02', '2026-03'])));
  } catch (error) {
    if (error.code !== 'period_check_failed') throw error;
  }
}

const STEP_WEIGHTS = [
  [saveRandomWrite, 16],
  [saveCustomerWithEntry, 3],
  [saveWithNetworkFault, 8],
  [saveAndKillApp, 5],
  [editOneEntryOnEveryPhone, 1],
  [editOneRecordTwiceOffline, 3],
  [resolveRejection, 4],
  [goOffline, 9],
  [goOnline, 2],
  [syncDuringSlowCommit, 2],
  [planNetworkFault, 2],
  [advanceTime, 1],
  [changeGrants, 2],
  [changePriceLimit, 2],
  [closePeriod, 2],
];

/** Each step is `(business, phone, pick) => …`, and appears as often as its weight. */
export const STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
