import { randomUUID } from 'node:crypto';

import {
  addMonths,
  countDaysBetween,
  DEFAULT_TIME_ZONE,
  DIVISIONS,
  getDateInTimeZone,
  getMonth,
  getMonthRange,
  getPeriodId,
  listDates,
  type Ledger,
  type Member,
} from '@toshdaftar/domain';

import { runInTransaction } from '../../src/database/transactions';
import { runRead } from '../../src/database/reads';
import type { CoreDependencies } from '../../src/dependencies';
import { readSubjectTotals } from '../../src/repositories/allTimeTotals';
import { findCredentials } from '../../src/repositories/credentials';
import { updateBusiness } from '../../src/services/business';
import { createEntry, deleteEntry, updateEntry } from '../../src/services/entries/entryWrites';
import { createTotalLookup } from '../../src/services/ledgers/totalLookup';
import { createRecord, updateRecord } from '../../src/services/masterRecords/recordWrites';
import { closePeriod } from '../../src/services/periods/periodWrites';
import { reportSyncStatus } from '../../src/services/sync';
import { planDailyEntries } from './dailyEntries';
import type { DemoDay } from './demoDay';
import { createDemoMembers, DEMO_OWNER_LOGIN, type DemoMembers } from './members';
import { planMonthlyEntries } from './monthlyEntries';
import { planOneTimeEntries } from './oneTimeEntries';
import { createRandom } from './random';
import * as records from './records';

const MONTH_COUNT = 6;
const RATE_CHANGE_DAY_INDEX = 106;
const CORRECTIONS_DAY_INDEX = 148;
const MINUTES_BETWEEN_ENTRIES = 37;
const PLANNING_LEDGERS: Ledger[] = ['account', 'customer', 'stock', 'loan', 'wage_earned', 'wage_paid'];

/** Stops the clock `minuteCount` minutes into the working day, so that the change log has a history too. */
function setClock(dependencies: CoreDependencies, date: string, minuteCount = 0): CoreDependencies {
  const time = Date.parse(`${date}T08:00:00+05:00`) + minuteCount * 60_000;
  const now = new Date(Math.min(time, dependencies.clock.now().getTime()));
  return { ...dependencies, clock: { ...dependencies.clock, now: () => now } };
}

async function setUpBusiness(
  dependencies: CoreDependencies,
  owner: Member,
  startDate: string,
): Promise<void> {
  const customers = [
    ...records.QUARRY_CUSTOMERS,
    ...records.CRUSHER_CUSTOMERS,
    ...Object.values(records.OCCASIONAL_CUSTOMERS),
  ];
  await updateBusiness(dependencies, owner, records.BUSINESS);
  for (const input of customers) await createRecord(dependencies, owner, 'customer', input);
  for (const input of Object.values(records.ACCOUNTS))
    await createRecord(dependencies, owner, 'account', input);
  for (const input of Object.values(records.PRODUCTS))
    await createRecord(dependencies, owner, 'product', input);
  for (const input of Object.values(records.WORKERS))
    await createRecord(dependencies, owner, 'worker', input);
  await createRecord(dependencies, owner, 'loan', { ...records.LOAN, startDate });
}

async function createEntries(
  dependencies: CoreDependencies,
  members: DemoMembers,
  day: DemoDay,
): Promise<void> {
  const entries = [...planOneTimeEntries(day), ...planMonthlyEntries(day), ...planDailyEntries(day)];
  for (const [index, entry] of entries.entries()) {
    const isForemanEntry = entry.division === 'quarry' && entry.accountId !== records.ACCOUNTS.bank.id;
    await createEntry(
      setClock(dependencies, day.date, index * MINUTES_BETWEEN_ENTRIES),
      isForemanEntry ? members.foreman : members.accountant,
      { ...entry, id: randomUUID(), date: day.date },
    );
  }
}

/** A mistyped amount that is corrected, and a duplicate that is deleted. */
async function createCorrections(
  dependencies: CoreDependencies,
  members: DemoMembers,
  date: string,
): Promise<void> {
  const expense = {
    kind: 'expense',
    division: 'quarry',
    expenseCategory: 'transport',
    accountId: records.ACCOUNTS.cash.id,
    note: 'Ekskavatorni tralda olib kelish',
    date,
  } as const;
  const [mistypedId, duplicateId] = [randomUUID(), randomUUID()];
  await createEntry(dependencies, members.foreman, { ...expense, id: mistypedId, amount: 180_000 });
  await createEntry(dependencies, members.foreman, { ...expense, id: duplicateId, amount: 1_800_000 });
  await updateEntry(dependencies, members.accountant, { id: mistypedId, changes: { amount: 1_800_000 } });
  await deleteEntry(dependencies, members.owner, { id: duplicateId });
}

async function seedDay(dependencies: CoreDependencies, members: DemoMembers, day: DemoDay): Promise<void> {
  await createEntries(dependencies, members, day);

  const evening = setClock(dependencies, day.date, 11 * 60);
  if (day.dayIndex === RATE_CHANGE_DAY_INDEX) {
    await updateRecord(evening, members.owner, 'worker', {
      id: records.WORKERS.packer.id,
      changes: { rate: 250_000 },
    });
  }
  if (day.dayIndex === CORRECTIONS_DAY_INDEX) await createCorrections(evening, members, day.date);

  // The month before last is closed, so the last one is always there to try closing.
  if (day.date.endsWith('-01') && day.dayIndex > 31) {
    const month = addMonths(getMonth(day.date), -2);
    for (const division of DIVISIONS)
      await closePeriod(evening, members.owner, getPeriodId(division, month), {});
  }
}

async function seedDemo(dependencies: CoreDependencies): Promise<void> {
  const today = getDateInTimeZone(dependencies.clock.now(), DEFAULT_TIME_ZONE);
  const { fromDate } = getMonthRange(addMonths(getMonth(today), 1 - MONTH_COUNT));
  const members = await createDemoMembers(setClock(dependencies, fromDate));
  await setUpBusiness(setClock(dependencies, fromDate), members.owner, fromDate);

  for (const [dayIndex, date] of listDates({ fromDate, toDate: today }).entries()) {
    const totals = await runRead(
      dependencies.database,
      readSubjectTotals(members.owner.businessId, PLANNING_LEDGERS),
    );
    const getTotal = createTotalLookup(totals);
    await seedDay(dependencies, members, {
      date,
      dayIndex,
      ageInDays: countDaysBetween(date, today),
      random: createRandom(date),
      getTotal,
    });
  }
  for (const member of Object.values(members))
    await reportSyncStatus(dependencies, member, { pendingPeriodIds: [] });
}

/** Runs in one transaction, so an interrupted seed leaves nothing and the next start repeats it. */
export async function seedDemoOnce(dependencies: CoreDependencies, onStart?: () => void): Promise<void> {
  if (await findCredentials(dependencies.database, 'login', DEMO_OWNER_LOGIN)) return;
  onStart?.();
  await runInTransaction(dependencies.database, (database) => seedDemo({ ...dependencies, database }));
}
