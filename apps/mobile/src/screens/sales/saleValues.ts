import { getAllowedUnits, type Division, type Entry } from '@toshdaftar/domain';

import { getSelectableRecords } from '../../components/records/selectableRecords';
import {
  getEntryValues,
  getInitialWorkValues,
  getProductValues,
  type WorkFormValues,
} from '../../components/work/workForm';
import type { WorkFormData } from '../../components/work/WorkFormLoader';
import type { Formatters } from '../../i18n/formatters';

/** A quarry sale is usually one truckload. */
export function getDefaultTrips(division: Division): string {
  return division === 'quarry' ? '1' : '';
}

/** Copies a sale with the product's current factors, and without deactivated workers or account. */
function getRepeatedValues(sale: Entry, data: WorkFormData, formatters: Formatters): WorkFormValues {
  const activeIds = getSelectableRecords([...data.workers, ...data.accounts], []).map(({ id }) => id);
  const product = data.products.find(({ id }) => id === sale.productId);
  const values = {
    ...data.commonValues,
    ...getEntryValues(sale, formatters),
    ...getProductValues(product, null),
    workerIds: sale.workerIds.filter((id) => activeIds.includes(id)),
    accountId: activeIds.find((id) => id === sale.accountId) ?? data.defaultAccountId,
  };
  const isUnitAllowed = product && getAllowedUnits(product).some((unit) => unit === sale.unit);
  return isUnitAllowed ? { ...values, unit: sale.unit } : { ...values, qty: '', price: '' };
}

export function getInitialSaleValues(
  data: WorkFormData,
  customerId: string | null,
  formatters: Formatters,
): WorkFormValues {
  if (data.repeatedEntry) return getRepeatedValues(data.repeatedEntry, data, formatters);
  const values = { ...getInitialWorkValues(data, formatters), accountId: data.defaultAccountId };
  return data.entry ? values : { ...values, customerId, trips: getDefaultTrips(values.division) };
}
