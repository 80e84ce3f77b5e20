import {
  parseProductFormFields,
  type Division,
  type Product,
  type ProductFormFields,
  type Unit,
} from '@toshdaftar/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppForm, type AppForm } from '../../components/forms/useAppForm';
import type { SubmitFields } from '../../components/forms/useFormSubmission';
import type { RecordFormData } from '../../components/records/RecordFormLoader';
import { buildRecordWrite } from '../../hooks/data/formWrites';
import { createRecordId, useSaveWrites, type Write } from '../../hooks/data/useSaveWrites';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import { useAdjustmentDivision } from './useAdjustmentDivision';

export interface ProductValues {
  name: string;
  unit: Unit;
  bagKg: string;
  density: string;
  divisionIds: Division[];
  isService: boolean;
  openingStock: string;
  openingDate: string;
  minPrice: string;
  maxPrice: string;
  active: boolean;
}

export type ProductForm = AppForm<ProductValues, ProductFormFields>;

/** Returns the form of a product, and its Save, which also records any opening stock. */
export function useProductForm(data: RecordFormData<Product>): {
  form: ProductForm;
  saveProduct: SubmitFields<ProductFormFields>;
} {
  const { id, record: product, initialName } = data;
  const { t } = useTranslation();
  const { formatNumberInput } = useFormatters();
  const saveWrites = useSaveWrites();
  const chooseDivision = useAdjustmentDivision();
  const today = useToday();
  const [adjustmentId] = useState(createRecordId);

  const form = useAppForm<ProductValues, ProductFormFields>(
    {
      name: product?.name ?? initialName,
      unit: product?.unit ?? 't',
      bagKg: formatNumberInput(product?.bagKg),
      density: formatNumberInput(product?.density),
      divisionIds: product?.divisionIds ?? [],
      isService: product?.tracksStock === false,
      openingStock: '',
      openingDate: today,
      minPrice: formatNumberInput(product?.minPrice),
      maxPrice: formatNumberInput(product?.maxPrice),
      active: product?.active ?? true,
    },
    ({ isService, openingStock, ...values }) =>
      parseProductFormFields({
        ...values,
        tracksStock: !isService,
        openingStock: isService ? null : openingStock,
      }),
  );

  const buildOpeningStockWrites = (fields: ProductFormFields): Write[] => {
    const { openingStock: qty, unit } = fields;
    const date = form.getValues('openingDate');
    const division = chooseDivision(fields, date);
    if (!qty || !division) return [];
    const reason = t('products.openingStock');
    return [
      {
        entity: 'entry',
        action: 'create',
        input: { id: adjustmentId, kind: 'adjustment', division, date, productId: id, qty, unit, reason },
      },
    ];
  };

  const saveProduct = async (formFields: ProductFormFields): Promise<void> => {
    const { openingStock, ...fields } = formFields;
    await saveWrites([buildRecordWrite('product', data, fields), ...buildOpeningStockWrites(formFields)]);
  };

  return { form, saveProduct };
}
