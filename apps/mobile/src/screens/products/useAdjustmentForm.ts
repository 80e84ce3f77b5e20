import {
  canViewFinances,
  getAdjustmentQuantity,
  getStockUnit,
  parseAdjustmentRequest,
  type AdjustmentMode,
  type AdjustmentRequest,
  type Entry,
  type Product,
  type StockUnit,
  type Unit,
} from '@toshdaftar/domain';
import { useTranslation } from 'react-i18next';

import type { EntryFormData, EntryFormValues } from '../../components/entries/EntryFormLoader';
import { buildEntryWrite, parseEntryValues } from '../../components/entries/useEntryForm';
import { setFormValue, useAppForm, type AppForm } from '../../components/forms/useAppForm';
import { FormFieldError, type SubmitFields } from '../../components/forms/useFormSubmission';
import { useReadBookStock } from '../../hooks/data/useBookStock';
import { useSaveWrites } from '../../hooks/data/useSaveWrites';
import { useSession } from '../../hooks/data/useSession';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';

export interface AdjustmentValues extends EntryFormValues {
  productId: string | null;
  mode: AdjustmentMode;
  /** Without a sign: `mode` gives it. */
  qty: string;
  unit: Unit;
  reason: string;
  /** These three are the edited entry's, or else those of the chosen product. */
  bagKg: number | null;
  density: number | null;
  stockUnit: StockUnit;
}

type AdjustmentFields = Omit<AdjustmentValues, 'qty'> & AdjustmentRequest & { productId: string };

export type AdjustmentForm = AppForm<AdjustmentValues, AdjustmentFields>;

interface AdjustmentFormState {
  form: AdjustmentForm;
  /** Takes over the unit and the factors of the product that the member chose. */
  applyProduct: (productId: string | null) => void;
  saveAdjustment: SubmitFields<AdjustmentFields>;
}

const MEASUREMENT_FIELDS = ['unit', 'bagKg', 'density', 'stockUnit'] as const;

function getMeasurements(
  source: Entry | Product | undefined,
): Pick<AdjustmentValues, (typeof MEASUREMENT_FIELDS)[number]> {
  const stockUnit = source && ('stockUnit' in source ? source.stockUnit : getStockUnit(source));
  return {
    unit: source?.unit ?? 't',
    bagKg: source?.bagKg ?? null,
    density: source?.density ?? null,
    stockUnit: stockUnit ?? 't',
  };
}

/** Returns a function that tells whether this phone knows the whole stock of a date. */
export function useIsStockKnown(): (date: string) => boolean {
  const hasEveryEntry = canViewFinances(useSession().member);
  const today = useToday();
  return (date) => hasEveryEntry || date === today;
}

export function useAdjustmentForm(
  data: EntryFormData,
  products: readonly Product[],
  initialProductId: string | undefined,
): AdjustmentFormState {
  const { id, entry, commonValues } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const today = useToday();
  const saveWrites = useSaveWrites();
  const readBookStock = useReadBookStock();
  const isStockKnown = useIsStockKnown();

  const findSource = (productId: string | null): Entry | Product | undefined =>
    entry?.productId === productId ? entry : products.find((product) => product.id === productId);

  const productId = entry?.productId ?? initialProductId ?? null;
  const signedQty = entry?.qty ?? 0;
  const form = useAppForm<AdjustmentValues, AdjustmentFields>(
    {
      ...commonValues,
      ...getMeasurements(findSource(productId)),
      productId,
      mode: signedQty < 0 ? 'writeOff' : 'add',
      qty: formatNumberInput(Math.abs(signedQty) || null),
      reason: entry?.reason ?? '',
    },
    (values) => ({ ...values, ...parseAdjustmentRequest(values) }),
  );

  const applyProduct = (chosenId: string | null): void => {
    const measurements = getMeasurements(findSource(chosenId));
    for (const field of MEASUREMENT_FIELDS) setFormValue(form, field, measurements[field]);
  };

  const saveAdjustment = async (fields: AdjustmentFields): Promise<void> => {
    if (fields.mode === 'count' && !isStockKnown(fields.date)) {
      throw new FormFieldError('mode', t('products.adjustment.countNeedsToday'));
    }
    const bookStock = await readBookStock({
      productId: fields.productId,
      date: fields.date,
      excludedEntryId: id,
    });
    const quantity = getAdjustmentQuantity(fields, { ...fields, bookStock });
    if (quantity.qty === 0) throw new FormFieldError('qty', t('products.adjustment.countMatches'));
    await saveWrites([buildEntryWrite(data, parseEntryValues({ ...fields, ...quantity }, today))]);
  };

  return { form, applyProduct, saveAdjustment };
}
