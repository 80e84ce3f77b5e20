import { getAllowedUnits, type Division, type Entry } from '@toshdaftar/domain';

import { getSelectableRecords } from '../../components/records/selectableRecords';
import {
  getEntryValues,
  getInitialWorkValues,
  getProductValues,
  type WorkFormValues,
} from '../../components/work/workForm';
import type { WorkFormData } from '../../components/work/WorkFormLoader';
import type { CustomerWithDebt } from '../../hooks/data/useCustomers';
import type { Formatters } from '../../i18n/formatters';

export interface SaleFormData extends WorkFormData {
  customers: CustomerWithDebt[];
}

/** A quarry sale is usually one truckload. */
export function getDefaultTrips(division: Division): string {
  return division === 'quarry' ? '1' : '';
}

/** Until the sale is marked as paid, a missing customer is only a choice that has not been made yet. */
export function isWalkInSale(values: Pick<WorkFormValues, 'customerId' | 'paymentMode'>): boolean {
  return values.customerId === null && values.paymentMode === 'paid';
}

/** Copies a sale with the product's current factors, and without deactivated records. */
function getRepeatedValues(sale: Entry, data: SaleFormData, formatters: Formatters): WorkFormValues {
  const records = [...data.customers, ...data.workers, ...data.accounts];
  const activeIds = getSelectableRecords(records, []).map(({ id }) => id);
  const product = getSelectableRecords(data.products, []).find(({ id }) => id === sale.productId);
  const values = {
    ...data.commonValues,
    ...getEntryValues(sale, formatters),
    ...getProductValues(product, null),
    customerId: activeIds.find((id) => id === sale.customerId) ?? null,
    workerIds: sale.workerIds.filter((id) => activeIds.includes(id)),
    accountId: activeIds.find((id) => id === sale.accountId) ?? data.defaultAccountId,
  };
  const isUnitAllowed = product && getAllowedUnits(product).some((unit) => unit === sale.unit);
  return isUnitAllowed ? { ...values, unit: sale.unit } : { ...values, qty: '', price: '' };
}

export function getInitialSaleValues(
  data: SaleFormData,
  customerId: string | null,
  formatters: Formatters,
): WorkFormValues {
  if (data.repeatedEntry) return getRepeatedValues(data.repeatedEntry, data, formatters);
  const values = { ...getInitialWorkValues(data, formatters), accountId: data.defaultAccountId };
  return data.entry ? values : { ...values, customerId, trips: getDefaultTrips(values.division) };
}
