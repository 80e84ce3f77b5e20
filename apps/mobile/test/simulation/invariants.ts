import { isDeepStrictEqual } from 'node:util';

import {
  buildMonthlyReport,
  canViewFinances,
  DIVISIONS,
  getTrendMonths,
  groupBy,
  MASTER_ENTITIES,
  REPORT_LEDGERS,
} from '@toshdaftar/domain';

import { listEntries } from '../../src/database/queries/entries';
import { listMonthlyTotals } from '../../src/database/queries/ledgerTotals';
import {
  listAccounts,
  listCustomers,
  listLoans,
  listProducts,
  listWorkers,
} from '../../src/database/queries/masterRecords';
import { getMarkerField } from '../fakes/randomWrites';

const MAX_ITEM_COUNT = 1_000;

/** A fix of a worker is queued as one change per set of pay terms. Only the first of them sets the marker. */
function isLaterPartOfFix({ entity, action, changedFields }) {
  return entity === 'worker' && action === 'update' && !changedFields.includes('name');
}

export function isQueuedAs({ write, recordId, marker }, change) {
  const { action, entity, record } = change;
  if (isLaterPartOfFix(change)) return false;
  if (record.id !== recordId || (action === 'delete') !== (write.action === 'delete')) return false;
  return action === 'delete' || record[getMarkerField(entity)] === marker;
}

function toChange({ action, entity, before, after }) {
  const changedFields = Object.keys(after).filter(
    (field) => !isDeepStrictEqual(before?.[field], after[field]),
  );
  return { action, entity, record: after, changedFields };
}

/** Returns the log items of the phones' writes. The server's own restoring of a deleted record is left out. */
export async function listWriteLogItems({ ownerApi, setupLogItemCount }) {
  const { items } = await ownerApi.listLogItems({ limit: MAX_ITEM_COUNT });
  return items
    .slice(0, -setupLogItemCount)
    .filter(({ entity, before }) => [...MASTER_ENTITIES, 'entry'].includes(entity) && !before?.deleted);
}

function isLoggedAs(savedWrite, logItem) {
  return isQueuedAs(savedWrite, toChange(logItem));
}

function expectSavedValues({ write, isFix }, record) {
  const { effectiveFrom, ...savedFields } = JSON.parse(JSON.stringify(write.input ?? write.changes));
  const { payBasis, rate, ...fieldsOfFirstChange } = savedFields;
  expect(record).toMatchObject(isFix ? fieldsOfFirstChange : savedFields);
}

export function expectWritesStoredOnceOrRejected({ savedWrites }, logItems) {
  for (const savedWrite of savedWrites) {
    const { phone, write, isWithdrawn } = savedWrite;
    const ownLogItems = logItems.filter((item) => isLoggedAs(savedWrite, item));
    const rejectedItems = phone.getQueue().filter((item) => isQueuedAs(savedWrite, item));
    const outcomeCount = ownLogItems.length + rejectedItems.length;

    if (write.action === 'delete') {
      // Several phones can delete one record, and share its one log item.
      expect({ write, isAccountedFor: isWithdrawn || outcomeCount > 0 }).toEqual({
        write,
        isAccountedFor: true,
      });
    } else {
      expect({ write, outcomeCount }).toEqual({ write, outcomeCount: isWithdrawn ? 0 : 1 });
      for (const { after } of ownLogItems) expectSavedValues(savedWrite, after);
    }
  }
}

/** An older edit that reached the server after a newer one of the same phone would undo it. */
export function expectEditsLoggedInSavedOrder({ phones, savedWrites }, logItems) {
  for (const phone of phones) {
    const phoneWrites = savedWrites.filter(
      (saved) => saved.phone === phone && saved.write.action !== 'delete',
    );
    for (const recordWrites of groupBy(phoneWrites, ({ recordId }) => recordId).values()) {
      const versions = recordWrites.flatMap(
        (savedWrite) => logItems.find((item) => isLoggedAs(savedWrite, item))?.after.version ?? [],
      );
      expect(versions).toEqual(versions.toSorted((left, right) => left - right));
    }
  }
}

export function expectNoUnsavedWriteLogged({ savedWrites }, logItems) {
  const isSavedByItsAuthor = (item) =>
    savedWrites.some(
      (savedWrite) => isLoggedAs(savedWrite, item) && savedWrite.phone.getMember().uid === item.uid,
    );
  const markedItems = logItems.filter((item) => !isLaterPartOfFix(toChange(item)));
  expect(markedItems.filter((item) => !isSavedByItsAuthor(item))).toEqual([]);
}

function indexById(records) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Returns the counted `records` in the shape of the server's lists. */
function toServerShape(records) {
  const countedRecords = records.filter(({ isCounted }) => isCounted);
  return indexById(
    countedRecords.map(
      ({ syncStatus, rejection, changeId, draft, isCounted, wages, balance, ...fields }) => ({
        ...fields,
        ...wages,
        balance: balance ?? undefined,
      }),
    ),
  );
}

async function listServerEntries(api, since = 0) {
  const { entries, cursor, hasMore } = await api.getSyncPage(since);
  return [
    ...entries.filter(({ deleted }) => !deleted),
    ...(hasMore ? await listServerEntries(api, cursor) : []),
  ];
}

async function expectSameReport(phone, api, month) {
  const { totals, trend } = buildMonthlyReport({
    month,
    business: phone.getState().session.profile.business,
    monthlyTotals: await phone.read(listMonthlyTotals, {
      ledgers: REPORT_LEDGERS,
      months: getTrendMonths(month),
    }),
    earlierAccountTotal: 0,
    divisionsWithEntries: DIVISIONS,
    accounts: [],
    products: [],
  });
  expect(await api.getMonthlyReport(month)).toMatchObject({ totals, trend });
}

export async function expectFiguresOfServer(phone) {
  const { api } = phone.getSession();
  const hasFinances = canViewFinances(phone.getMember());
  const { items: entries } = await phone.read(listEntries, {}, null, MAX_ITEM_COUNT);

  expect(toServerShape(entries)).toEqual(indexById(await listServerEntries(api)));
  expect(toServerShape(await phone.read(listCustomers))).toEqual(indexById(await api.listCustomers()));
  expect(toServerShape(await phone.read(listAccounts))).toEqual(indexById(await api.listAccounts()));
  expect(toServerShape(await phone.read(listProducts))).toEqual(indexById(await api.listProducts()));
  expect(toServerShape(await phone.read(listWorkers))).toEqual(indexById(await api.listWorkers()));
  expect(toServerShape(await phone.read(listLoans))).toEqual(
    indexById(hasFinances ? await api.listLoans() : []),
  );
  if (hasFinances) await expectSameReport(phone, api, '2026-04');
}
