import { screen } from '@testing-library/react-native';

import { startSignedIn, tap } from './renderApp';

export async function goToMonthlyReport() {
  await tap('Enterprise');
  await tap('Monthly report');
  await screen.findByText('Closing balance');
}

/** Signs in and opens the report of the current month. */
export async function openMonthlyReport(phone, member) {
  await startSignedIn(phone, member);
  await goToMonthlyReport();
}
