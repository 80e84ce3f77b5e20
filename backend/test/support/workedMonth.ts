import * as inputs from '@toshdaftar/domain/test/workedMonth';

export async function createWorkedMonthRecords(owner) {
  for (const listName of ['accounts', 'customers', 'products', 'workers']) {
    for (const input of Object.values(inputs[listName])) await owner.create(`/${listName}`, input);
  }
  await owner.create('/loans', inputs.loan);
}

export async function createWorkedMonth(owner) {
  await createWorkedMonthRecords(owner);
  for (const input of inputs.entries) await owner.create('/entries', input);
  await owner.update(`/workers/${inputs.rateChange.workerId}`, inputs.rateChange.changes);
  await owner.remove(`/entries/${inputs.deletedEntryId}`);
}
