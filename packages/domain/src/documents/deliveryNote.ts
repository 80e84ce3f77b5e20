import { getEntryReference } from '../entries/entryReference';
import type { Entry } from '../model/entry';
import type { Unit } from '../model/masterRecords';

export interface DeliveryNote extends Pick<Entry, 'date' | 'division' | 'amount' | 'trips' | 'vehiclePlate'> {
  reference: string;
  /** `null` on a paid sale that names no customer. */
  customerName: string | null;
  productName: string;
  qty: number;
  unit: Unit;
  price: number;
  /** `null` when `qty` is already in tonnes. */
  tonnes: number | null;
  isPaid: boolean;
}

/**
 * Returns `null` unless `sale` is a sale that is not deleted. The entry's `note` is internal and is left out.
 * @param names Record names by id.
 */
export function buildDeliveryNote(sale: Entry, names: Readonly<Record<string, string>>): DeliveryNote | null {
  const { date, division, productId, customerId, qty, unit, price, amount, trips, vehiclePlate } = sale;
  if (sale.kind !== 'sale' || sale.deleted) return null;
  if (productId === null || qty === null || unit === null || price === null) return null;
  return {
    reference: getEntryReference(sale.id),
    date,
    division,
    customerName: customerId === null ? null : (names[customerId] ?? ''),
    productName: names[productId] ?? '',
    qty,
    unit,
    price,
    amount,
    tonnes: unit === 't' ? null : sale.tonnes,
    trips,
    vehiclePlate,
    isPaid: sale.accountId !== null,
  };
}
