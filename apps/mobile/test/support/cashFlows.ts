import { createPhone, fill, openNewEntry, tap } from './renderApp';

export function createPhoneWithCash() {
  const phone = createPhone();
  const account = phone.api.addRecord('account', { openingBalance: 1_000_000 });
  const addExpense = (fields) =>
    phone.api.addRecord('entry', {
      kind: 'expense',
      division: 'quarry',
      accountId: account.id,
      expenseCategory: 'fuel',
      amount: 200_000,
      ...fields,
    });
  return { phone, addExpense };
}

export async function saveExpense(amount) {
  await openNewEntry('Expense');
  await fill('Amount', amount);
  await tap('Save');
}
