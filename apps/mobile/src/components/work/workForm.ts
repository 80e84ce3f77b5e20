import {
  ENTRY_KIND_RULES,
  isProductInDivision,
  type Entry,
  type PaymentMode,
  type Product,
  type TypedQuantity,
} from '@toshdaftar/domain';

import type { ProductWithStock } from '../../hooks/data/useProducts';
import type { Formatters } from '../../i18n/formatters';
import type { EntryFormValues } from '../entries/EntryFormLoader';
import type { EntryForm } from '../entries/useEntryForm';
import { setFormValue } from '../forms/useAppForm';
import { getSelectableRecords } from '../records/selectableRecords';
import type { WorkFormData } from './WorkFormLoader';

/**
 * The values of the sale, quarry operation and production forms. As on an entry, a field that the kind
 * does not use stays blank.
 */
export interface WorkFormValues extends EntryFormValues, TypedQuantity {
  productId: string | null;
  workerIds: string[];
  trips: string;
  vehiclePlate: string;
  inputProductId: string | null;
  inputQty: string;
  customerId: string | null;
  price: string;
  paymentMode: PaymentMode;
  accountId: string | null;
  /** The paid part of a part-paid sale. */
  amount: string;
}

export type WorkForm = EntryForm<WorkFormValues>;

export interface WorkFormProps {
  form: WorkForm;
  data: WorkFormData;
}

type ProductValues = Pick<WorkFormValues, 'productId' | 'unit' | 'bagKg' | 'density'>;

/** A service can be sold or loaded, but not mined or made. */
export function acceptsServices(kind: Entry['kind']): boolean {
  return kind === 'sale' || kind === 'loading';
}

export function getOfferedProducts(
  products: readonly ProductWithStock[] | undefined,
  { kind, division }: Pick<Entry, 'kind' | 'division'>,
  selectedId: string | null = null,
): ProductWithStock[] {
  const isOffered = (product: Product): boolean =>
    isProductInDivision(product, division) && (product.tracksStock || acceptsServices(kind));
  return getSelectableRecords(products, [selectedId]).filter(
    (product) => product.id === selectedId || isOffered(product),
  );
}

/** Returns the product to choose for the user: the only one that there is. */
export function findSoleProduct(offeredProducts: readonly Product[]): Product | undefined {
  return offeredProducts.length === 1 ? offeredProducts[0] : undefined;
}

/** An edited entry keeps its own unit and factors for as long as it keeps its product. */
export function getProductValues(product: Product | undefined, editedEntry: Entry | null): ProductValues {
  const source = product && editedEntry?.productId === product.id ? editedEntry : product;
  return {
    productId: product?.id ?? null,
    unit: source?.unit ?? null,
    bagKg: String(source?.bagKg ?? ''),
    density: source?.density ?? null,
  };
}

/** Also discards the typed tonnes and the errors that belonged to the previous product or unit. */
export function setProductValues(form: WorkForm, values: ProductValues): void {
  setFormValue(form, 'productId', values.productId);
  setFormValue(form, 'unit', values.unit);
  setFormValue(form, 'bagKg', values.bagKg);
  setFormValue(form, 'density', values.density);
  discardTypedTonnes(form);
  const invalidNames = (['qty', 'price'] as const).filter((name) => form.getFieldState(name).invalid);
  if (invalidNames.length > 0) void form.trigger(invalidNames);
}

export function discardTypedTonnes(form: WorkForm): void {
  if (form.getValues('tonnes') !== null) setFormValue(form, 'tonnes', null);
}

/** Returns the values that show `entry`, or blank ones. */
export function getEntryValues(
  entry: Entry | null,
  { formatNumberInput }: Formatters,
): Omit<WorkFormValues, keyof EntryFormValues> {
  return {
    productId: entry?.productId ?? null,
    unit: entry?.unit ?? null,
    qty: formatNumberInput(entry?.qty),
    bagKg: formatNumberInput(entry?.bagKg),
    density: entry?.density ?? null,
    tonnes: entry?.kind === 'production' ? formatNumberInput(entry.tonnes) : null,
    workerIds: entry?.workerIds ?? [],
    trips: formatNumberInput(entry?.trips),
    vehiclePlate: entry?.vehiclePlate ?? '',
    inputProductId: entry?.inputProductId ?? null,
    inputQty: formatNumberInput(entry?.inputQty),
    customerId: entry?.customerId ?? null,
    price: formatNumberInput(entry?.price),
    paymentMode: entry?.accountId ? 'paid' : 'credit',
    accountId: entry?.accountId ?? null,
    amount: '',
  };
}

export function requiresProduct(kind: Entry['kind']): boolean {
  return ENTRY_KIND_RULES[kind].requiredFields.includes('productId');
}

/** Returns the values of the edited entry, or those of a new one, which never has workers. */
export function getInitialWorkValues(data: WorkFormData, formatters: Formatters): WorkFormValues {
  const { entry, commonValues, products } = data;
  const values = { ...commonValues, ...getEntryValues(entry, formatters) };
  if (entry || !requiresProduct(values.kind)) return values;
  return { ...values, ...getProductValues(findSoleProduct(getOfferedProducts(products, values)), null) };
}
