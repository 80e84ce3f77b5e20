import { parseSaleFields, type Division } from '@toshdaftar/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerField } from '../../components/entries/CustomerField';
import { EntryFormScreen } from '../../components/entries/EntryFormScreen';
import { FormLoader } from '../../components/forms/FormLoader';
import { setFormValue, useAppForm } from '../../components/forms/useAppForm';
import { ProductField } from '../../components/work/ProductField';
import { listDistinctPlates, TruckFields } from '../../components/work/TruckFields';
import {
  findSoleProduct,
  getOfferedProducts,
  getProductValues,
  setProductValues,
  type WorkForm,
} from '../../components/work/workForm';
import { WorkFormLoader } from '../../components/work/WorkFormLoader';
import { WorkerChipsField } from '../../components/workerPicker/WorkerChipsField';
import { useCustomers } from '../../hooks/data/useCustomers';
import { useCustomerPlates } from '../../hooks/data/useCustomerSales';
import { useProducts } from '../../hooks/data/useProducts';
import { useToday } from '../../hooks/data/useToday';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/types';
import { PaymentFields } from './PaymentFields';
import { QuantityAndPriceFields } from './QuantityAndPriceFields';
import { SaleTotal } from './SaleTotal';
import { getDefaultTrips, getInitialSaleValues, isWalkInSale, type SaleFormData } from './saleValues';
import { useSaveSale } from './useSaveSale';

interface SaleFormProps {
  data: SaleFormData;
  initialCustomerId: string | null;
}

function SaleForm({ data, initialCustomerId }: SaleFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const products = useProducts().data;
  const initialValues = getInitialSaleValues(data, initialCustomerId, useFormatters());
  const form: WorkForm = useAppForm(initialValues, (values) => ({
    ...parseSaleFields(values, today).sale,
    kind: values.kind,
    division: values.division,
  }));
  const { control } = form;
  const saveSale = useSaveSale({ form, data });
  const [division, customerId, paymentMode] = useWatch({
    control,
    name: ['division', 'customerId', 'paymentMode'],
  });
  const customerPlates = useCustomerPlates(customerId).data ?? [];

  const divisionSales = data.recentEntries.filter((sale) => sale.division === division);
  const walkInSales = divisionSales.filter((sale) => sale.customerId === null);
  const isWalkIn = isWalkInSale({ customerId, paymentMode });

  const applyDivision = (newDivision: Division): void => {
    const { productId, trips } = form.getValues();
    if (trips === getDefaultTrips(division)) form.setValue('trips', getDefaultTrips(newDivision));
    form.clearErrors('workerIds');

    const offeredProducts = getOfferedProducts(products, { kind: 'sale', division: newDivision });
    if (offeredProducts.some(({ id }) => id === productId)) return;
    setProductValues(form, getProductValues(findSoleProduct(offeredProducts), null));
  };

  // The truck field is often out of sight, and the plate would reach another customer's delivery note.
  const clearCopiedPlate = (): void => {
    if (form.getValues('vehiclePlate') === data.repeatedEntry?.vehiclePlate)
      setFormValue(form, 'vehiclePlate', '');
  };

  return (
    <EntryFormScreen
      form={form}
      data={data}
      title={t(data.entry ? 'terms.kinds.sale' : 'sales.newSale')}
      submitLabel={t('sales.save')}
      total={<SaleTotal form={form} />}
      onSubmit={saveSale}
      onDivisionSelect={applyDivision}
    >
      <CustomerField
        control={control}
        name="customerId"
        label={t('terms.entities.customer')}
        suggestedIds={divisionSales.map((sale) => sale.customerId)}
        noneLabel={paymentMode === 'paid' ? t('terms.walkInBuyer') : undefined}
        onSelect={clearCopiedPlate}
      />
      <ProductField form={form} data={data} />
      <QuantityAndPriceFields form={form} data={data} />
      <PaymentFields form={form} data={data} />
      <WorkerChipsField form={form} data={data} />
      <TruckFields
        form={form}
        suggestedPlates={isWalkIn ? listDistinctPlates(walkInSales) : customerPlates}
      />
    </EntryFormScreen>
  );
}

export function SaleFormScreen({ route }: ScreenProps<'SaleForm'>): ReactElement {
  const { t } = useTranslation();
  const customersQuery = useCustomers();
  return (
    <WorkFormLoader kind="sale" params={route.params}>
      {(data) => (
        <FormLoader title={t('terms.kinds.sale')} query={customersQuery}>
          {(customers) => (
            <SaleForm data={{ ...data, customers }} initialCustomerId={route.params?.customerId ?? null} />
          )}
        </FormLoader>
      )}
    </WorkFormLoader>
  );
}
